import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { BlurLayerProps } from '../services/BlurLayer';

/** A BlurLayer on the `filter` style. Android 11 and older ignore that style. */
export default function FilterBlurLayer({
  blurRadius,
  children,
}: BlurLayerProps): ReactElement {
  const blurStyle = useAnimatedStyle(() => ({
    filter: `blur(${blurRadius.get().toFixed(1)}px)`,
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, blurStyle]}>
      {children}
    </Animated.View>
  );
}
