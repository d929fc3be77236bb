import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createStylesHook, MIN_TARGET_SIZE, radius } from '../theme';

interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export default function Toggle({
  label,
  isOn,
  isDisabled = false,
  onChange,
}: ToggleProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.track,
            isOn && styles.trackOn,
            pressed && styles.pressed,
            isDisabled && styles.disabled,
          ]}
        >
          <Animated.View
            style={[
              styles.thumb,
              isOn && styles.thumbOn,
              {
                transitionProperty: 'transform',
                transitionDuration: isMotionReduced ? 0 : 120,
              },
            ]}
          />
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    target: {
      width: 52,
      height: MIN_TARGET_SIZE,
      justifyContent: 'center',
      alignItems: 'center',
    },
    track: {
      width: 48,
      padding: 4,
      borderRadius: radius.pill,
      backgroundColor: colors.outline,
    },
    trackOn: { backgroundColor: colors.primary },
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.4 },
    thumb: {
      width: 20,
      height: 20,
      borderRadius: radius.pill,
      backgroundColor: colors.surface,
      transform: [{ translateX: 0 }],
    },
    thumbOn: { transform: [{ translateX: 20 }] },
  }),
);
