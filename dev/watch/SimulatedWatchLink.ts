import { Emitter } from '../../src/utils/Emitter';
import type { PhoneMessage } from '../../src/watch/protocol';
import { FakeWatchLink } from '../../test/fakes/FakeWatchLink';

export type TransferFault =
  { type: 'drop' } | { type: 'duplicate' } | { type: 'delay'; delayMs: number };

type Direction = 'toPhone' | 'toWatch';

/**
 * A link with an unreliable channel behind it. Transfers arrive asynchronously, and are lost unless
 * the status is `connected` when they are sent.
 */
export class SimulatedWatchLink extends FakeWatchLink {
  private readonly watchEmitter = new Emitter<PhoneMessage[]>();
  private readonly faultsByDirection: Record<Direction, TransferFault[]> = {
    toPhone: [],
    toWatch: [],
  };

  /** The watch's end: receives the phone's transfers. */
  readonly onTransferToWatch = this.watchEmitter.subscribe;

  /** Applies one fault to each of the next transfers in `direction`, in order. */
  scriptFaults(direction: Direction, faults: TransferFault[]): void {
    this.faultsByDirection[direction].push(...faults);
  }

  /** The watch's end: sends a transfer, which may also be a scripted one. */
  sendTransferToPhone(messages: unknown[]): void {
    void this.transmitTransfer('toPhone', () => this.deliverMessages(messages));
  }

  override sendMessage(message: PhoneMessage): Promise<void> {
    void this.transmitTransfer('toWatch', () =>
      this.watchEmitter.emit([message]),
    );
    return super.sendMessage(message);
  }

  private async transmitTransfer(
    direction: Direction,
    deliverTransfer: () => void,
  ): Promise<void> {
    if ((await this.getStatus()) !== 'connected') {
      return;
    }
    const fault = this.faultsByDirection[direction].shift();
    switch (fault?.type) {
      case 'drop':
        break;
      case 'duplicate':
        deliverTransfer();
        deliverTransfer();
        break;
      case 'delay':
        setTimeout(deliverTransfer, fault.delayMs);
        break;
      default:
        deliverTransfer();
    }
  }
}
