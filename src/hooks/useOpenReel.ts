import { useNavigation } from '@react-navigation/native';
import { isReelEditable } from '../reels/edits';
import type { Reel } from '../reels/model';

const STEP_ROUTES = [
  { step: 2, route: 'ReelVideo' },
  { step: 3, route: 'ReelAlign' },
  { step: 4, route: 'ReelClips' },
  { step: 5, route: 'ReelExport' },
] as const;

/**
 * Returns a function that opens a reel at its step. An editable reel gets its earlier
 * steps below that one in the stack, so that Back reaches them.
 */
export function useOpenReel(): (
  reel: Pick<Reel, 'id' | 'step' | 'state'>,
) => void {
  const navigation = useNavigation();
  return reel => {
    const lastStep = Math.max(reel.step, 2);
    STEP_ROUTES.filter(({ step }) =>
      isReelEditable(reel) ? step <= lastStep : step === 5,
    ).forEach(({ route }) => navigation.navigate(route, { reelId: reel.id }));
  };
}
