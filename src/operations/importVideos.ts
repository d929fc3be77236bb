import { setReelStep } from '../reels/edits';
import { writeReel } from '../reels/store';
import { formatTimestamp } from '../utils/formatTimestamp';
import { getSessionRange } from '../videos/coverage';
import { createVideoRefs } from '../videos/createVideoRefs';
import type { InspectedVideo, RejectedVideo } from '../videos/inspectVideo';
import { listVideos, writeVideo } from '../videos/store';
import {
  findSameFile,
  importPickedVideos,
  type ImportProgress,
  type ImportResult,
  type ImportServices,
} from './importPickedVideos';
import { requireReelSource } from './reelDrafts';
import { isAssetMissing, releaseUnusedAssets } from './videoOperations';

async function addVideosToReel(
  services: ImportServices,
  reelId: string,
  pickedVideos: InspectedVideo[],
): Promise<ImportResult> {
  const { database, clock, idGenerator } = services;
  const replacedAssetUris: string[] = [];
  const result = await database.write(async transaction => {
    const { reel, session } = await requireReelSource(transaction, reelId);
    const sessionVideos = await listVideos(transaction, session.id);
    const { newVideos, earlierVideos } = createVideoRefs(
      pickedVideos.filter(video => !findSameFile(sessionVideos, video)),
      {
        sessionId: session.id,
        earlierVideos: sessionVideos,
        context: {
          sessionRange: getSessionRange(session),
          utcOffsetMinutes: session.utcOffsetMinutes,
        },
        idGenerator,
      },
    );

    const videoRefIds = new Set(reel.videoRefIds);
    const rejectedVideos: RejectedVideo[] = [];
    for (const video of earlierVideos) {
      // A file that the session already has keeps its record, and with it its alignment.
      const pick = findSameFile(pickedVideos, video);
      const isReplaced =
        pick && (await isAssetMissing(services, video.assetUri));
      const assetUri = isReplaced ? pick.assetUri : video.assetUri;
      await writeVideo(transaction, { ...video, assetUri });
      if (isReplaced) {
        replacedAssetUris.push(video.assetUri);
      } else if (pick && videoRefIds.has(video.id)) {
        rejectedVideos.push({ fileName: pick.fileName, reason: 'duplicate' });
      }
      if (pick) {
        videoRefIds.add(video.id);
      }
    }
    for (const video of newVideos) {
      await writeVideo(transaction, video);
      videoRefIds.add(video.id);
    }
    const updatedReel = {
      // A draft must not resume past the check of a new video.
      ...setReelStep(reel, 2),
      videoRefIds: [...videoRefIds],
      updatedAt: formatTimestamp(clock.getTimeMs()),
    };
    await writeReel(transaction, updatedReel);
    return { reel: updatedReel, rejectedVideos };
  });
  await releaseUnusedAssets(services, replacedAssetUris);
  return result;
}

/** Lets the user pick videos for a reel. Rejects with the picker's or the database's error. */
export function importVideos(
  services: ImportServices,
  reelId: string,
  onProgress: (progress: ImportProgress) => void,
): Promise<ImportResult> {
  return importPickedVideos(services, onProgress, videos =>
    addVideosToReel(services, reelId, videos),
  );
}
