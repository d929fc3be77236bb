import { MIN_CLIP_DURATION_MS, type Clip } from '../../../reels/model';
import { clamp } from '../../../utils/clamp';

export type TimeRange = Pick<Clip, 'inMs' | 'outMs'>;
export type TrimEdge = keyof TimeRange;

const TRIM_PRECISION_MS = 100;
const MIN_MARGIN_MS = 4000;
/** A handle closer than this to an end of the filmstrip has no room to extend the clip. */
const MIN_ROOM_MS = 1000;

/** Moves one edge by `deltaMs`, rounded to a tenth of a second, within `bounds` and the minimum duration. */
export function moveEdge(
  range: TimeRange,
  edge: TrimEdge,
  deltaMs: number,
  bounds: TimeRange,
): TimeRange {
  const positionMs =
    range[edge] + Math.round(deltaMs / TRIM_PRECISION_MS) * TRIM_PRECISION_MS;
  const { inMs, outMs } = range;
  const minDurationMs = Math.min(MIN_CLIP_DURATION_MS, outMs - inMs);
  return edge === 'inMs'
    ? { inMs: clamp(positionMs, bounds.inMs, outMs - minDurationMs), outMs }
    : { inMs, outMs: clamp(positionMs, inMs + minDurationMs, bounds.outMs) };
}

function addMargin(
  range: TimeRange,
  marginMs: number,
  videoDurationMs: number,
): TimeRange {
  return {
    inMs: Math.max(0, range.inMs - marginMs),
    outMs: Math.min(videoDurationMs, range.outMs + marginMs),
  };
}

/**
 * Returns the part of the video that the filmstrip shows. It stays `currentRange` while both
 * handles have room in it, so that the filmstrip does not jump after each trim.
 */
export function getFilmstripRange(
  clip: TimeRange,
  videoDurationMs: number,
  currentRange?: TimeRange,
): TimeRange {
  const required = addMargin(clip, MIN_ROOM_MS, videoDurationMs);
  if (
    currentRange &&
    currentRange.inMs <= required.inMs &&
    currentRange.outMs >= required.outMs
  ) {
    return currentRange;
  }
  return addMargin(
    clip,
    Math.max(MIN_MARGIN_MS, (clip.outMs - clip.inMs) / 2),
    videoDurationMs,
  );
}
