import type { Unsubscribe } from '../utils/Unsubscribe';
import type { PhoneMessage } from './protocol';

export const WATCH_STATUSES = [
  'unsupported',
  'notPaired',
  'appNotInstalled',
  'unreachable',
  'connected',
] as const;
export type WatchStatus = (typeof WATCH_STATUSES)[number];

/** The phone's end of the watch channel. */
export interface WatchLink {
  /**
   * Sends without a delivery guarantee, and resolves even when the watch is unreachable.
   * An `ack` also deletes the link's own stored copies of those messages.
   */
  sendMessage(message: PhoneMessage): Promise<void>;
  /**
   * Delivers unvalidated messages in batches, possibly duplicated and out of order.
   * Subscribing delivers every stored message that no `ack` has named yet.
   */
  onMessage(listener: (messages: unknown[]) => void): Unsubscribe;
  getStatus(): Promise<WatchStatus>;
  onStatusChange(listener: (status: WatchStatus) => void): Unsubscribe;
}
