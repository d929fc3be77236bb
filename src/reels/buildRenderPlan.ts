import type { VideoRef } from '../videos/model';
import { createKeyframeBuilder, type Join } from './buildKeyframes';
import {
  computeOverlapMs,
  getClipDurationMs,
  getClipVideo,
  listClipVideos,
} from './clipQueries';
import type { Clip, OutputSettings } from './model';
import { computeFraming, computeOutputFormat } from './outputFormat';
import type { PlanBackground, PlanClip, RenderPlan } from './RenderPlan';
import {
  DEFAULT_BACKGROUND_COLOR_HEX,
  TRANSITIONS,
  type TransitionTable,
} from './transitions';

interface RenderPlanInput {
  /** In playing order. At least one must be included, and the others are skipped. */
  clips: Clip[];
  videos: VideoRef[];
  outputSettings: OutputSettings;
  getSourceUri: (assetUri: string) => string;
  transitions?: TransitionTable;
}

/** Rounds down, so that a clip never reads past its out point. */
function countFrames(durationMs: number, frameRate: number): number {
  return Math.floor((durationMs * frameRate) / 1000);
}

/** The plan's clip at an index is the included clip at that index. */
export function buildRenderPlan({
  clips,
  videos,
  outputSettings,
  getSourceUri,
  transitions = TRANSITIONS,
}: RenderPlanInput): RenderPlan {
  const includedClips = clips.filter(clip => clip.included);
  const format = computeOutputFormat(
    listClipVideos(includedClips, videos),
    outputSettings.outputShape,
  );
  const backgrounds: PlanBackground[] = [];
  const buildClipKeyframes = createKeyframeBuilder();
  let entryJoin: Join = {
    transitionId: 'cut',
    transition: transitions.cut,
    frameCount: 0,
  };
  let nextStartFrame = 0;

  const planClips = includedClips.map((clip, index): PlanClip => {
    const video = getClipVideo(clip, videos);
    const track = index % 2 === 0 ? 0 : 1;
    const outputStartFrame = nextStartFrame;
    const frameCount = Math.max(
      1,
      countFrames(getClipDurationMs(clip), format.frameRate),
    );
    const transition = transitions[clip.transitionId];
    const exitJoin = {
      transitionId: clip.transitionId,
      transition,
      frameCount: countFrames(
        computeOverlapMs(transition, clip, includedClips[index + 1]),
        format.frameRate,
      ),
    };
    const keyframes = buildClipKeyframes(
      track,
      frameCount,
      entryJoin,
      exitJoin,
    );

    entryJoin = exitJoin;
    nextStartFrame += frameCount - exitJoin.frameCount;
    if (
      exitJoin.frameCount > 0 &&
      transition.backgroundColorHex !== DEFAULT_BACKGROUND_COLOR_HEX
    ) {
      backgrounds.push({
        startFrame: nextStartFrame,
        frameCount: exitJoin.frameCount,
        colorHex: transition.backgroundColorHex,
      });
    }

    const { sourceCrop, contentRect } = computeFraming(
      video,
      format,
      outputSettings.scaleMode,
      clip.cropPosition,
    );
    return {
      sourceUri: getSourceUri(video.assetUri),
      track,
      sourceStartMs: clip.inMs,
      outputStartFrame,
      frameCount,
      sourceCrop,
      contentRect,
      keyframes,
    };
  });

  return {
    ...format,
    frameCount: nextStartFrame,
    isMuted: outputSettings.isMuted,
    clips: planClips,
    backgrounds,
  };
}
