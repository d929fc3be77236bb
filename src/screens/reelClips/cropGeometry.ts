import type { CropPosition } from '../../reels/model';
import type { Rect } from '../../reels/RenderPlan';
import { clamp } from '../../utils/clamp';
import type { Size } from './preview/sizes';

export type CropAxis = keyof CropPosition;

/** Returns the axis along which the crop can move, or null when it shows the whole frame. */
export function getCropAxis(sourceCrop: Rect): CropAxis | null {
  if (sourceCrop.width < 1) {
    return 'x';
  }
  return sourceCrop.height < 1 ? 'y' : null;
}

export function moveCrop(
  position: CropPosition,
  axis: CropAxis,
  distance: number,
): CropPosition {
  return { ...position, [axis]: clamp(position[axis] + distance, 0, 1) };
}

/** Returns the crop position at which the picture has followed the finger by `translation`. */
export function dragCrop(
  position: CropPosition,
  sourceCrop: Rect,
  outputSize: Size,
  translation: Record<CropAxis, number>,
): CropPosition {
  const axis = getCropAxis(sourceCrop);
  if (axis === null) {
    return position;
  }
  const side = axis === 'x' ? 'width' : 'height';
  const hiddenLength = outputSize[side] / sourceCrop[side] - outputSize[side];
  return moveCrop(position, axis, -translation[axis] / hiddenLength);
}
