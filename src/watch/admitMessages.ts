import { allDataTombstoneKey } from '../sessions/tombstones';
import type { Transaction } from '../storage/Transaction';
import { isBeforeDeletion, updateClockLag } from './clockLag';
import type { WatchMessage } from './protocol';
import { addReceipt } from './receiptStore';

/**
 * Adds receipts and measures the watch's clock. Returns, in time order, the messages
 * that are neither resent nor older than a deletion of all data.
 */
export async function admitMessages(
  transaction: Transaction,
  messages: WatchMessage[],
  nowMs: number,
): Promise<WatchMessage[]> {
  const newMessages: WatchMessage[] = [];
  for (const message of messages) {
    if (await addReceipt(transaction, message)) {
      newMessages.push(message);
    }
  }
  newMessages.sort(
    (first, second) => Date.parse(first.ts) - Date.parse(second.ts),
  );
  const latestMessage = newMessages.at(-1);
  if (latestMessage !== undefined) {
    await updateClockLag(transaction, latestMessage, nowMs);
  }

  const tombstone = await transaction.getValue(allDataTombstoneKey);
  if (tombstone === null) {
    return newMessages;
  }
  const { deletedAt } = tombstone;
  const admittedMessages: WatchMessage[] = [];
  for (const message of newMessages) {
    if (!(await isBeforeDeletion(transaction, message, deletedAt, nowMs))) {
      admittedMessages.push(message);
    }
  }
  return admittedMessages;
}
