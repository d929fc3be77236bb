import { z } from 'zod';
import { keyNames } from '../storage/keyNames';
import { createListKey, idSchema } from '../storage/RecordKey';
import type { Reader, Transaction } from '../storage/Transaction';
import { tagSchema, type Tag } from './model';
import { createStarterTags } from './starterTags';

const tagsKey = createListKey(keyNames.tags, tagSchema);
const tagTombstonesKey = createListKey(
  keyNames.tagTombstones,
  z.object({ id: idSchema, replacementTagId: idSchema.nullable() }),
);

/** Maps the id of a deleted tag to its replacement, and any other id to itself. */
export type TagIdResolver = (tagId: string | null) => string | null;

/** Sorted by `order`. */
export async function listTags(reader: Reader): Promise<Tag[]> {
  const tags = await reader.getValue(tagsKey);
  return [...tags].sort((first, second) => first.order - second.order);
}

/** Replaces every tag, and numbers `order` from the array. */
export function writeTags(
  transaction: Transaction,
  tags: readonly Tag[],
): void {
  transaction.setValue(
    tagsKey,
    tags.map((tag, order) => tagSchema.parse({ ...tag, order })),
  );
}

/** Does nothing once tags have been stored, even when the user has deleted them all. */
export async function seedStarterTags(transaction: Transaction): Promise<void> {
  if (!(await transaction.hasStoredKey(tagsKey.name))) {
    writeTags(transaction, createStarterTags());
  }
}

/** Marks keep the deleted id in storage, and every read maps it to `replacementTagId`. */
export async function addTagTombstone(
  transaction: Transaction,
  tagId: string,
  replacementTagId: string | null,
): Promise<void> {
  const tombstones = await transaction.getValue(tagTombstonesKey);
  transaction.setValue(tagTombstonesKey, [
    // Earlier reassignments to this tag follow it, so that one lookup is always enough.
    ...tombstones.map(tombstone =>
      tombstone.replacementTagId === tagId
        ? { ...tombstone, replacementTagId }
        : tombstone,
    ),
    { id: tagId, replacementTagId },
  ]);
}

export async function readTagIdResolver(
  reader: Reader,
): Promise<TagIdResolver> {
  const tombstones = await reader.getValue(tagTombstonesKey);
  const replacementById = new Map<string | null, string | null>(
    tombstones.map(({ id, replacementTagId }) => [id, replacementTagId]),
  );
  return tagId => {
    const replacementTagId = replacementById.get(tagId);
    return replacementTagId === undefined ? tagId : replacementTagId;
  };
}
