import { EXPORT_DIRECTORY } from '../exports/fileNames';
import { REEL_DIRECTORY } from '../reels/model';
import type { Services } from '../services/Services';
import { allDataTombstoneKey } from '../sessions/tombstones';
import { parseKeyName, type KeyKind } from '../storage/keyNames';
import { seedStarterTags } from '../tags/store';
import type { VideoLibrary } from '../videos/VideoLibrary';
import { estimateWatchTime } from '../watch/clockLag';

const RETAINED_KEY_KINDS: KeyKind[] = [
  'formatVersion',
  // Receipts hold only ids, and keep a resent watch message from restoring data.
  'watchReceipts',
  // The next deletion needs the lag to tell which marks precede it.
  'watchClockLag',
];

export async function releaseAllVideos(
  videoLibrary: VideoLibrary,
): Promise<void> {
  for (const assetUri of await videoLibrary.listRetainedVideos()) {
    await videoLibrary.releaseVideo(assetUri);
  }
  await videoLibrary.deleteThumbnails();
}

/** Returns the app to its first launch. Videos in the photo library stay. */
export async function deleteAllData({
  database,
  clock,
  reelRenderer,
  videoLibrary,
  fileStore,
}: Pick<
  Services,
  'database' | 'clock' | 'reelRenderer' | 'videoLibrary' | 'fileStore'
>): Promise<void> {
  const nowMs = clock.getTimeMs();
  reelRenderer.cancelRender();

  const deletion = database.write(async transaction => {
    // Files are deleted first. After an interruption the records are still there to delete again.
    await fileStore.deletePath(REEL_DIRECTORY);
    await fileStore.deletePath(EXPORT_DIRECTORY);
    await releaseAllVideos(videoLibrary);

    const deletedAt = await estimateWatchTime(transaction, nowMs);
    for (const keyName of await transaction.listKeyNames('')) {
      if (!RETAINED_KEY_KINDS.includes(parseKeyName(keyName).kind)) {
        transaction.removeKey(keyName);
      }
    }
    transaction.setValue(allDataTombstoneKey, { deletedAt });
  });
  // Queued at once, so that no other task finds the tags missing.
  await Promise.all([deletion, database.write(seedStarterTags)]);
}
