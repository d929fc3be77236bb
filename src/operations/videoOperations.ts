import type { ReelSource } from '../reels/clipWindows';
import { setReelStep } from '../reels/edits';
import { listReels, readReel, updateReel } from '../reels/store';
import type { Services } from '../services/Services';
import { arrangeVideos } from '../videos/arrangeVideos';
import type { VideoRef } from '../videos/model';
import {
  deleteVideo,
  listAllVideos,
  readVideo,
  writeVideo,
} from '../videos/store';
import { discardReel, requireReelSource } from './reelDrafts';

type VideoServices = Pick<Services, 'database' | 'videoLibrary'>;

/**
 * Releases those of `assetUris` that no stored video references. It never rejects, because the
 * caller's change is already stored, and the next cleanup repeats a release that fails.
 */
export async function releaseUnusedAssets(
  { database, videoLibrary }: VideoServices,
  assetUris: string[],
): Promise<void> {
  if (assetUris.length === 0) {
    return;
  }
  try {
    const videos = await database.read(listAllVideos);
    for (const assetUri of assetUris) {
      if (!videos.some(video => video.assetUri === assetUri)) {
        await videoLibrary.releaseVideo(assetUri);
      }
    }
  } catch {
    // The remaining videos stay retained.
  }
}

export function isAssetMissing(
  { videoLibrary }: Pick<Services, 'videoLibrary'>,
  assetUri: string,
): Promise<boolean> {
  return videoLibrary.getFileSize(assetUri).then(
    () => false,
    () => true,
  );
}

/** Takes a video out of a reel. With its last reel, it leaves the session and is released. */
export async function removeVideo(
  services: VideoServices,
  { reelId, videoId }: { reelId: string; videoId: string },
): Promise<void> {
  const assetUris = await services.database.write(async transaction => {
    await updateReel(transaction, reelId, reel => ({
      ...setReelStep(reel, 2),
      videoRefIds: reel.videoRefIds.filter(id => id !== videoId),
    }));
    const video = await readVideo(transaction, videoId);
    if (video === null) {
      return [];
    }
    const reels = await listReels(transaction, video.sessionId);
    if (!reels.some(reel => reel.videoRefIds.includes(videoId))) {
      await deleteVideo(transaction, videoId);
    }
    return [video.assetUri];
  });
  await releaseUnusedAssets(services, assetUris);
}

/** Replaces some of a reel's videos with the result of `update`, in one transaction. */
export function updateReelVideos(
  { database }: Pick<Services, 'database'>,
  reelId: string,
  update: (source: ReelSource) => VideoRef[],
): Promise<void> {
  return database.write(async transaction => {
    for (const video of update(await requireReelSource(transaction, reelId))) {
      await writeVideo(transaction, video);
    }
  });
}

/** Prepares a reel's videos for marking while watching. Does nothing when the session has marks. */
export function prepareVideoMarking(
  services: Pick<Services, 'database'>,
  reelId: string,
): Promise<void> {
  return updateReelVideos(services, reelId, ({ videos, session, marks }) =>
    marks.length === 0 ? arrangeVideos(videos, session.startedAt) : [],
  );
}

/** Deletes a draft that has no video and no clip edits. */
export async function discardEmptyDraft(
  services: Pick<Services, 'database' | 'fileStore'>,
  reelId: string,
): Promise<void> {
  const reel = await services.database.read(reader => readReel(reader, reelId));
  if (
    reel?.state === 'draft' &&
    reel.videoRefIds.length === 0 &&
    Object.keys(reel.markEdits).length === 0
  ) {
    await discardReel(services, reelId);
  }
}
