import { z } from 'zod';
import { keyNames } from '../storage/keyNames';
import { createRecordKey, idSchema } from '../storage/RecordKey';
import type { Reader, Transaction } from '../storage/Transaction';
import { formatTimestamp } from '../utils/formatTimestamp';
import type { WatchMessage } from './protocol';

// A message's age on arrival is its delay plus the time by which the watch's clock is behind.
// The smallest age in a session is therefore an upper bound on that lag.

/** A message that is older on arrival is taken to be part of a backlog. */
const MAX_CLOCK_LAG_MS = 300_000;

const clockLagKey = createRecordKey(
  keyNames.watchClockLag,
  z.object({ sessionId: idSchema, lagMs: z.int().nonnegative() }),
);

/** Each watch session starts a new measurement, since the clock may have changed. */
export async function updateClockLag(
  transaction: Transaction,
  { sessionId, ts }: WatchMessage,
  nowMs: number,
): Promise<void> {
  const lagMs = Math.max(0, nowMs - Date.parse(ts));
  if (lagMs > MAX_CLOCK_LAG_MS) {
    return;
  }
  const stored = await transaction.getValue(clockLagKey);
  if (stored?.sessionId !== sessionId || lagMs < stored.lagMs) {
    transaction.setValue(clockLagKey, { sessionId, lagMs });
  }
}

/** Returns the earliest time that the watch's clock can show at the phone's `nowMs`. */
export async function estimateWatchTime(
  reader: Reader,
  nowMs: number,
): Promise<string> {
  const stored = await reader.getValue(clockLagKey);
  return formatTimestamp(nowMs - (stored?.lagMs ?? 0));
}
