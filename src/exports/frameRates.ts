/** The rate is `frameCount / seconds` frames per second. */
export interface FrameRate {
  frameCount: number;
  seconds: number;
}

/** The rates of an editing timeline. */
const STANDARD_FRAME_RATES: FrameRate[] = [
  { frameCount: 24000, seconds: 1001 },
  { frameCount: 24, seconds: 1 },
  { frameCount: 25, seconds: 1 },
  { frameCount: 30000, seconds: 1001 },
  { frameCount: 30, seconds: 1 },
  { frameCount: 50, seconds: 1 },
  { frameCount: 60000, seconds: 1001 },
  { frameCount: 60, seconds: 1 },
];

/** Phones record at a variable rate, so the measured `framesPerSecond` is rarely exact. */
export function findNearestFrameRate(framesPerSecond: number): FrameRate {
  const getDistance = (rate: FrameRate) =>
    Math.abs(rate.frameCount / rate.seconds - framesPerSecond);
  return STANDARD_FRAME_RATES.reduce((nearest, rate) =>
    getDistance(rate) < getDistance(nearest) ? rate : nearest,
  );
}

/** Returns the index of the frame that is showing at `timeMs`. */
export function convertMsToFrames(timeMs: number, rate: FrameRate): number {
  return Math.floor((timeMs * rate.frameCount) / (1000 * rate.seconds));
}

/** Rounds down, so that a converted duration never exceeds its source. */
export function convertFrameCount(
  frameCount: number,
  sourceRate: FrameRate,
  targetRate: FrameRate,
): number {
  return Math.floor(
    (frameCount * sourceRate.seconds * targetRate.frameCount) /
      (sourceRate.frameCount * targetRate.seconds),
  );
}

/** Returns rational seconds, such as `1001/30000s`. */
export function formatFrameTime(frameCount: number, rate: FrameRate): string {
  return `${frameCount * rate.seconds}/${rate.frameCount}s`;
}
