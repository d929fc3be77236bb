import { z } from 'zod';
import { keyNames } from '../storage/keyNames';
import { createRecordKey, idSchema } from '../storage/RecordKey';
import type { Reader, Transaction } from '../storage/Transaction';
import type { Session } from './model';
import { compareSessions } from './rules';
import { scanLiveRecords } from './SessionRecord';

const RECENT_SESSION_COUNT = 3;

/** An index that lets Home render without reading every session. It can always be rebuilt. */
const overviewSchema = z.object({
  sessionCount: z.int().nonnegative(),
  /** Latest start first. */
  recentSessions: z.array(
    z.object({ id: idSchema, startedAt: z.iso.datetime() }),
  ),
  recordingIds: z.array(idSchema),
});
type Overview = z.infer<typeof overviewSchema>;

const overviewKey = createRecordKey(keyNames.sessionOverview, overviewSchema);
const EMPTY_OVERVIEW: Overview = {
  sessionCount: 0,
  recentSessions: [],
  recordingIds: [],
};

/** A session before and after a write. Null stands for absent or deleted. */
interface SessionChange {
  previous: Session | null;
  next: Session | null;
}

function applyChange(
  overview: Overview,
  { previous, next }: SessionChange,
): Overview {
  if (next === null) {
    return overview;
  }
  const { id, startedAt } = next;
  const recordingIds = overview.recordingIds.filter(otherId => otherId !== id);
  if (next.state === 'recording') {
    recordingIds.push(id);
  }
  if (previous !== null) {
    return { ...overview, recordingIds };
  }
  return {
    sessionCount: overview.sessionCount + 1,
    recentSessions: [...overview.recentSessions, { id, startedAt }]
      .sort((first, second) => compareSessions(second, first))
      .slice(0, RECENT_SESSION_COUNT),
    recordingIds,
  };
}

async function buildOverview(reader: Reader): Promise<Overview> {
  const records = await scanLiveRecords(reader);
  return records
    .map(({ session }) => ({ previous: null, next: session }))
    .reduce(applyChange, EMPTY_OVERVIEW);
}

export async function readOverview(reader: Reader): Promise<Overview> {
  return (await reader.getValue(overviewKey)) ?? buildOverview(reader);
}

/** Call it after the session keys have been changed in `transaction`. */
export async function updateOverview(
  transaction: Transaction,
  changes: SessionChange[],
): Promise<void> {
  const relevantChanges = changes.filter(
    ({ previous, next }) =>
      previous?.startedAt !== next?.startedAt ||
      previous?.state !== next?.state,
  );
  if (relevantChanges.length === 0) {
    return;
  }
  // A session that is removed or moved can bring any other among the recent ones.
  const needsRebuild = relevantChanges.some(
    ({ previous, next }) =>
      previous !== null && previous.startedAt !== next?.startedAt,
  );
  const overview = await transaction.getValue(overviewKey);
  transaction.setValue(
    overviewKey,
    overview === null || needsRebuild
      ? await buildOverview(transaction)
      : relevantChanges.reduce(applyChange, overview),
  );
}
