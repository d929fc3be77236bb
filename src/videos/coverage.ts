import type { Mark, Session } from '../sessions/model';
import { computeAlignedStartMs, type VideoRef } from './model';

/** Returns the session offset of the video's first frame. A mark's position is its `offsetMs` minus this. */
export function computeVideoOffsetMs(
  video: VideoRef,
  session: Session,
): number {
  return (
    computeAlignedStartMs(video, session.startedAt) -
    Date.parse(session.startedAt)
  );
}

function isPositionInVideo(positionMs: number, video: VideoRef): boolean {
  return positionMs >= 0 && positionMs <= video.durationMs;
}

export function listCoveredMarks(
  video: VideoRef,
  session: Session,
  marks: Mark[],
): Mark[] {
  const videoOffsetMs = computeVideoOffsetMs(video, session);
  return marks.filter(mark =>
    isPositionInVideo(mark.offsetMs - videoOffsetMs, video),
  );
}

/** A session that is still recording has no end yet. */
export function getSessionRange(session: Session): {
  startMs: number;
  endMs: number;
} {
  return {
    startMs: Date.parse(session.startedAt),
    endMs: session.endedAt === null ? Infinity : Date.parse(session.endedAt),
  };
}

export type AlignmentStatus =
  VideoRef['alignmentState'] | 'noStartTime' | 'anotherTime';

export function getAlignmentStatus(
  video: VideoRef,
  session: Session,
): AlignmentStatus {
  if (video.createdAt === null && video.alignmentState === 'unconfirmed') {
    return 'noStartTime';
  }
  const videoStartMs = computeAlignedStartMs(video, session.startedAt);
  const { startMs, endMs } = getSessionRange(session);
  return videoStartMs > endMs || videoStartMs + video.durationMs < startMs
    ? 'anotherTime'
    : video.alignmentState;
}

/** Returns the videos that would give clips from an alignment that the user has not checked. */
export function listUncheckedVideos(
  videos: VideoRef[],
  session: Session,
  marks: Mark[],
): VideoRef[] {
  return videos.filter(
    video =>
      video.alignmentState === 'unconfirmed' &&
      (video.createdAt === null ||
        listCoveredMarks(video, session, marks).length > 0),
  );
}
