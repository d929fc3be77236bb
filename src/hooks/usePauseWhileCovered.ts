import { useIsFocused } from '@react-navigation/native';
import type { UseQueryOptions } from '@tanstack/react-query';

export type SubscriptionOptions = Pick<UseQueryOptions, 'notifyOnChangeProps'>;

/**
 * Returns query options with which a screen skips its renders while another covers it.
 * The data stays current, so the screen is up to date as soon as it has the focus again.
 * The stack's freezeOnBlur does not apply to the screen directly beneath the top one.
 */
export function usePauseWhileCovered(): SubscriptionOptions {
  return { notifyOnChangeProps: useIsFocused() ? undefined : [] };
}
