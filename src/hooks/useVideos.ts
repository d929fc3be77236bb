import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import {
  correctVideos,
  storeCorrection,
  type CorrectionRequest,
} from '../operations/correctAlignment';
import {
  isAssetMissing,
  prepareVideoMarking,
  removeVideo,
} from '../operations/videoOperations';
import type { ReelSource } from '../reels/clipWindows';
import type { VideoRef } from '../videos/model';
import { queryKeys } from './queryKeys';
import { useShowWriteError } from './useShowWriteError';

/** Returns the ids of those `videos` whose file can no longer be read. Checked whenever the screen gains focus. */
export function useMissingVideoIds(videos: VideoRef[]): string[] {
  const services = useServices();
  const assetUris = videos.map(video => video.assetUri);
  const { data: missingFlags = [] } = useQuery({
    queryKey: queryKeys.missingAssets(assetUris),
    queryFn: () =>
      Promise.all(assetUris.map(uri => isAssetMissing(services, uri))),
    enabled: useIsFocused(),
    staleTime: 0,
    gcTime: 0,
  });
  return videos.filter((_, index) => missingFlags[index]).map(({ id }) => id);
}

/** Each function offers Retry after a failed write, and calls `onStored` once the write succeeds. */
interface VideoEditor {
  /** Shows the correction at once. */
  correctAlignment: (request: CorrectionRequest, onStored?: () => void) => void;
  removeVideo: (videoId: string) => void;
  prepareMarking: (onStored: () => void) => void;
}

export function useVideoEditor({ reel, session }: ReelSource): VideoEditor {
  const services = useServices();
  const queryClient = useQueryClient();
  const showWriteError = useShowWriteError();
  const queryKey = queryKeys.sessionVideos(session.id);

  function runWrite(write: () => Promise<void>, onStored?: () => void): void {
    write().then(onStored, () => {
      void queryClient.invalidateQueries({ queryKey });
      showWriteError(() => runWrite(write, onStored));
    });
  }

  function showCorrection(request: CorrectionRequest): void {
    queryClient.setQueryData<VideoRef[]>(queryKey, (videos = []) => {
      const corrected = correctVideos(
        videos.filter(({ id }) => reel.videoRefIds.includes(id)),
        session.startedAt,
        request,
      );
      return videos.map(
        video => corrected.find(({ id }) => id === video.id) ?? video,
      );
    });
  }

  return {
    correctAlignment(request, onStored) {
      showCorrection(request);
      runWrite(() => storeCorrection(services, reel.id, request), onStored);
    },
    removeVideo: videoId =>
      runWrite(() => removeVideo(services, { reelId: reel.id, videoId })),
    prepareMarking: onStored =>
      runWrite(() => prepareVideoMarking(services, reel.id), onStored),
  };
}
