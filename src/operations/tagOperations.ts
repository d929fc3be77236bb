import type { Services } from '../services/Services';
import type { Tag } from '../tags/model';
import { assertTagAllowed, normalizeTagName, TagError } from '../tags/rules';
import { addTagTombstone, listTags, writeTags } from '../tags/store';

type TagServices = Pick<Services, 'database'>;

export type TagDraft = Omit<Tag, 'id' | 'order'>;

function requireTag(tags: Tag[], tagId: string): Tag {
  const tag = tags.find(({ id }) => id === tagId);
  if (tag === undefined) {
    throw new TagError('tagMissing', `Tag ${tagId} does not exist`);
  }
  return tag;
}

/** Adds a tag after the others. Throws a TagError for a refused name or a seventh watch tag. */
export function addTag(
  { database, idGenerator }: TagServices & Pick<Services, 'idGenerator'>,
  draft: TagDraft,
): Promise<Tag> {
  return database.write(async transaction => {
    const tags = await listTags(transaction);
    const tag = {
      ...draft,
      id: idGenerator.createId(),
      name: normalizeTagName(draft.name),
      order: tags.length,
    };
    assertTagAllowed(tag, tags);
    writeTags(transaction, [...tags, tag]);
    return tag;
  });
}

/** Throws a TagError as `addTag` does. */
export function updateTag(
  { database }: TagServices,
  { tagId, changes }: { tagId: string; changes: Partial<TagDraft> },
): Promise<void> {
  return database.write(async transaction => {
    const tags = await listTags(transaction);
    const newTag = { ...requireTag(tags, tagId), ...changes };
    newTag.name = normalizeTagName(newTag.name);
    assertTagAllowed(newTag, tags);
    writeTags(
      transaction,
      tags.map(tag => (tag.id === tagId ? newTag : tag)),
    );
  });
}

/** Moves a tag to `toIndex`, counted from 0 in the resulting order. */
export function moveTag(
  { database }: TagServices,
  { tagId, toIndex }: { tagId: string; toIndex: number },
): Promise<void> {
  return database.write(async transaction => {
    const tags = await listTags(transaction);
    const newTags = tags.filter(tag => tag.id !== tagId);
    newTags.splice(Math.max(toIndex, 0), 0, requireTag(tags, tagId));
    writeTags(transaction, newTags);
  });
}

/** Deletes a tag. Its marks take `replacementTagId`, or become untagged when that is null. */
export function deleteTag(
  { database }: TagServices,
  {
    tagId,
    replacementTagId,
  }: { tagId: string; replacementTagId: string | null },
): Promise<void> {
  return database.write(async transaction => {
    const tags = await listTags(transaction);
    const deletedTag = requireTag(tags, tagId);
    const remainingTags = tags.filter(tag => tag !== deletedTag);
    if (replacementTagId !== null) {
      requireTag(remainingTags, replacementTagId);
    }
    writeTags(transaction, remainingTags);
    await addTagTombstone(transaction, tagId, replacementTagId);
  });
}
