import { formatTimestamp } from '../utils/formatTimestamp';
import { computeAlignedStartMs, type VideoRef } from './model';

/** Keeps a mark on the first or last frame out of the neighboring video. */
const GAP_MS = 1;

export function sortVideosByStart(
  videos: VideoRef[],
  sessionStartedAt: string,
): VideoRef[] {
  return [...videos].sort(
    (first, second) =>
      computeAlignedStartMs(first, sessionStartedAt) -
      computeAlignedStartMs(second, sessionStartedAt),
  );
}

/**
 * Sets the start of videos that the user is about to mark, which aligns them by definition.
 * Unless every start is trusted, overlapping videos are laid end to end, so that a mark
 * cannot be clipped from a video that shows something else.
 */
export function arrangeVideos(
  videos: VideoRef[],
  sessionStartedAt: string,
): VideoRef[] {
  if (videos.every(video => video.alignmentState === 'automatic')) {
    return videos;
  }
  let earliestStartMs = -Infinity;
  return sortVideosByStart(videos, sessionStartedAt).map(video => {
    const alignedStartMs = computeAlignedStartMs(video, sessionStartedAt);
    const startMs = Math.max(alignedStartMs, earliestStartMs);
    earliestStartMs = startMs + video.durationMs + GAP_MS;
    return {
      ...video,
      createdAt: formatTimestamp(startMs),
      alignOffsetMs: 0,
      startTimeSource: null,
      alignmentState: 'confirmed',
      isAlignmentAssumed: true,
      cameraId: null,
    };
  });
}
