import type { ColorName } from '../theme';
import type { WatchStatus } from '../watch/WatchLink';

export const watchStatusColors: Record<WatchStatus, ColorName> = {
  connected: 'success',
  unreachable: 'onSurfaceVariant',
  appNotInstalled: 'warning',
  notPaired: 'onSurfaceVariant',
  unsupported: 'onSurfaceVariant',
};
