import type { Clip } from '../../../reels/model';
import {
  findClipIndex,
  getSourcePositionMs,
  NEUTRAL_VALUES,
} from '../../../reels/planQueries';
import type { PlanClip, RenderPlan } from '../../../reels/RenderPlan';
import { clamp } from '../../../utils/clamp';
import { getEndFrame, getOutputFrame } from './schedule';

/** A plan, and the included clip behind each of the plan's clips. */
export interface Timeline {
  plan: RenderPlan;
  clips: Clip[];
}

/** A position in the video of the clip that holds a mark. Unlike an output frame, it outlasts edits. */
export interface ClipPosition {
  markId: string;
  positionMs: number;
}

/** One source frame, shown in place of the plan while the user trims or crops. */
export type Still = ClipPosition &
  Pick<PlanClip, 'sourceUri' | 'sourceCrop' | 'contentRect'>;

/** Returns the index of the clip that holds `markId`, or -1. */
export function findMarkClipIndex(
  clips: Clip[],
  markId: string | null,
): number {
  return clips.findIndex(clip =>
    clip.marks.some(mark => mark.markId === markId),
  );
}

export function getClipPosition(
  { plan, clips }: Timeline,
  frame: number,
): ClipPosition | null {
  const clipIndex = findClipIndex(plan, frame);
  const clip = clips[clipIndex];
  const planClip = plan.clips[clipIndex];
  return clip && planClip
    ? {
        markId: clip.markId,
        positionMs: getSourcePositionMs(planClip, frame, plan.frameRate),
      }
    : null;
}

/** Returns the frame nearest to `frame` at which the clip at `clipIndex` is outside its transitions. */
export function clampToClip(
  plan: RenderPlan,
  clipIndex: number,
  frame: number,
): number {
  const previousClip = plan.clips[clipIndex - 1];
  const endFrame =
    plan.clips[clipIndex + 1]?.outputStartFrame ?? plan.frameCount;
  const startFrame = previousClip ? getEndFrame(previousClip) : 0;
  return clamp(frame, startFrame, Math.max(startFrame, endFrame - 1));
}

/** Returns the frame outside any transition that is nearest to `position`, or null when its clip is excluded. */
export function findFrame(
  { plan, clips }: Timeline,
  { markId, positionMs }: ClipPosition,
): number | null {
  const clipIndex = findMarkClipIndex(clips, markId);
  const planClip = plan.clips[clipIndex];
  if (planClip === undefined) {
    return null;
  }
  const frame = getOutputFrame(planClip, positionMs, plan.frameRate);
  return clampToClip(plan, clipIndex, frame);
}

/** Keeps the playhead on the same footage through an edit. From an excluded clip it moves to the next one. */
export function remapFrame(
  from: Timeline,
  to: Timeline,
  frame: number,
): number {
  const position = getClipPosition(from, frame);
  const clipIndex = Math.min(
    findClipIndex(from.plan, frame),
    to.clips.length - 1,
  );
  return (
    (position && findFrame(to, position)) ?? clampToClip(to.plan, clipIndex, 0)
  );
}

/** Returns a plan that shows `still` at `frame`, on the track that is already visible there. */
export function buildStillPlan(
  plan: RenderPlan,
  frame: number,
  { sourceUri, positionMs, sourceCrop, contentRect }: Still,
): RenderPlan {
  const clip: PlanClip = {
    sourceUri,
    track: plan.clips[findClipIndex(plan, frame)]?.track ?? 0,
    sourceStartMs: positionMs,
    outputStartFrame: frame,
    frameCount: 1,
    sourceCrop,
    contentRect,
    keyframes: [{ frame: 0, ...NEUTRAL_VALUES }],
  };
  return { ...plan, clips: [clip], backgrounds: [] };
}
