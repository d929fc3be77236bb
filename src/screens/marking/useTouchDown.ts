import { useRef } from 'react';
import type { PressableProps } from 'react-native';

/** Larger than any screen. A finger that slid out and back in would press a second time. */
const PRESS_RETENTION_OFFSET = 4000;

/** Returns Pressable props that call `onTap` once per press: at touch-down, or on activation without a touch. */
export function useTouchDown(
  onTap: () => void,
): Pick<PressableProps, 'onPressIn' | 'onPress' | 'pressRetentionOffset'> {
  const hasTouchDownRef = useRef(false);
  return {
    pressRetentionOffset: PRESS_RETENTION_OFFSET,
    onPressIn() {
      hasTouchDownRef.current = true;
      onTap();
    },
    // Screen readers and hardware keyboards press without a touch-down.
    onPress() {
      if (!hasTouchDownRef.current) {
        onTap();
      }
      hasTouchDownRef.current = false;
    },
  };
}
