import type { VideoRef } from '../videos/model';
import type { CropPosition, OutputShape, ScaleMode } from './model';
import type { PlanClip, Rect, RenderPlan } from './RenderPlan';

type OutputFormat = Pick<
  RenderPlan,
  'width' | 'height' | 'frameRate' | 'videoBitsPerSecond'
>;
type Size = Pick<OutputFormat, 'width' | 'height'>;

export const AUDIO_BITS_PER_SECOND = 128_000;

const MAX_SHORT_SIDE_PX = 1080;
const MAX_LONG_SIDE_PX = 1920;
/** Cameras that are set to 60 fps record at 59.94, or at a slightly variable rate. */
const MIN_SOURCE_RATE_FOR_60_FPS = 58;
/** About 8 Mbit/s for 1080p at 30 fps. */
const BITS_PER_PIXEL = 0.13;
const MIN_VIDEO_BITS_PER_SECOND = 1_000_000;
/** Rounding to even pixel sizes changes an aspect ratio by less than this. */
const ASPECT_RATIO_TOLERANCE = 0.01;

const ASPECT_RATIOS = { '9:16': 9 / 16, '1:1': 1, '16:9': 16 / 9 };
const FULL_RECT: Rect = { x: 0, y: 0, width: 1, height: 1 };

function roundToEven(value: number): number {
  return Math.max(2, Math.round(value / 2) * 2);
}

/** `videos` are the sources of one output file, the first clip's video first. */
export function computeOutputFormat(
  videos: VideoRef[],
  outputShape: OutputShape,
): OutputFormat {
  const [firstVideo] = videos;
  if (firstVideo === undefined) {
    throw new RangeError('An output needs at least one included clip');
  }
  const aspectRatio =
    outputShape === 'original'
      ? firstVideo.width / firstVideo.height
      : ASPECT_RATIOS[outputShape];
  const longToShortRatio = Math.max(aspectRatio, 1 / aspectRatio);
  const shortSidePx = Math.min(
    Math.max(...videos.map(video => Math.min(video.width, video.height))),
    MAX_SHORT_SIDE_PX,
    MAX_LONG_SIDE_PX / longToShortRatio,
  );
  const width = roundToEven(shortSidePx * Math.max(aspectRatio, 1));
  const height = roundToEven(shortSidePx / Math.min(aspectRatio, 1));
  const frameRate = videos.every(
    video => video.frameRate >= MIN_SOURCE_RATE_FOR_60_FPS,
  )
    ? 60
    : 30;
  const videoBitsPerSecond = Math.max(
    MIN_VIDEO_BITS_PER_SECOND,
    Math.round(width * height * frameRate * BITS_PER_PIXEL),
  );
  return { width, height, frameRate, videoBitsPerSecond };
}

/** Returns the largest rectangle inside the unit square whose width is `aspectRatio` times its height. */
function inscribeRect(aspectRatio: number, position: CropPosition): Rect {
  const width = Math.min(1, aspectRatio);
  const height = Math.min(1, 1 / aspectRatio);
  return {
    x: (1 - width) * position.x,
    y: (1 - height) * position.y,
    width,
    height,
  };
}

export const CENTER_POSITION: CropPosition = { x: 0.5, y: 0.5 };

/** `fill` crops the source to the output's shape, and `fit` letterboxes all of it. */
export function computeFraming(
  source: Size,
  output: Size,
  scaleMode: ScaleMode,
  cropPosition: CropPosition,
): Pick<PlanClip, 'sourceCrop' | 'contentRect'> {
  const relativeAspectRatio =
    source.width / source.height / (output.width / output.height);
  if (Math.abs(relativeAspectRatio - 1) < ASPECT_RATIO_TOLERANCE) {
    return { sourceCrop: FULL_RECT, contentRect: FULL_RECT };
  }
  return scaleMode === 'fill'
    ? {
        sourceCrop: inscribeRect(1 / relativeAspectRatio, cropPosition),
        contentRect: FULL_RECT,
      }
    : {
        sourceCrop: FULL_RECT,
        contentRect: inscribeRect(relativeAspectRatio, CENTER_POSITION),
      };
}

export function estimateSizeBytes(plan: RenderPlan): number {
  const bitsPerSecond =
    plan.videoBitsPerSecond + (plan.isMuted ? 0 : AUDIO_BITS_PER_SECOND);
  return Math.ceil(((plan.frameCount / plan.frameRate) * bitsPerSecond) / 8);
}
