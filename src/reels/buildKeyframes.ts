import { evaluateKeyframes, NEUTRAL_VALUES } from './planQueries';
import type { TransitionId } from './model';
import type { Keyframe, LayerValues, PlanClip } from './RenderPlan';
import type { Transition } from './transitions';

/** The overlap of two clips. `frameCount` is 0 for a cut and at either end of the reel. */
export interface Join {
  transitionId: TransitionId;
  transition: Transition;
  frameCount: number;
}

/** Returns one side of a join as keyframes from `startFrame`. Every transition crossfades the audio. */
function buildJoinKeyframes(
  { transition, frameCount }: Omit<Join, 'transitionId'>,
  side: 'incoming' | 'outgoing',
  track: PlanClip['track'],
  startFrame: number,
): Keyframe[] {
  if (frameCount === 0) {
    return [];
  }
  return transition[side].map(({ progress, ...values }) => {
    const keyframe = {
      frame: startFrame + progress * frameCount,
      ...NEUTRAL_VALUES,
      ...values,
      volume: side === 'incoming' ? progress : 1 - progress,
    };
    if (track === 0) {
      for (const name of transition.upperTrackOnly) {
        keyframe[name] = NEUTRAL_VALUES[name];
      }
    }
    return keyframe;
  });
}

function buildClipKeyframes(
  track: PlanClip['track'],
  frameCount: number,
  entryJoin: Join,
  exitJoin: Join,
): Keyframe[] {
  const exitStartFrame = frameCount - exitJoin.frameCount;
  const keyframes = [
    ...buildJoinKeyframes(entryJoin, 'incoming', track, 0),
    ...buildJoinKeyframes(exitJoin, 'outgoing', track, exitStartFrame),
    // Joins that each take half the clip meet in the same neutral keyframe.
  ].filter(({ frame }, index, all) => frame !== all[index - 1]?.frame);
  return keyframes.length > 0 ? keyframes : [{ frame: 0, ...NEUTRAL_VALUES }];
}

/** Returns a `buildClipKeyframes` for one plan. Most of a reel's clips have equal keyframes, so they share one array. */
export function createKeyframeBuilder(): typeof buildClipKeyframes {
  const keyframesByKey = new Map<string, Keyframe[]>();
  return (track, frameCount, entryJoin, exitJoin) => {
    const key = `${track} ${frameCount} ${entryJoin.transitionId} ${entryJoin.frameCount} ${exitJoin.transitionId} ${exitJoin.frameCount}`;
    let keyframes = keyframesByKey.get(key);
    if (keyframes === undefined) {
      keyframes = buildClipKeyframes(track, frameCount, entryJoin, exitJoin);
      keyframesByKey.set(key, keyframes);
    }
    return keyframes;
  };
}

/**
 * Returns the layers of `transition` alone at `progress` in 0..1, for a thumbnail of it.
 * Draw `incoming` over `outgoing`, over the transition's background.
 */
export function evaluateTransition(
  transition: Transition,
  progress: number,
): Record<'outgoing' | 'incoming', LayerValues> {
  const join = { transition, frameCount: 1 };
  return {
    outgoing: evaluateKeyframes(
      buildJoinKeyframes(join, 'outgoing', 0, 0),
      progress,
    ),
    incoming: evaluateKeyframes(
      buildJoinKeyframes(join, 'incoming', 1, 0),
      progress,
    ),
  };
}
