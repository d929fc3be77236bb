import { keyNames } from '../storage/keyNames';
import { createListKey, idSchema, type RecordKey } from '../storage/RecordKey';
import type { Reader, Transaction } from '../storage/Transaction';
import type { WatchMessage } from './protocol';

// A receipt records that a message was applied. It outlives its mark and its session,
// so a resent message changes nothing after an edit, a merge or a deletion.

/** The last character of a UUID spreads a session's receipts over 16 short lists. */
function getReceiptsKey(
  sessionId: string,
  receiptId: string,
): RecordKey<readonly string[]> {
  return createListKey(
    keyNames.watchReceipts(sessionId, receiptId.slice(-1)),
    idSchema,
  );
}

/** Adds the receipt of `message`. Resolves to false when it already had one. */
export async function addReceipt(
  transaction: Transaction,
  message: WatchMessage,
): Promise<boolean> {
  const receiptId = message.type === 'mark' ? message.markId : message.type;
  const key = getReceiptsKey(message.sessionId, receiptId);
  const receiptIds = await transaction.getValue(key);
  if (receiptIds.includes(receiptId)) {
    return false;
  }
  transaction.setValue(key, receiptIds.concat(receiptId));
  return true;
}

export async function hasReceipt(
  reader: Reader,
  sessionId: string,
  type: 'sessionStart' | 'sessionEnd',
): Promise<boolean> {
  const receiptIds = await reader.getValue(getReceiptsKey(sessionId, type));
  return receiptIds.includes(type);
}
