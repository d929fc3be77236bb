import { findPartitionIndex } from './findPartitionIndex';
import type { Keyframe, LayerValues, PlanClip, RenderPlan } from './RenderPlan';
import { DEFAULT_BACKGROUND_COLOR_HEX } from './transitions';

// Every function here is a worklet, so the live preview can call it on the UI thread.
// A `frame` may be fractional.

/** The values of a layer outside any transition. */
export const NEUTRAL_VALUES: LayerValues = {
  opacity: 1,
  translateX: 0,
  translateY: 0,
  scale: 1,
  maskLeft: 0,
  maskTop: 0,
  maskRight: 1,
  maskBottom: 1,
  blurRadius: 0,
  volume: 1,
};

export interface Layer {
  /** Index into the plan's `clips`. */
  clipIndex: number;
  clip: PlanClip;
  values: LayerValues;
}

/** `frame` counts from the clip's `outputStartFrame`. */
export function evaluateKeyframes(
  keyframes: Keyframe[],
  frame: number,
): LayerValues {
  'worklet';
  const nextIndex = keyframes.findIndex(keyframe => keyframe.frame > frame);
  const from =
    keyframes[
      nextIndex < 0 ? keyframes.length - 1 : Math.max(nextIndex - 1, 0)
    ];
  if (from === undefined) {
    throw new RangeError('keyframes must not be empty');
  }
  const to = keyframes[nextIndex] ?? from;
  const ratio =
    to === from ? 0 : (frame - from.frame) / (to.frame - from.frame);
  const values = { ...NEUTRAL_VALUES };
  for (const name of Object.keys(values) as (keyof LayerValues)[]) {
    values[name] = from[name] + (to[name] - from[name]) * ratio;
  }
  return values;
}

/** Returns the index of the last clip that starts at or before the output `frame`. In a join that is the incoming clip. */
export function findClipIndex(plan: RenderPlan, frame: number): number {
  'worklet';
  const startedCount = findPartitionIndex(
    plan.clips,
    clip => clip.outputStartFrame <= frame,
  );
  return Math.max(0, startedCount - 1);
}

/** Returns the clips that are active at the output `frame`, in draw order. */
export function evaluateLayers(plan: RenderPlan, frame: number): Layer[] {
  'worklet';
  const latestIndex = findClipIndex(plan, frame);
  const layers: Layer[] = [];
  for (const clipIndex of [latestIndex - 1, latestIndex]) {
    const clip = plan.clips[clipIndex];
    if (clip !== undefined && frame < clip.outputStartFrame + clip.frameCount) {
      const clipFrame = frame - clip.outputStartFrame;
      const values = evaluateKeyframes(clip.keyframes, clipFrame);
      layers.push({ clipIndex, clip, values });
    }
  }
  return layers.sort((first, second) => first.clip.track - second.clip.track);
}

export function getBackgroundColorHex(plan: RenderPlan, frame: number): string {
  'worklet';
  const background = plan.backgrounds.find(
    ({ startFrame, frameCount }) =>
      frame >= startFrame && frame < startFrame + frameCount,
  );
  return background?.colorHex ?? DEFAULT_BACKGROUND_COLOR_HEX;
}

export function convertFramesToMs(
  frameCount: number,
  frameRate: number,
): number {
  'worklet';
  return (frameCount * 1000) / frameRate;
}

/** Each clip is rounded down to whole frames, so a long reel is shorter than the sum of its clips. */
export function getPlanDurationMs(plan: RenderPlan): number {
  return Math.floor(convertFramesToMs(plan.frameCount, plan.frameRate));
}

/** Returns the position in its source that `clip` shows at the output `frame`. */
export function getSourcePositionMs(
  clip: PlanClip,
  frame: number,
  frameRate: number,
): number {
  'worklet';
  return (
    clip.sourceStartMs +
    convertFramesToMs(frame - clip.outputStartFrame, frameRate)
  );
}
