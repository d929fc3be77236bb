import { useNavigationState } from '@react-navigation/native';
import type { SubscriptionOptions } from './useSessions';

/**
 * Returns query options with which a screen skips its renders while Marking covers it.
 * The data stays current, so the screen is up to date as soon as Marking closes.
 * The stack's freezeOnBlur does not apply to the screen directly beneath the top one.
 */
export function usePauseBeneathMarking(): SubscriptionOptions {
  const isMarkingOnTop = useNavigationState(
    state => state.routes.at(-1)?.name === 'Marking',
  );
  return { notifyOnChangeProps: isMarkingOnTop ? [] : undefined };
}
