import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import AppText from '../../components/AppText';
import Icon, { type IconName } from '../../components/Icon';
import type { Mark } from '../../sessions/model';
import { createStylesHook, getTintColor, radius, spacing } from '../../theme';
import type { Emitter } from '../../utils/Emitter';

const MIN_HEIGHT = 124;
const MAX_DIAMETER = 300;
const LARGE_DIAMETER = 200;
const RING_DURATION_MS = 550;
const RING_GROWTH = 0.4;

interface RoundButtonProps extends Omit<PressableProps, 'style' | 'children'> {
  icon: IconName;
  label: string;
  /** A ring expands for each mark that it emits. */
  markEmitter?: Emitter<Mark>;
}

/** Start or Mark. All the free space around the circle is part of the target, for taps without looking. */
export default function RoundButton({
  icon,
  label,
  markEmitter,
  ...pressableProps
}: RoundButtonProps): ReactElement {
  const styles = useStyles();
  const [diameter, setDiameter] = useState(0);
  const ringProgress = useSharedValue(1);
  const isLarge = diameter >= LARGE_DIAMETER;

  useEffect(
    () =>
      markEmitter?.subscribe(() => {
        ringProgress.set(0);
        ringProgress.set(
          withTiming(1, {
            duration: RING_DURATION_MS,
            easing: Easing.out(Easing.quad),
          }),
        );
      }),
    [markEmitter, ringProgress],
  );
  const ringStyle = useAnimatedStyle(() => ({
    opacity: 1 - ringProgress.get(),
    transform: [{ scale: 1 + RING_GROWTH * ringProgress.get() }],
  }));

  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressableProps}
      onLayout={({ nativeEvent: { layout } }) =>
        setDiameter(Math.min(layout.width, layout.height, MAX_DIAMETER))
      }
      style={styles.target}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.halo,
            { width: diameter, height: diameter, padding: diameter * 0.055 },
          ]}
        >
          <Animated.View style={[styles.ring, ringStyle]} />
          <View style={[styles.circle, pressed && styles.pressedCircle]}>
            <Icon name={icon} size={isLarge ? 44 : 28} color="onMark" />
            <AppText
              variant={isLarge ? 'display' : 'title'}
              color="onMark"
              maxFontSizeMultiplier={1.5}
            >
              {label}
            </AppText>
          </View>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    target: {
      flexGrow: 1,
      flexShrink: 0,
      flexBasis: '24%',
      minHeight: MIN_HEIGHT,
      marginTop: spacing.xs,
      marginBottom: 12,
      alignItems: 'center',
      justifyContent: 'center',
    },
    // Positioned absolutely, so that its size does not feed back into the target's layout.
    halo: {
      position: 'absolute',
      pointerEvents: 'none',
      borderRadius: radius.pill,
      backgroundColor: getTintColor(colors.mark),
    },
    ring: {
      position: 'absolute',
      inset: 0,
      borderRadius: radius.pill,
      borderWidth: 4,
      borderColor: colors.mark,
    },
    circle: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.mark,
    },
    pressedCircle: { transform: [{ scale: 0.95 }] },
  }),
);
