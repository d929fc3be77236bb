import { getReelDirectory } from '../reels/model';
import { deleteReel, listReels, listUnfinishedReels } from '../reels/store';
import type { Services } from '../services/Services';
import { SessionError } from '../sessions/model';
import { formatTimestamp } from '../sessions/rules';
import { getSessionKey, readLiveRecords } from '../sessions/SessionRecord';
import { deletedSessionIdsKey } from '../sessions/tombstones';
import {
  endSupersededRecordings,
  replaceWithTombstone,
  updateRecords,
} from '../sessions/writes';
import { keyNames } from '../storage/keyNames';
import type { Unsubscribe } from '../utils/Unsubscribe';
import { deleteVideo, listAllVideos, listVideos } from '../videos/store';

/** Time from the last deletion to the purge. It outlasts the offer to undo. */
export const PURGE_DELAY_MS = 30_000;

type PurgeServices = Pick<Services, 'database' | 'videoLibrary' | 'fileStore'>;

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
    const deletedAt = formatTimestamp(nowMs);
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
 * The files go before the commit, so an interrupted purge finds its work again.
 */
export function purgeDeletedSessions({
  database,
  videoLibrary,
  fileStore,
}: PurgeServices): Promise<void> {
  return database.write(async transaction => {
    const sessionIds = await transaction.getValue(deletedSessionIdsKey);
    if (sessionIds.length === 0) {
      return;
    }
    const releasedUris = new Set<string>();
    for (const sessionId of sessionIds) {
      for (const reel of await listReels(transaction, sessionId)) {
        await fileStore.deletePath(getReelDirectory(reel.id));
        await deleteReel(transaction, reel.id);
      }
      for (const video of await listVideos(transaction, sessionId)) {
        releasedUris.add(video.assetUri);
        await deleteVideo(transaction, video.id);
      }
    }
    for (const remainingVideo of await listAllVideos(transaction)) {
      releasedUris.delete(remainingVideo.assetUri);
    }
    for (const assetUri of releasedUris) {
      await videoLibrary.releaseVideo(assetUri);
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
}

/** Purges PURGE_DELAY_MS after the last deletion, for as long as the subscription lasts. */
export function startPurgeSchedule(services: PurgeServices): Unsubscribe {
  let purgeTimeout: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = services.database.onChange(changedKeyNames => {
    if (changedKeyNames.includes(keyNames.deletedSessionIds)) {
      clearTimeout(purgeTimeout);
      purgeTimeout = setTimeout(() => {
        // The next deletion or launch repeats a purge that fails.
        purgeDeletedSessions(services).catch(() => undefined);
      }, PURGE_DELAY_MS);
    }
  });
  return () => {
    clearTimeout(purgeTimeout);
    unsubscribe();
  };
}
