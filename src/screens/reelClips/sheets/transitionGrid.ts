import { clamp } from '../../../utils/clamp';
import type { Size } from '../preview/sizes';

const COLUMN_COUNT = 3;
/** Fits three rows below the player of a 640 dp screen. */
const COMPACT_COLUMN_COUNT = 4;
const MIN_HEIGHT_FOR_THREE_COLUMNS = 500;
/** The space on each side of an option's name. */
export const NAME_PADDING = 2;

/** Returns the width of an option in a grid of `area`, with fewer columns when a word would not fit. */
export function computeOptionWidth(
  area: Size,
  widestWordWidth: number,
): number {
  const columnCount = clamp(
    Math.floor(area.width / (Math.ceil(widestWordWidth) + 2 * NAME_PADDING)),
    1,
    area.height < MIN_HEIGHT_FOR_THREE_COLUMNS
      ? COMPACT_COLUMN_COUNT
      : COLUMN_COUNT,
  );
  return Math.floor(area.width / columnCount);
}
