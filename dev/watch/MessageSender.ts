import {
  MAX_MESSAGES_PER_TRANSFER,
  type WatchMessage,
} from '../../src/watch/protocol';
import type { WatchHost } from './WatchHost';
import type { WatchStore } from './WatchStore';

const INITIAL_RESEND_DELAY_MS = 2000;
const MAX_RESEND_DELAY_MS = 30_000;

/** Sends the store's pending messages until they are acknowledged, with capped exponential backoff. */
export class MessageSender {
  /** Null while no timer runs. */
  private resendDelayMs: number | null = null;
  /** The unacknowledged ids of the most recent resend. */
  private inFlightIds: string[] = [];

  constructor(
    private readonly store: WatchStore,
    private readonly host: WatchHost,
  ) {}

  sendNewMessage(message: WatchMessage): void {
    if (this.resendDelayMs === null) {
      this.startTimer(INITIAL_RESEND_DELAY_MS);
    }
    this.host.sendTransfer([message]);
  }

  resendNow(): void {
    this.resendOldestBatch(INITIAL_RESEND_DELAY_MS);
  }

  handleResendTimeout(): void {
    if (this.resendDelayMs !== null) {
      this.resendOldestBatch(
        Math.min(this.resendDelayMs * 2, MAX_RESEND_DELAY_MS),
      );
    }
  }

  /** Resets the backoff. A backlog advances by one batch each time that a batch is acknowledged. */
  handleAcknowledgement(messageIds: string[]): void {
    const wasBatchInFlight = this.inFlightIds.length > 0;
    this.inFlightIds = this.inFlightIds.filter(id => !messageIds.includes(id));
    if (wasBatchInFlight && this.inFlightIds.length === 0) {
      this.resendNow();
    } else {
      this.startTimer(INITIAL_RESEND_DELAY_MS);
    }
  }

  private resendOldestBatch(nextDelayMs: number): void {
    const batch = this.store.pendingMessages.slice(
      0,
      MAX_MESSAGES_PER_TRANSFER,
    );
    this.inFlightIds = batch.map(message => message.messageId);
    this.startTimer(nextDelayMs);
    if (batch.length > 0) {
      this.host.sendTransfer(batch);
    }
  }

  /** Cancels the timer instead when no message is pending. */
  private startTimer(delayMs: number): void {
    this.resendDelayMs = this.store.pendingMessages.length > 0 ? delayMs : null;
    this.host.setResendTimer(this.resendDelayMs);
  }
}
