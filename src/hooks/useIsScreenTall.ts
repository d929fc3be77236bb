import { useSafeAreaFrame } from 'react-native-safe-area-context';

const TALL_SCREEN_HEIGHT = 780;

/** On a shorter screen, secondary content shrinks to leave room for the main controls. */
export function useIsScreenTall(): boolean {
  return useSafeAreaFrame().height >= TALL_SCREEN_HEIGHT;
}
