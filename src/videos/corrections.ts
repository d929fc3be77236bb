import {
  computeAlignedStartMs,
  type StartTimeCandidate,
  type StartTimeSource,
  type VideoRef,
} from './model';

const MIN_CANDIDATE_DISTANCE_MS = 2000;

export type Correction =
  | { type: 'nudge'; deltaMs: number }
  /** Puts the mark at `markTimestamp` on the frame at `positionMs`. */
  | { type: 'alignMark'; markTimestamp: string; positionMs: number }
  | { type: 'chooseCandidate'; source: StartTimeSource }
  | { type: 'confirm' };

/** Returns `video` and the others that one clock stamped, and that therefore share its error. */
export function listCameraVideos(
  video: VideoRef,
  videos: VideoRef[],
): VideoRef[] {
  return videos.filter(
    other =>
      other.id === video.id ||
      (video.cameraId !== null &&
        other.cameraId === video.cameraId &&
        other.startTimeSource === video.startTimeSource),
  );
}

/** Leaves out each candidate that repeats the time of a better one or of the one in use. */
export function listDistinctCandidates({
  startTimeCandidates: candidates,
  startTimeSource,
}: VideoRef): StartTimeCandidate[] {
  return candidates.filter(
    (candidate, index) =>
      candidate.source === startTimeSource ||
      !candidates.some(
        (other, otherIndex) =>
          (otherIndex < index || other.source === startTimeSource) &&
          Math.abs(
            Date.parse(other.startTime) - Date.parse(candidate.startTime),
          ) < MIN_CANDIDATE_DISTANCE_MS,
      ),
  );
}

function confirmAlignment(video: VideoRef): VideoRef {
  return video.alignmentState === 'unconfirmed'
    ? { ...video, alignmentState: 'confirmed' }
    : video;
}

function chooseCandidate(video: VideoRef, source: StartTimeSource): VideoRef {
  const candidate = video.startTimeCandidates.find(
    other => other.source === source,
  );
  return candidate === undefined
    ? video
    : {
        ...video,
        createdAt: candidate.startTime,
        startTimeSource: source,
        alignOffsetMs: 0,
        alignmentState: 'unconfirmed',
      };
}

/** Applies a correction that the user made on `video` to each of `targets`. */
export function applyCorrection(
  correction: Correction,
  video: VideoRef,
  targets: VideoRef[],
  sessionStartedAt: string,
): VideoRef[] {
  switch (correction.type) {
    case 'nudge':
      return targets.map(target => ({
        ...confirmAlignment(target),
        alignOffsetMs: target.alignOffsetMs + correction.deltaMs,
      }));
    case 'alignMark': {
      const currentPositionMs =
        Date.parse(correction.markTimestamp) -
        computeAlignedStartMs(video, sessionStartedAt);
      const alignOffsetMs = Math.round(
        video.alignOffsetMs + correction.positionMs - currentPositionMs,
      );
      return targets.map(target => ({
        ...target,
        alignOffsetMs,
        alignmentState: 'confirmed',
      }));
    }
    case 'chooseCandidate':
      return targets.map(target => chooseCandidate(target, correction.source));
    case 'confirm':
      return targets.map(confirmAlignment);
  }
}

/** Gives a newly imported video the correction that the user made for its camera. */
export function inheritCorrection(
  video: VideoRef,
  earlierVideos: VideoRef[],
): VideoRef {
  const correctedVideo = listCameraVideos(video, earlierVideos).find(
    ({ alignOffsetMs }) => alignOffsetMs !== 0,
  );
  // The time can be from another day, so the new video keeps its own alignmentState.
  return { ...video, alignOffsetMs: correctedVideo?.alignOffsetMs ?? 0 };
}
