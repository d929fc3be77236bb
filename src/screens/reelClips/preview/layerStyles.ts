import type { ViewStyle } from 'react-native';
import type { LayerValues } from '../../../reels/RenderPlan';
import type { Size } from './sizes';

/** Styles for three nested views, outermost first, that each fill the output and clip their content. */
type LayerStyles = Record<
  'outer' | 'mask' | 'content',
  Pick<ViewStyle, 'opacity' | 'transform'>
>;

/**
 * Builds the mask from transforms alone, so that animating it needs no layout. The outer view
 * cuts off the left and top, the mask view the right and bottom, and the content moves back.
 */
export function computeLayerStyles(
  values: LayerValues,
  { width, height }: Size,
): LayerStyles {
  'worklet';
  const { opacity, scale, maskLeft, maskTop, maskRight, maskBottom } = values;
  return {
    outer: {
      opacity,
      transform: [
        { translateX: (values.translateX + maskLeft * scale) * width },
        { translateY: (values.translateY + maskTop * scale) * height },
        { scale },
      ],
    },
    mask: {
      transform: [
        { translateX: (maskRight - maskLeft - 1) * width },
        { translateY: (maskBottom - maskTop - 1) * height },
      ],
    },
    content: {
      transform: [
        { translateX: (1 - maskRight) * width },
        { translateY: (1 - maskBottom) * height },
      ],
    },
  };
}
