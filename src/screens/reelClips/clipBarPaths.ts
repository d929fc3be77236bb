import type { RenderPlan } from '../../reels/RenderPlan';

export const BAR_HEIGHT = 8;
const GAP = 2;
/** Narrower segments would not show their color. */
const MIN_SEGMENT_WIDTH = 3;

function buildSegmentPath(startX: number, endX: number): string {
  const width = endX - startX - (endX - startX > 3 * GAP ? GAP : 0);
  const radius = width >= BAR_HEIGHT ? BAR_HEIGHT / 2 : 0;
  const side = radius > 0 ? `a${radius} ${radius} 0 0 1 0 ` : 'v';
  const length = width - 2 * radius;
  return `M${startX + radius} 0h${length}${side}${BAR_HEIGHT}h${-length}${side}${-BAR_HEIGHT}z`;
}

/**
 * Returns one SVG path per color, with a segment per clip. In a long reel a segment
 * spans several clips, so the cost of drawing depends on `width` alone.
 */
export function buildClipBarPaths(
  plan: RenderPlan,
  width: number,
  getColorHex: (clipIndex: number) => string,
): Map<string, string> {
  const pathsByColor = new Map<string, string>();
  let startX = 0;
  plan.clips.forEach((_clip, clipIndex) => {
    const endFrame =
      plan.clips[clipIndex + 1]?.outputStartFrame ?? plan.frameCount;
    const endX = Math.round((endFrame / plan.frameCount) * width);
    if (endX - startX >= MIN_SEGMENT_WIDTH) {
      const colorHex = getColorHex(clipIndex);
      pathsByColor.set(
        colorHex,
        (pathsByColor.get(colorHex) ?? '') + buildSegmentPath(startX, endX),
      );
      startX = endX;
    }
  });
  return pathsByColor;
}
