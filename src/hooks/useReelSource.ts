import { useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import { selectReelVideos } from '../operations/reelDrafts';
import { buildRenderPlan } from '../reels/buildRenderPlan';
import type { ReelSource } from '../reels/clipWindows';
import { deriveClips, type DerivedClips } from '../reels/deriveClips';
import { getPlanDurationMs } from '../reels/planQueries';
import type { RenderPlan } from '../reels/RenderPlan';
import { useMarks } from './useMarks';
import { usePauseWhileCovered } from './usePauseWhileCovered';
import { useReel } from './useReels';
import { useSession } from './useSessions';
import { useSessionVideos } from './useSessionVideos';
import { useTags } from './useTags';

export type ReelSourceResult =
  | { status: 'loading' }
  | { status: 'error'; refetch: () => void }
  /** The reel or its session no longer exists. */
  | { status: 'missing' }
  | { status: 'ready'; source: ReelSource };

/** A reel with its session, marks, tags and videos. `source` keeps its identity until one of them changes. */
export function useReelSource(reelId: string): ReelSourceResult {
  const subscription = usePauseWhileCovered();
  const reelQuery = useReel(reelId, subscription);
  const reel = reelQuery.data;
  // No session has an empty id, so these read nothing until the reel has loaded.
  const sessionId = reel?.sessionId ?? '';
  const sessionQuery = useSession(sessionId);
  const marksQuery = useMarks(sessionId);
  const videosQuery = useSessionVideos(sessionId, subscription);
  const tagsQuery = useTags();

  const session = sessionQuery.data?.session;
  const marks = marksQuery.data;
  const tags = tagsQuery.data;
  const sessionVideos = videosQuery.data;
  const videoRefIds = reel?.videoRefIds;
  const videos = useMemo(
    () =>
      videoRefIds &&
      sessionVideos &&
      selectReelVideos(videoRefIds, sessionVideos),
    [videoRefIds, sessionVideos],
  );
  const source = useMemo(
    () =>
      reel && session && marks && tags && videos
        ? { reel, session, marks, tags, videos }
        : null,
    [reel, session, marks, tags, videos],
  );

  const queries = [reelQuery, sessionQuery, marksQuery, videosQuery, tagsQuery];
  const failedQueries = queries.filter(query => query.isError);
  if (failedQueries.length > 0) {
    return {
      status: 'error',
      refetch: () => failedQueries.forEach(query => void query.refetch()),
    };
  }
  if (source) {
    return { status: 'ready', source };
  }
  const isLoading = queries.some(query => query.isPending);
  return { status: isLoading ? 'loading' : 'missing' };
}

export interface ReelClips extends DerivedClips {
  /** The plan of the single reel, for the live preview. Null when no clip is included. */
  plan: RenderPlan | null;
  durationMs: number;
}

export function useReelClips(source: ReelSource): ReelClips {
  const { videoLibrary } = useServices();
  return useMemo(() => {
    const derived = deriveClips(source);
    const plan = derived.clips.some(clip => clip.included)
      ? buildRenderPlan({
          clips: derived.clips,
          videos: source.videos,
          outputSettings: source.reel,
          getSourceUri: assetUri => videoLibrary.getPlaybackUri(assetUri),
        })
      : null;
    return { ...derived, plan, durationMs: plan ? getPlanDurationMs(plan) : 0 };
  }, [source, videoLibrary]);
}
