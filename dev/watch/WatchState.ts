import { formatOffset } from '../../src/utils/formatOffset';
import type { WatchTag } from '../../src/watch/protocol';

export interface WatchSession {
  id: string;
  startTimeMs: number;
  markCount: number;
}

/** Everything that the watch's views show. */
export interface WatchState {
  /** Null while idle. */
  session: WatchSession | null;
  tags: WatchTag[];
  /** Marks that the phone has not acknowledged, including those of ended sessions. */
  pendingMarkCount: number;
  /** True while a change exists only in memory. */
  hasStorageError: boolean;
}

export type WatchHaptic =
  'start' | 'mark' | 'end' | 'limitReached' | 'storageError';

export type MarkResult =
  'recorded' | 'debounced' | 'limitReached' | 'noSession';

/** Shows 00:00 when the wall clock was set to before the start. */
export function formatElapsedTime(
  session: WatchSession,
  timeMs: number,
): string {
  return formatOffset(Math.max(0, timeMs - session.startTimeMs));
}
