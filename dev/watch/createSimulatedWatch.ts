import type { Clock } from '../../src/utils/Clock';
import { Emitter } from '../../src/utils/Emitter';
import type { IdGenerator } from '../../src/utils/IdGenerator';
import type { Unsubscribe } from '../../src/utils/Unsubscribe';
import { createStorageJournal, MemoryJournal } from './Journal';
import { SimulatedWatchLink } from './SimulatedWatchLink';
import { WatchController } from './WatchController';
import type { WatchHost } from './WatchHost';
import type { WatchHaptic, WatchState } from './WatchState';

export interface SimulatedWatch {
  /** The phone's end, for `Services`. It also sets the status and scripts faults. */
  link: SimulatedWatchLink;
  /** The watch's end: `startSession`, `recordMark`, `endSession`. */
  controller: WatchController;
  /** Returns the same object until the state changes. */
  getState: () => WatchState;
  onStateChange: (listener: () => void) => Unsubscribe;
  onHaptic: (listener: (haptic: WatchHaptic) => void) => Unsubscribe;
  /** Cancels the resend timer, which runs for as long as a message is pending. */
  dispose: () => void;
}

interface SimulatedWatchOptions {
  clock: Clock;
  idGenerator: IdGenerator;
  /** Keeps the watch's state across a reload. Without it, the state is in memory. */
  storage?: Storage;
}

export function createSimulatedWatch({
  clock,
  idGenerator,
  storage,
}: SimulatedWatchOptions): SimulatedWatch {
  const link = new SimulatedWatchLink();
  const stateEmitter = new Emitter<void>();
  const hapticEmitter = new Emitter<WatchHaptic>();
  let resendTimer: ReturnType<typeof setTimeout> | undefined;

  const host: WatchHost = {
    sendTransfer: messages => link.sendTransferToPhone(messages),
    playHaptic: haptic => hapticEmitter.emit(haptic),
    renderState: nextState => {
      state = nextState;
      stateEmitter.emit();
    },
    setResendTimer: delayMs => {
      clearTimeout(resendTimer);
      if (delayMs !== null) {
        resendTimer = setTimeout(
          () => controller.handleResendTimeout(),
          delayMs,
        );
      }
    },
  };
  const journal = storage ? createStorageJournal(storage) : new MemoryJournal();
  const controller = new WatchController(journal, host, clock, idGenerator);
  let state = controller.getState();

  link.onTransferToWatch(messages => controller.receiveTransfer(messages));
  link.onStatusChange(status => {
    if (status === 'connected') {
      controller.resendPendingMessages();
    }
  });
  controller.resendPendingMessages();

  return {
    link,
    controller,
    getState: () => state,
    onStateChange: stateEmitter.subscribe,
    onHaptic: hapticEmitter.subscribe,
    dispose: () => host.setResendTimer(null),
  };
}
