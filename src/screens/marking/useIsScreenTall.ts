import { useSafeAreaFrame } from 'react-native-safe-area-context';

const TALL_SCREEN_HEIGHT = 780;

/** On a shorter screen, the timer and the tags shrink to leave room for Mark. */
export function useIsScreenTall(): boolean {
  return useSafeAreaFrame().height >= TALL_SCREEN_HEIGHT;
}
