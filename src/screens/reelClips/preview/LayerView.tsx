import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { useServices } from '../../../context/ServicesContext';
import type { LayerValues } from '../../../reels/RenderPlan';
import { createStylesHook } from '../../../theme';
import { computeLayerStyles } from './layerStyles';
import type { Size } from './sizes';

interface LayerViewProps {
  values: DerivedValue<LayerValues>;
  /** The size of the output on screen. */
  size: Size;
  canBlur: boolean;
  testID?: string;
  children: ReactNode;
}

/** Blurs, masks, transforms and blends its children as RenderPlan describes. */
export default function LayerView({
  values,
  size,
  canBlur,
  testID,
  children,
}: LayerViewProps): ReactElement {
  const { BlurLayer } = useServices();
  const styles = useStyles();
  const layerStyles = useDerivedValue(() =>
    computeLayerStyles(values.get(), size),
  );
  const outerStyle = useAnimatedStyle(() => layerStyles.get().outer);
  const maskStyle = useAnimatedStyle(() => layerStyles.get().mask);
  const contentStyle = useAnimatedStyle(() => layerStyles.get().content);
  const blurRadius = useDerivedValue(
    () => values.get().blurRadius * Math.min(size.width, size.height),
  );
  return (
    // Without offscreen compositing, Android blends the black fill and the picture separately.
    <Animated.View
      testID={testID}
      needsOffscreenAlphaCompositing
      style={[styles.clip, outerStyle]}
    >
      <Animated.View style={[styles.clip, maskStyle]}>
        <Animated.View style={[styles.clip, styles.content, contentStyle]}>
          {canBlur && BlurLayer ? (
            <BlurLayer blurRadius={blurRadius} size={size}>
              {children}
            </BlurLayer>
          ) : (
            children
          )}
        </Animated.View>
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    clip: { position: 'absolute', inset: 0, overflow: 'hidden' },
    content: { backgroundColor: colors.video },
  }),
);
