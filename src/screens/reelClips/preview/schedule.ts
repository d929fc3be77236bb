import {
  evaluateKeyframes,
  findClipIndex,
  getSourcePositionMs,
} from '../../../reels/planQueries';
import type { PlanClip, RenderPlan } from '../../../reels/RenderPlan';

/** What one track's player has to do at an output frame. */
export interface Cue {
  clip: PlanClip;
  /** False while the clip waits, pre-seeked, for its first frame. */
  isActive: boolean;
  positionMs: number;
  volume: number;
}

/** Keeps a held clock on the last frame before a clip, so that the clip is not drawn yet. */
const HOLD_MARGIN_FRAMES = 0.01;

export function getEndFrame(clip: PlanClip): number {
  return clip.outputStartFrame + clip.frameCount;
}

/** The inverse of `getSourcePositionMs`. */
export function getOutputFrame(
  clip: PlanClip,
  positionMs: number,
  frameRate: number,
): number {
  return (
    clip.outputStartFrame +
    ((positionMs - clip.sourceStartMs) * frameRate) / 1000
  );
}

/** Returns at most one cue per track, in playing order: the track's active clip, or else its next one. */
export function listCues(plan: RenderPlan, frame: number): Cue[] {
  const latestIndex = findClipIndex(plan, frame);
  return plan.clips
    .slice(Math.max(0, latestIndex - 1), latestIndex + 2)
    .filter(clip => frame < getEndFrame(clip))
    .slice(0, 2)
    .map(clip => ({
      clip,
      isActive: frame >= clip.outputStartFrame,
      positionMs: getSourcePositionMs(
        clip,
        Math.max(frame, clip.outputStartFrame),
        plan.frameRate,
      ),
      volume: evaluateKeyframes(clip.keyframes, frame - clip.outputStartFrame)
        .volume,
    }));
}

/** Returns the frame up to which the clock may run without reaching a clip whose player is not ready. */
export function findClockLimit(
  plan: RenderPlan,
  frame: number,
  isNextClipReady: boolean,
): number {
  const unreadyIndex = findClipIndex(plan, frame) + (isNextClipReady ? 2 : 1);
  const unreadyClip = plan.clips[unreadyIndex];
  if (unreadyClip === undefined) {
    return plan.frameCount - 1;
  }
  // The unready clip gets its player only when the track's previous clip has ended.
  const previousClip = plan.clips[unreadyIndex - 2];
  return Math.max(
    unreadyClip.outputStartFrame - HOLD_MARGIN_FRAMES,
    previousClip ? getEndFrame(previousClip) : 0,
  );
}

/** Returns the next frame at which a player starts or stops. */
export function findNextCueFrame(cues: Cue[]): number {
  return Math.min(
    ...cues.map(({ clip, isActive }) =>
      isActive ? getEndFrame(clip) : clip.outputStartFrame,
    ),
  );
}

/** Returns the part of `plan` that draws `cues`. It stays small however long the reel is. */
export function slicePlan(plan: RenderPlan, cues: Cue[]): RenderPlan {
  const clips = cues.map(cue => cue.clip);
  const backgrounds = plan.backgrounds.filter(({ startFrame }) =>
    clips.some(clip => clip.outputStartFrame === startFrame),
  );
  return { ...plan, clips, backgrounds };
}

/** Progress events arrive later than they are measured, so a smaller difference is not drift. */
const DRIFT_TOLERANCE_MS = 80;
/** A player that is further than this outside its clip has missed a seek. */
const CLIP_RANGE_TOLERANCE_MS = 1000;

type DriftCorrection =
  | { type: 'none' }
  | { type: 'moveClock'; frame: number }
  | { type: 'seekPlayer' };

/** Decides what to do when the player of `cue` reports `positionMs`. The clock follows the player, since a seek would interrupt playback. */
export function getDriftCorrection(
  { clip, positionMs: expectedPositionMs }: Cue,
  positionMs: number,
  frameRate: number,
): DriftCorrection {
  if (Math.abs(positionMs - expectedPositionMs) <= DRIFT_TOLERANCE_MS) {
    return { type: 'none' };
  }
  const endMs = getSourcePositionMs(clip, getEndFrame(clip), frameRate);
  const isInClip =
    positionMs >= clip.sourceStartMs - CLIP_RANGE_TOLERANCE_MS &&
    positionMs <= endMs + CLIP_RANGE_TOLERANCE_MS;
  return isInClip
    ? { type: 'moveClock', frame: getOutputFrame(clip, positionMs, frameRate) }
    : { type: 'seekPlayer' };
}
