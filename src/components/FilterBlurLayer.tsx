import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { BlurLayerProps } from '../services/BlurLayer';

/** The filter fades to transparent at the view's edges. This many sigmas inside them it is 98% opaque. */
const OVERSCAN_SIGMAS = 2;

/** A BlurLayer on the `filter` style. It grows with the blur, so that its parent clips the faded edges. */
export default function FilterBlurLayer({
  blurRadius,
  size: { width, height },
  children,
}: BlurLayerProps): ReactElement {
  const blurStyle = useAnimatedStyle(() => {
    const overscan = OVERSCAN_SIGMAS * blurRadius.get();
    return {
      filter: `blur(${blurRadius.get().toFixed(1)}px)`,
      transform: [
        { scaleX: width / (width - 2 * overscan) },
        { scaleY: height / (height - 2 * overscan) },
      ],
    };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, blurStyle]}>
      {children}
    </Animated.View>
  );
}
