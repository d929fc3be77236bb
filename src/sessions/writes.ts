import type { Transaction } from '../storage/Transaction';
import { formatTimestamp } from '../utils/formatTimestamp';
import { removeMarkPages, replaceMarks } from './markPages';
import type { NewMark, Session } from './model';
import { readOverview, updateOverview } from './overview';
import {
  assignMarksToSession,
  compareSessions,
  endSessionAtLastMark,
} from './rules';
import {
  createSessionRecord,
  getSessionKey,
  isLiveRecord,
  readLiveRecords,
  type SessionRecord,
} from './SessionRecord';
import { getSessionTombstoneKey, type SessionTombstone } from './tombstones';

function getLiveSession(record: SessionRecord | null = null): Session | null {
  return isLiveRecord(record) ? record.session : null;
}

async function writeRecords(
  transaction: Transaction,
  records: SessionRecord[],
): Promise<void> {
  const previousRecords = await transaction.getValues(
    records.map(record => getSessionKey(record.session.id)),
  );
  records.forEach(record =>
    transaction.setValue(getSessionKey(record.session.id), record),
  );
  await updateOverview(
    transaction,
    records.map((record, index) => ({
      previous: getLiveSession(previousRecords[index]),
      next: getLiveSession(record),
    })),
  );
}

/** Adds a session with a new id, and its marks. */
export async function addSession(
  transaction: Transaction,
  session: Session,
  marks: readonly NewMark[] = [],
): Promise<SessionRecord> {
  const record = await replaceMarks(
    transaction,
    createSessionRecord(session),
    assignMarksToSession(marks, session),
  );
  await writeRecords(transaction, [record]);
  return record;
}

/** Writes changed records, with `nowMs` as their `updatedAt`. */
export function updateRecords(
  transaction: Transaction,
  records: SessionRecord[],
  nowMs: number,
): Promise<void> {
  const updatedAt = formatTimestamp(nowMs);
  return writeRecords(
    transaction,
    records.map(record => ({
      ...record,
      session: { ...record.session, updatedAt },
    })),
  );
}

/** Removes sessions together with their marks, and leaves `tombstone` for each. */
export function replaceWithTombstone(
  transaction: Transaction,
  records: SessionRecord[],
  tombstone: SessionTombstone,
): Promise<void> {
  for (const record of records) {
    transaction.removeKey(getSessionKey(record.session.id).name);
    removeMarkPages(transaction, record);
    transaction.setValue(getSessionTombstoneKey(record.session.id), tombstone);
  }
  return updateOverview(
    transaction,
    records.map(record => ({ previous: getLiveSession(record), next: null })),
  );
}

/** Keeps one recording session per device: every earlier one ends at its last mark. */
export async function endSupersededRecordings(
  transaction: Transaction,
  nowMs: number,
): Promise<void> {
  const { recordingIds } = await readOverview(transaction);
  const records = await readLiveRecords(transaction, recordingIds);
  const endedRecords = records
    .filter(({ session }) =>
      records.some(
        other =>
          other.session.source === session.source &&
          compareSessions(other.session, session) > 0,
      ),
    )
    .map(record => ({
      ...record,
      session: endSessionAtLastMark(record.session, record.summary),
    }));
  await updateRecords(transaction, endedRecords, nowMs);
}
