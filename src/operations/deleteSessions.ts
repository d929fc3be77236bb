import { listReels, listUnfinishedReels } from '../reels/store';
import type { Services } from '../services/Services';
import { SessionError } from '../sessions/model';
import { getSessionKey, readLiveRecords } from '../sessions/SessionRecord';
import { deletedSessionIdsKey } from '../sessions/tombstones';
import {
  endSupersededRecordings,
  replaceWithTombstone,
  updateRecords,
} from '../sessions/writes';
import { estimateWatchTime } from '../watch/clockLag';
import { deleteReels } from './reelDrafts';
import { releaseUnusedAssets } from './videoOperations';

/** Hides sessions and cancels their export. `restoreSessions` undoes it until they are purged. */
export async function deleteSessions(
  {
    database,
    clock,
    reelRenderer,
  }: Pick<Services, 'database' | 'clock' | 'reelRenderer'>,
  sessionIds: string[],
): Promise<void> {
  const nowMs = clock.getTimeMs();
  const hadExport = await database.write(async transaction => {
    const unfinishedReels = await listUnfinishedReels(transaction);
    const records = await readLiveRecords(transaction, [
      ...new Set(sessionIds),
    ]);
    const deletedAt = await estimateWatchTime(transaction, nowMs);
    await updateRecords(
      transaction,
      records.map(record => ({ ...record, deletedAt })),
      nowMs,
    );
    transaction.setValue(deletedSessionIdsKey, [
      ...(await transaction.getValue(deletedSessionIdsKey)),
      ...records.map(record => record.session.id),
    ]);
    return unfinishedReels.some(
      reel => reel.state === 'exporting' && sessionIds.includes(reel.sessionId),
    );
  });
  if (hadExport) {
    reelRenderer.cancelRender();
  }
}

/** Undoes `deleteSessions`. Throws a SessionError when a session is already purged. */
export function restoreSessions(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  sessionIds: string[],
): Promise<void> {
  return database.write(async transaction => {
    const restoredIds = new Set(sessionIds);
    const storedRecords = await transaction.getValues(
      [...restoredIds].map(getSessionKey),
    );
    const records = storedRecords.filter(record => record !== null);
    if (records.length < restoredIds.size) {
      throw new SessionError(
        'sessionMissing',
        `Only ${records.length} of ${restoredIds.size} sessions can be restored`,
      );
    }
    const nowMs = clock.getTimeMs();
    await updateRecords(
      transaction,
      records.map(record => ({ ...record, deletedAt: null })),
      nowMs,
    );
    await endSupersededRecordings(transaction, nowMs);
    const deletedIds = await transaction.getValue(deletedSessionIdsKey);
    transaction.setValue(
      deletedSessionIdsKey,
      deletedIds.filter(id => !restoredIds.has(id)),
    );
  });
}

/**
 * Replaces every deleted session with a tombstone, and removes its marks, videos and reels.
 * Files are deleted before the commit, so the next purge repeats an interrupted one.
 */
export async function purgeDeletedSessions(
  services: Pick<Services, 'database' | 'videoLibrary' | 'fileStore'>,
): Promise<void> {
  const assetUris: string[] = [];
  await services.database.write(async transaction => {
    const sessionIds = await transaction.getValue(deletedSessionIdsKey);
    if (sessionIds.length === 0) {
      return;
    }
    for (const sessionId of sessionIds) {
      const reels = await listReels(transaction, sessionId);
      assetUris.push(
        ...(await deleteReels(services, transaction, sessionId, reels)),
      );
    }
    for (const record of await transaction.getValues(
      sessionIds.map(getSessionKey),
    )) {
      if (record?.deletedAt) {
        await replaceWithTombstone(transaction, [record], {
          deletedAt: record.deletedAt,
        });
      }
    }
    transaction.removeKey(deletedSessionIdsKey.name);
  });
  await releaseUnusedAssets(services, assetUris);
}
