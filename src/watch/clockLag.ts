import { z } from 'zod';
import { keyNames } from '../storage/keyNames';
import { createRecordKey, idSchema } from '../storage/RecordKey';
import type { Reader, Transaction } from '../storage/Transaction';
import { formatTimestamp } from '../utils/formatTimestamp';
import type { WatchMessage } from './protocol';

// A message's age on arrival is its delay plus the time by which the watch's clock is behind.
// The smallest age in a session is therefore an upper bound on that lag.

/** The largest lag that one message can establish, and the lag of a watch that was never measured. */
const MAX_ASSUMED_LAG_MS = 300_000;
/** A larger age is a lag only when it recurs, because the ages in a backlog differ. */
const MAX_AGE_DIFFERENCE_MS = 2000;
const MIN_RECURRENCE_INTERVAL_MS = 5000;

const clockLagSchema = z.object({
  sessionId: idSchema,
  lagMs: z.int().nonnegative(),
  /** The first arrival of the latest age above MAX_ASSUMED_LAG_MS. */
  sample: z
    .object({ ageMs: z.int(), receivedAtMs: z.int() })
    .nullable()
    .default(null),
});
type ClockLag = z.infer<typeof clockLagSchema>;

const clockLagKey = createRecordKey(keyNames.watchClockLag, clockLagSchema);

/** Returns `clockLag` itself when the message changes nothing. */
function measureClockLag(
  clockLag: ClockLag,
  { sessionId, ts }: WatchMessage,
  nowMs: number,
): ClockLag {
  const ageMs = Math.max(0, nowMs - Date.parse(ts));
  if (ageMs <= MAX_ASSUMED_LAG_MS) {
    // Each watch session starts a new measurement, since the clock may have changed.
    return sessionId !== clockLag.sessionId || ageMs < clockLag.lagMs
      ? { sessionId, lagMs: ageMs, sample: null }
      : clockLag;
  }
  const { sample } = clockLag;
  if (!sample || Math.abs(ageMs - sample.ageMs) > MAX_AGE_DIFFERENCE_MS) {
    return { ...clockLag, sample: { ageMs, receivedAtMs: nowMs } };
  }
  return nowMs - sample.receivedAtMs >= MIN_RECURRENCE_INTERVAL_MS
    ? { sessionId, lagMs: Math.min(ageMs, sample.ageMs), sample }
    : clockLag;
}

export async function updateClockLag(
  transaction: Transaction,
  message: WatchMessage,
  nowMs: number,
): Promise<void> {
  const clockLag = (await transaction.getValue(clockLagKey)) ?? {
    sessionId: message.sessionId,
    lagMs: MAX_ASSUMED_LAG_MS,
    sample: null,
  };
  const newClockLag = measureClockLag(clockLag, message, nowMs);
  if (newClockLag !== clockLag) {
    transaction.setValue(clockLagKey, newClockLag);
  }
}

async function readLagMs(reader: Reader): Promise<number> {
  return (await reader.getValue(clockLagKey))?.lagMs ?? MAX_ASSUMED_LAG_MS;
}

/** Returns the earliest time that the watch's clock can show at the phone's `nowMs`. */
export async function estimateWatchTime(
  reader: Reader,
  nowMs: number,
): Promise<string> {
  return formatTimestamp(nowMs - (await readLagMs(reader)));
}

/** A `deletedAt` that the watch's clock has not reached would discard every new mark, so it discards none. */
export async function isBeforeDeletion(
  reader: Reader,
  { ts }: WatchMessage,
  deletedAt: string,
  nowMs: number,
): Promise<boolean> {
  const lagMs = await readLagMs(reader);
  // A smaller lag can be the delay of one message, so the watch's clock may show `nowMs`.
  const watchTimeMs = lagMs > MAX_ASSUMED_LAG_MS ? nowMs - lagMs : nowMs;
  const deletedAtMs = Date.parse(deletedAt);
  return Date.parse(ts) < deletedAtMs && deletedAtMs <= watchTimeMs;
}
