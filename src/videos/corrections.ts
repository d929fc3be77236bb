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

/** Returns those of `targets` that a check of `video` confirms. The order of renamed chapters is an estimate, so each needs its own check. */
export function listConfirmedTargets(
  video: VideoRef,
  targets: VideoRef[],
): VideoRef[] {
  const isRenamedChapter = ({ id, chapter }: VideoRef) =>
    chapter?.index === null &&
    targets.some(
      other =>
        other.id !== id && other.chapter?.recordingId === chapter.recordingId,
    );
  return targets.filter(
    target => target.id === video.id || !isRenamedChapter(target),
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
  const confirmedTargets = listConfirmedTargets(video, targets);
  const confirmAlignment = (target: VideoRef): VideoRef =>
    target.alignmentState === 'unconfirmed' && confirmedTargets.includes(target)
      ? { ...target, alignmentState: 'confirmed' }
      : target;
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
        alignmentState: confirmedTargets.includes(target)
          ? 'confirmed'
          : target.alignmentState,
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
