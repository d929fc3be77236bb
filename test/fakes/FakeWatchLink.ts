import { Emitter } from '../../src/utils/Emitter';
import type { Unsubscribe } from '../../src/utils/Unsubscribe';
import type { PhoneMessage } from '../../src/watch/protocol';
import type { WatchLink, WatchStatus } from '../../src/watch/WatchLink';

function getMessageId(message: unknown): unknown {
  return (message as { messageId?: unknown } | null)?.messageId;
}

/** A link with no watch behind it: the test delivers messages and reads what the phone sent. */
export class FakeWatchLink implements WatchLink {
  readonly sentMessages: PhoneMessage[] = [];
  /** Delivered messages that no `ack` has named yet. */
  storedMessages: unknown[] = [];

  private status: WatchStatus = 'connected';
  private readonly messageEmitter = new Emitter<unknown[]>();
  private readonly statusEmitter = new Emitter<WatchStatus>();

  /** Every id that an `ack` has named, in order and with repetitions. */
  get acknowledgedIds(): string[] {
    return this.sentMessages.flatMap(message =>
      message.type === 'ack' ? message.messageIds : [],
    );
  }

  sendMessage(message: PhoneMessage): Promise<void> {
    this.sentMessages.push(message);
    if (message.type === 'ack') {
      const messageIds = new Set<unknown>(message.messageIds);
      this.storedMessages = this.storedMessages.filter(
        storedMessage => !messageIds.has(getMessageId(storedMessage)),
      );
    }
    return Promise.resolve();
  }

  onMessage(listener: (messages: unknown[]) => void): Unsubscribe {
    const unsubscribe = this.messageEmitter.subscribe(listener);
    if (this.storedMessages.length > 0) {
      listener([...this.storedMessages]);
    }
    return unsubscribe;
  }

  getStatus(): Promise<WatchStatus> {
    return Promise.resolve(this.status);
  }

  onStatusChange(listener: (status: WatchStatus) => void): Unsubscribe {
    return this.statusEmitter.subscribe(listener);
  }

  /** Stores one transfer from the watch and passes it to the listeners. */
  deliverMessages(messages: unknown[]): void {
    this.storedMessages.push(...messages);
    this.messageEmitter.emit(messages);
  }

  setStatus(status: WatchStatus): void {
    this.status = status;
    this.statusEmitter.emit(status);
  }
}
