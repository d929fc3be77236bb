import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { HOLD_TO_END_DURATION_MS } from '../../sessions/model';
import { createStylesHook, radius, spacing } from '../../theme';

const RESET_DURATION_MS = 200;

const LABEL_KEY_BY_PHASE = {
  idle: 'marking.holdToEnd',
  holding: 'marking.keepHolding',
  complete: 'marking.releaseToEnd',
} as const;

type HoldPhase = keyof typeof LABEL_KEY_BY_PHASE;

interface HoldToEndButtonProps {
  /** Without it, the button is disabled. */
  onEnd?: () => void;
}

/** Calls `onEnd` on the release of a complete hold, so that the next screen never opens under the finger. */
export default function HoldToEndButton({
  onEnd,
}: HoldToEndButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [phase, setPhase] = useState<HoldPhase>('idle');
  const isPressed = phase !== 'idle';
  const wasHoldCompleteRef = useRef(false);
  const progress = useSharedValue(0);

  // Pressable's own long press gives up when the finger moves 10 dp, while the fill would go on.
  useEffect(() => {
    if (!isPressed) {
      return;
    }
    const timeout = setTimeout(
      () => setPhase('complete'),
      HOLD_TO_END_DURATION_MS,
    );
    progress.set(0);
    progress.set(
      withTiming(1, {
        duration: HOLD_TO_END_DURATION_MS,
        easing: Easing.linear,
        // The fill shows the time that is left, so it also runs with reduced motion.
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => {
      clearTimeout(timeout);
      progress.set(withTiming(0, { duration: RESET_DURATION_MS }));
    };
  }, [isPressed, progress]);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: progress.get() }],
  }));

  function handlePressIn(): void {
    wasHoldCompleteRef.current = false;
    setPhase('holding');
  }

  // A press also goes out when the finger slides off or the system takes the touch. Only onPress is a release.
  function handlePressOut(): void {
    wasHoldCompleteRef.current = phase === 'complete';
    setPhase('idle');
  }

  function handlePress(): void {
    if (wasHoldCompleteRef.current) {
      wasHoldCompleteRef.current = false;
      onEnd?.();
    }
  }

  const contentColor = phase === 'complete' ? 'onError' : 'onSurface';
  return (
    <Pressable
      role="button"
      aria-label={t('marking.holdToEnd')}
      accessibilityActions={[{ name: 'end', label: t('marking.end') }]}
      onAccessibilityAction={onEnd}
      disabled={onEnd === undefined}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      onPress={handlePress}
      style={[
        styles.button,
        phase === 'complete' && styles.complete,
        onEnd === undefined && styles.disabled,
      ]}
    >
      <Animated.View testID="hold-progress" style={[styles.fill, fillStyle]} />
      <Icon name="stop" size={18} color={contentColor} />
      <AppText variant="heading" color={contentColor} selectable={false}>
        {t(LABEL_KEY_BY_PHASE[phase])}
      </AppText>
    </Pressable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    button: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      overflow: 'hidden',
      borderRadius: radius.pill,
      backgroundColor: colors.surfaceVariant,
    },
    complete: { backgroundColor: colors.error },
    disabled: { opacity: 0.4 },
    fill: {
      position: 'absolute',
      inset: 0,
      transformOrigin: 'left',
      opacity: 0.35,
      backgroundColor: colors.error,
    },
  }),
);
