import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import type { BlurLayerProps } from '../services/BlurLayer';
import TapreelBlurView from './specs/TapreelBlurViewNativeComponent';

const AnimatedBlurView = Animated.createAnimatedComponent(TapreelBlurView);

/**
 * The BlurLayer of iOS: a UIVisualEffectView above the children. React Native resolves
 * the native view on first render, so Android can import this file.
 */
export default function VisualEffectBlurLayer({
  blurRadius,
  children,
}: BlurLayerProps): ReactNode {
  const animatedProps = useAnimatedProps(() => ({
    blurRadius: blurRadius.get(),
  }));
  return (
    <View style={StyleSheet.absoluteFill}>
      {children}
      <AnimatedBlurView
        animatedProps={animatedProps}
        pointerEvents="none"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
