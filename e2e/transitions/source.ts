/**
 * The test video shows each color for COLOR_DURATION_SEC. A black vertical stripe from
 * x = 0.4 to 0.6 makes movement, scaling and blur visible.
 */
export const SOURCE_WIDTH = 320;
export const SOURCE_HEIGHT = 180;
export const COLOR_DURATION_SEC = 3;
export const SOURCE_COLORS = [
  [220, 30, 30],
  [30, 220, 30],
  [30, 30, 220],
] as const;
