/**
 * The complete description of one output file. The live preview and the iOS,
 * Android and browser encoders all evaluate it, and none depends on a transition id.
 *
 * Coordinates are normalized to 0..1 with a top-left origin. To draw a frame, fill
 * it with its background, then draw the active clip of track 0, then that of track 1:
 *
 * 1. Rotate the source frame upright, cut out `sourceCrop`, and stretch it to
 *    `contentRect` of an opaque black layer that has the output's size.
 * 2. Blur the layer by `blurRadius`, with its edges clamped.
 * 3. Make the layer transparent outside the mask.
 * 4. Scale it about its center, then translate it.
 * 5. Blend it with `opacity`, in gamma-encoded RGB.
 */
export interface RenderPlan {
  /** Output size in pixels. Both are even. */
  width: number;
  height: number;
  frameRate: number;
  frameCount: number;
  videoBitsPerSecond: number;
  /** A muted output has no audio track. Otherwise missing audio is silence. */
  isMuted: boolean;
  /** Ordered by `outputStartFrame` and alternating between tracks, from track 0. */
  clips: PlanClip[];
  /** Ordered and disjoint. Frames outside them have a black background. */
  backgrounds: PlanBackground[];
}

export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PlanClip {
  sourceUri: string;
  track: 0 | 1;
  /** Source position of the clip's first frame. Playback speed is always 1. */
  sourceStartMs: number;
  outputStartFrame: number;
  frameCount: number;
  sourceCrop: Rect;
  contentRect: Rect;
  /** At least one, in strictly ascending `frame` order. */
  keyframes: Keyframe[];
}

export interface PlanBackground {
  startFrame: number;
  frameCount: number;
  colorHex: string;
}

export interface LayerValues {
  opacity: number;
  /** Fractions of the output width and height. Positive is right and down. */
  translateX: number;
  translateY: number;
  scale: number;
  /** Edges of the visible rectangle, in the layer's own coordinates. */
  maskLeft: number;
  maskTop: number;
  maskRight: number;
  maskBottom: number;
  /** Gaussian sigma as a fraction of the output's shorter side. */
  blurRadius: number;
  /** Linear gain. */
  volume: number;
}

/** Values are interpolated linearly between keyframes, and held before the first and after the last. */
export interface Keyframe extends LayerValues {
  /** Frames since the clip's `outputStartFrame`, in 0..frameCount. May be fractional. */
  frame: number;
}
