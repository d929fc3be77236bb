import { clamp } from '../../utils/clamp';

/** The depth of the zone at each end of the viewport in which a dragged row scrolls the list. */
const EDGE_ZONE_HEIGHT = 64;
const MAX_SCROLL_SPEED_DP_PER_MS = 0.6;

/** A drag in progress. Positions are relative to the top of the first row. */
export interface RowDrag {
  id: string;
  startTop: number;
  /** How far the finger has moved on the screen. */
  translationY: number;
  /** How far the list has scrolled since the drag began. */
  scrollDistance: number;
}

/** Returns the position of the dragged row, limited to the list. */
export function getDraggedTop(
  { startTop, translationY, scrollDistance }: RowDrag,
  rowPitch: number,
  rowCount: number,
): number {
  'worklet';
  return clamp(
    startTop + translationY + scrollDistance,
    0,
    (rowCount - 1) * rowPitch,
  );
}

/**
 * Returns the scroll speed in dp per ms, negative for upward, from the gaps between the dragged
 * row and the viewport's ends. A row scrolls the list only toward the end that it was dragged to.
 */
export function computeScrollSpeed(
  translationY: number,
  topGap: number,
  bottomGap: number,
): number {
  'worklet';
  const gap = translationY < 0 ? topGap : bottomGap;
  const depthFraction = clamp(1 - gap / EDGE_ZONE_HEIGHT, 0, 1);
  return Math.sign(translationY) * depthFraction * MAX_SCROLL_SPEED_DP_PER_MS;
}
