import type { Reel } from '../reels/model';
import type { Services } from '../services/Services';
import {
  inspectVideo,
  type InspectedVideo,
  type RejectedVideo,
} from '../videos/inspectVideo';
import { releaseUnusedAssets } from './videoOperations';

export type ImportServices = Pick<
  Services,
  'database' | 'videoLibrary' | 'clock' | 'idGenerator'
>;

export interface ImportProgress {
  fileName: string;
  fileIndex: number;
  fileCount: number;
}

export interface ImportResult {
  /** The reel that received the videos. Null when none was accepted. */
  reel: Reel | null;
  rejectedVideos: RejectedVideo[];
}

/** Opens the picker, passes the usable files to `storeVideos`, and releases every pick that it did not store. */
export async function importPickedVideos(
  services: ImportServices,
  onProgress: (progress: ImportProgress) => void,
  storeVideos: (videos: InspectedVideo[]) => Promise<ImportResult>,
): Promise<ImportResult> {
  const pickedVideos = await services.videoLibrary.pickVideos();
  const acceptedVideos: InspectedVideo[] = [];
  const rejectedVideos: RejectedVideo[] = [];
  try {
    for (const [fileIndex, pickedVideo] of pickedVideos.entries()) {
      const { fileName } = pickedVideo;
      onProgress({ fileName, fileIndex, fileCount: pickedVideos.length });
      const video = await inspectVideo(services.videoLibrary, pickedVideo);
      if ('reason' in video) {
        rejectedVideos.push(video);
      } else if (findSameFile(acceptedVideos, video)) {
        rejectedVideos.push({ fileName, reason: 'duplicate' });
      } else {
        acceptedVideos.push(video);
      }
    }
    if (acceptedVideos.length === 0) {
      return { reel: null, rejectedVideos };
    }
    const result = await storeVideos(acceptedVideos);
    return {
      ...result,
      rejectedVideos: [...rejectedVideos, ...result.rejectedVideos],
    };
  } finally {
    const assetUris = pickedVideos.map(video => video.assetUri);
    await releaseUnusedAssets(services, assetUris);
  }
}

export function findSameFile<Video extends { fingerprint: string }>(
  videos: Video[],
  { fingerprint }: { fingerprint: string },
): Video | undefined {
  return videos.find(video => video.fingerprint === fingerprint);
}
