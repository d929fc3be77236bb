import type { WatchMessage } from '../../src/watch/protocol';
import type { WatchHaptic, WatchState } from './WatchState';

/** The platform's side of a WatchController. */
export interface WatchHost {
  /** Sends without a delivery guarantee. */
  sendTransfer(messages: WatchMessage[]): void;
  /** Called only while the phone's haptics setting is on. */
  playHaptic(haptic: WatchHaptic): void;
  /** Replaces the one timer that calls `handleResendTimeout`. Null cancels it. */
  setResendTimer(delayMs: number | null): void;
  renderState(state: WatchState): void;
}
