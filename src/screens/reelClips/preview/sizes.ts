export interface Size {
  width: number;
  height: number;
}

const WIDESCREEN_SIZE = { width: 16, height: 9 };
/** The height of the header, the clip bar, one open clip and the footer. */
const RESERVED_HEIGHT = 404;
const MAX_HEIGHT_RATIO = 0.38;
/** The player's area is never lower, so that its controls fit. */
export const MIN_PLAYER_HEIGHT = 160;

/** Returns the size of the picture on screen: as large as its shape allows, while the list keeps enough room. */
export function computeOutputSize(output: Size | null, safeArea: Size): Size {
  const { width, height } = output ?? WIDESCREEN_SIZE;
  const maxHeight = Math.max(
    MIN_PLAYER_HEIGHT,
    Math.min(
      safeArea.height - RESERVED_HEIGHT,
      safeArea.height * MAX_HEIGHT_RATIO,
    ),
  );
  const scale = Math.min(safeArea.width / width, maxHeight / height);
  return {
    width: Math.round(width * scale),
    height: Math.ceil(height * scale),
  };
}
