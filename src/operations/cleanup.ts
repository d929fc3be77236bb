import type { Services } from '../services/Services';
import { keyNames } from '../storage/keyNames';
import type { Unsubscribe } from '../utils/Unsubscribe';
import { purgeDeletedSessions } from './deleteSessions';
import { discardReel } from './reelDrafts';
import { releaseUnusedAssets } from './videoOperations';

/** Time from the last deletion to the purge. It exceeds the duration of the Undo snackbar. */
export const PURGE_DELAY_MS = 30_000;
/** The cleanup scans every key, so it waits until the first screen has its data. */
const LAUNCH_CLEANUP_DELAY_MS = 5000;

type CleanupServices = Pick<
  Services,
  'database' | 'videoLibrary' | 'fileStore'
>;

/** Deletes a reel, and releases each video that no other reel uses. */
export async function discardReelAndVideos(
  services: CleanupServices,
  reelId: string,
): Promise<void> {
  await releaseUnusedAssets(services, await discardReel(services, reelId));
}

/** Purges deleted sessions, and releases the videos that process termination or a failure left without a record. */
async function runCleanup(services: CleanupServices): Promise<void> {
  // Listed first, so that a pick made during the cleanup is not among them.
  const assetUris = await services.videoLibrary.listRetainedVideos();
  // This rejects for data of a newer format, whose video records may be unreadable.
  await purgeDeletedSessions(services);
  await releaseUnusedAssets(services, assetUris);
}

/**
 * Cleans up after the launch and PURGE_DELAY_MS after the last deletion. `isBusy` postpones it,
 * and must hold throughout an import: a pick has no record yet, so it would be released.
 */
export function startCleanupSchedule(
  services: CleanupServices,
  isBusy: () => boolean,
): Unsubscribe {
  let cleanupTimeout: ReturnType<typeof setTimeout> | undefined;

  function scheduleCleanup(delayMs: number): void {
    clearTimeout(cleanupTimeout);
    cleanupTimeout = setTimeout(() => {
      if (isBusy()) {
        scheduleCleanup(delayMs);
      } else {
        // The next deletion or launch repeats a cleanup that fails.
        runCleanup(services).catch(() => undefined);
      }
    }, delayMs);
  }

  scheduleCleanup(LAUNCH_CLEANUP_DELAY_MS);
  const unsubscribe = services.database.onChange(changedKeyNames => {
    if (changedKeyNames.includes(keyNames.deletedSessionIds)) {
      scheduleCleanup(PURGE_DELAY_MS);
    }
  });
  return () => {
    clearTimeout(cleanupTimeout);
    unsubscribe();
  };
}
