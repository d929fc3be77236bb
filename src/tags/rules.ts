import { i18n } from '../i18n';
import { CodedError } from '../utils/CodedError';
import { MAX_WATCH_TAG_COUNT, tagSchema, type Tag } from './model';

export type TagNameRefusal =
  'nameEmpty' | 'nameTooLong' | 'nameReserved' | 'nameTaken';

export class TagError extends CodedError<
  TagNameRefusal | 'watchLimitReached' | 'tagMissing'
> {}

export function normalizeTagName(name: string): string {
  return name.trim().normalize('NFC');
}

function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** Returns why `name` cannot be used, or null. `tagId` is the tag being renamed, if any. */
export function findTagNameRefusal(
  name: string,
  tags: readonly Tag[],
  tagId?: string,
): TagNameRefusal | null {
  const normalizedName = normalizeTagName(name);
  if (normalizedName === '') {
    return 'nameEmpty';
  }
  if (!tagSchema.shape.name.safeParse(normalizedName).success) {
    return 'nameTooLong';
  }
  if (isSameName(normalizedName, i18n.t('common.untagged'))) {
    return 'nameReserved';
  }
  const isTaken = tags.some(
    tag => tag.id !== tagId && isSameName(tag.name, normalizedName),
  );
  return isTaken ? 'nameTaken' : null;
}

/** Whether the watch has room for the tag `tagId`, or for a new tag when it is omitted. */
export function canPutTagOnWatch(
  tags: readonly Tag[],
  tagId?: string,
): boolean {
  const otherWatchTags = tags.filter(tag => tag.onWatch && tag.id !== tagId);
  return otherWatchTags.length < MAX_WATCH_TAG_COUNT;
}

/** Throws a TagError unless `tag` can be stored among `tags`. */
export function assertTagAllowed(tag: Tag, tags: readonly Tag[]): void {
  const refusal = findTagNameRefusal(tag.name, tags, tag.id);
  if (refusal !== null) {
    throw new TagError(
      refusal,
      `Tag name "${tag.name}" is refused: ${refusal}`,
    );
  }
  if (tag.onWatch && !canPutTagOnWatch(tags, tag.id)) {
    throw new TagError(
      'watchLimitReached',
      `At most ${MAX_WATCH_TAG_COUNT} tags can have onWatch set`,
    );
  }
}
