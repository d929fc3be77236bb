import { clamp } from '../utils/clamp';
import { computeReelDurationMs, getClipDurationMs } from './clipQueries';
import type { Clip, Reel } from './model';

/** The footage that a shortened clip keeps around its marks. */
const MIN_FITTED_DURATION_MS = 2000;
/** A whole number of frames at 30 and at 60 fps, so that the file has exactly the target duration. */
const DURATION_STEP_MS = 100;

function roundDownToStep(durationMs: number): number {
  return Math.floor(durationMs / DURATION_STEP_MS) * DURATION_STEP_MS;
}

/** Returns the footage before the clip's first mark, and the total outside its first and last. */
function measureMargins({ marks, inMs, outMs }: Clip): {
  leadInMs: number;
  marginMs: number;
} {
  const lastMark = marks[marks.length - 1] ?? marks[0];
  const leadInMs = clamp(marks[0].positionMs, inMs, outMs) - inMs;
  const leadOutMs = outMs - clamp(lastMark.positionMs, inMs, outMs);
  return { leadInMs, marginMs: leadInMs + leadOutMs };
}

/** Removes footage from both ends in proportion to their margins, so that every mark stays inside. */
function shortenClip(clip: Clip, durationMs: number): Clip {
  const removedMs = getClipDurationMs(clip) - durationMs;
  if (removedMs <= 0) {
    return clip;
  }
  const { leadInMs, marginMs } = measureMargins(clip);
  const inMs = clip.inMs + Math.round((removedMs * leadInMs) / marginMs);
  return { ...clip, inMs, outMs: inMs + durationMs };
}

function computeMinDurationMs(clip: Clip, reel: Reel): number {
  const durationMs = getClipDurationMs(clip);
  const isLocked = clip.marks.every(
    ({ markId }) => reel.markEdits[markId]?.isDurationLocked,
  );
  if (!clip.included || isLocked) {
    return durationMs;
  }
  const markSpanMs = durationMs - measureMargins(clip).marginMs;
  return Math.min(
    durationMs,
    roundDownToStep(markSpanMs) + MIN_FITTED_DURATION_MS,
  );
}

/** Returns the fewest clips whose exclusion brings `shortestClips` within `targetMs`. */
function countExcessClips(shortestClips: Clip[], targetMs: number): number {
  const candidates = shortestClips
    .filter(clip => clip.included)
    .sort((a, b) => getClipDurationMs(a) - getClipDurationMs(b));
  const fittingCount = candidates.findIndex(
    (_clip, index) =>
      computeReelDurationMs(candidates.slice(0, index + 1)) > targetMs,
  );
  // Sorting changes which transition is the unused last one, so all of them may appear to fit.
  return fittingCount < 0 ? 1 : candidates.length - fittingCount;
}

/**
 * Shortens the included clips until they play within the reel's `targetDurationSec`.
 * When they cannot, they are returned at their shortest.
 */
export function fitClips(
  clips: Clip[],
  reel: Reel,
): { clips: Clip[]; excessClipCount: number } {
  if (reel.targetDurationSec === null) {
    return { clips, excessClipCount: 0 };
  }
  const targetMs = reel.targetDurationSec * 1000;
  const fullMs = computeReelDurationMs(clips);
  if (fullMs <= targetMs) {
    return { clips, excessClipCount: 0 };
  }

  const shortestClips = clips.map(clip =>
    shortenClip(clip, computeMinDurationMs(clip, reel)),
  );
  const shortestMs = computeReelDurationMs(shortestClips);
  if (shortestMs > targetMs) {
    return {
      clips: shortestClips,
      excessClipCount: countExcessClips(shortestClips, targetMs),
    };
  }

  // Each clip gets a share of surplusMs in proportion to its removable duration.
  // Rounding the running total, not each share, keeps the sum exact.
  const surplusMs = targetMs - shortestMs;
  let removableMs = 0;
  let sharedMs = 0;
  const fittedClips = clips.map(clip => {
    const minDurationMs = computeMinDurationMs(clip, reel);
    removableMs += getClipDurationMs(clip) - minDurationMs;
    const shareMs =
      roundDownToStep((surplusMs * removableMs) / (fullMs - shortestMs)) -
      sharedMs;
    sharedMs += shareMs;
    return shortenClip(clip, minDurationMs + shareMs);
  });
  return { clips: fittedClips, excessClipCount: 0 };
}
