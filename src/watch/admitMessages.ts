import { allDataTombstoneKey } from '../sessions/tombstones';
import type { Transaction } from '../storage/Transaction';
import type { WatchMessage } from './protocol';
import { addReceipt } from './receiptStore';

/** A `deletedAt` after `nowMs` was stamped by a wrong clock, and would discard every new mark. */
export function isBeforeDeletion(
  { ts }: WatchMessage,
  deletedAt: string,
  nowMs: number,
): boolean {
  const deletedAtMs = Date.parse(deletedAt);
  return Date.parse(ts) < deletedAtMs && deletedAtMs <= nowMs;
}

/** Adds receipts. Returns, in time order, the messages that are neither resent nor older than a deletion of all data. */
export async function admitMessages(
  transaction: Transaction,
  messages: WatchMessage[],
  nowMs: number,
): Promise<WatchMessage[]> {
  const tombstone = await transaction.getValue(allDataTombstoneKey);
  const newMessages: WatchMessage[] = [];
  for (const message of messages) {
    const isNew = await addReceipt(transaction, message);
    const isDeleted =
      tombstone !== null &&
      isBeforeDeletion(message, tombstone.deletedAt, nowMs);
    if (isNew && !isDeleted) {
      newMessages.push(message);
    }
  }
  return newMessages.sort(
    (first, second) => Date.parse(first.ts) - Date.parse(second.ts),
  );
}
