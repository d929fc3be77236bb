import { useRef } from 'react';
import type { PressableProps } from 'react-native';
import { useServices } from '../../context/ServicesContext';

/** Larger than any screen. A finger that slid out and back in would press a second time. */
const PRESS_RETENTION_OFFSET = 4000;

type TouchDownProps = Pick<
  PressableProps,
  'onPressIn' | 'onPress' | 'onTouchCancel' | 'pressRetentionOffset'
>;

/**
 * Returns Pressable props that call `onTap` once per press, with the monotonic time of its touch-down.
 * The call comes at touch-down, or at release where the touch can still become a scroll.
 */
export function useTouchDown(
  onTap: (touchDownMs: number) => void,
  isInScrollView = false,
): TouchDownProps {
  const { clock } = useServices();
  const touchDownMsRef = useRef<number | null>(null);
  return {
    pressRetentionOffset: PRESS_RETENTION_OFFSET,
    onPressIn() {
      touchDownMsRef.current = clock.getMonotonicTimeMs();
      if (!isInScrollView) {
        onTap(touchDownMsRef.current);
      }
    },
    onPress() {
      const touchDownMs = touchDownMsRef.current;
      touchDownMsRef.current = null;
      if (touchDownMs === null) {
        // Screen readers and hardware keyboards press without a touch-down.
        onTap(clock.getMonotonicTimeMs());
      } else if (isInScrollView) {
        onTap(touchDownMs);
      }
    },
    onTouchCancel() {
      touchDownMsRef.current = null;
    },
  };
}
