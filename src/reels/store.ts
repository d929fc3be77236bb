import { z } from 'zod';
import { deletedSessionIdsKey } from '../sessions/tombstones';
import { createSessionChildStore } from '../storage/createSessionChildStore';
import { keyNames } from '../storage/keyNames';
import { createListKey, idSchema } from '../storage/RecordKey';
import type { Reader, Transaction } from '../storage/Transaction';
import { reelSchema, type Reel } from './model';

const unfinishedReelSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  state: z.enum(['draft', 'exporting', 'failed']),
  updatedAt: z.iso.datetime(),
});
type UnfinishedReel = z.infer<typeof unfinishedReelSchema>;

const unfinishedReelsKey = createListKey(
  keyNames.unfinishedReels,
  unfinishedReelSchema,
);

async function updateUnfinishedReels(
  transaction: Transaction,
  reelId: string,
  reel: Reel | null,
): Promise<void> {
  const entries = await transaction.getValue(unfinishedReelsKey);
  const newEntries = entries.filter(entry => entry.id !== reelId);
  if (reel !== null && reel.state !== 'done') {
    newEntries.unshift(unfinishedReelSchema.parse(reel));
  }
  transaction.setValue(unfinishedReelsKey, newEntries);
}

export const {
  readChild: readReel,
  listChildren: listReels,
  writeChild: writeReel,
  updateChild: updateReel,
  deleteChild: deleteReel,
} = createSessionChildStore<Reel>({
  schema: reelSchema,
  getRecordKeyName: keyNames.reel,
  getIdListKeyName: keyNames.sessionReelIds,
  updateIndex: updateUnfinishedReels,
});

/** Lists the reels that are not done, latest `updatedAt` first, without reading any reel. */
export async function listUnfinishedReels(
  reader: Reader,
): Promise<UnfinishedReel[]> {
  const entries = await reader.getValue(unfinishedReelsKey);
  const deletedIds = new Set(await reader.getValue(deletedSessionIdsKey));
  return entries
    .filter(entry => !deletedIds.has(entry.sessionId))
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
}
