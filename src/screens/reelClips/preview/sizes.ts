export interface Size {
  width: number;
  height: number;
}

const WIDESCREEN_SIZE = { width: 16, height: 9 };
/** The height of the header, the clip bar, one open clip and the footer. */
const RESERVED_HEIGHT = 420;
const MIN_STAGE_HEIGHT = 160;
const MAX_STAGE_HEIGHT_RATIO = 0.38;

/** Returns the largest size of `output`'s shape inside `bounds`. */
export function fitSize(output: Size, bounds: Size): Size {
  const scale = Math.min(
    bounds.width / output.width,
    bounds.height / output.height,
  );
  return {
    width: Math.round(output.width * scale),
    height: Math.round(output.height * scale),
  };
}

/** Returns the size of the player's area: as tall as the output needs, while the list keeps enough room. */
export function computeStageSize(output: Size | null, safeArea: Size): Size {
  const maxHeight = Math.max(
    MIN_STAGE_HEIGHT,
    Math.min(
      safeArea.height - RESERVED_HEIGHT,
      safeArea.height * MAX_STAGE_HEIGHT_RATIO,
    ),
  );
  const bounds = { width: safeArea.width, height: maxHeight };
  const height = Math.max(
    fitSize(output ?? WIDESCREEN_SIZE, bounds).height,
    MIN_STAGE_HEIGHT,
  );
  return { width: safeArea.width, height };
}
