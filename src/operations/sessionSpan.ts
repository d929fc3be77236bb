import {
  insertMarks,
  readStoredMarks,
  replaceMarks,
} from '../sessions/markPages';
import type { Mark, NewMark, Session } from '../sessions/model';
import {
  assignMarksToSession,
  endSessionAt,
  getDefaultSessionName,
} from '../sessions/rules';
import type { SessionRecord } from '../sessions/SessionRecord';
import { updateRecords } from '../sessions/writes';
import type { Transaction } from '../storage/Transaction';
import { formatTimestamp } from '../utils/formatTimestamp';
import { listVideos, writeVideo } from '../videos/store';

/**
 * Makes the videos of `source` videos of `target`, aligned as before. A video without
 * `createdAt` is positioned from its session's start, so its offset absorbs the difference.
 */
export async function moveVideos(
  transaction: Transaction,
  source: Session,
  target: Session,
): Promise<void> {
  const startShiftMs =
    Date.parse(target.startedAt) - Date.parse(source.startedAt);
  for (const video of await listVideos(transaction, source.id)) {
    await writeVideo(transaction, {
      ...video,
      sessionId: target.id,
      alignOffsetMs:
        video.alignOffsetMs + (video.createdAt === null ? startShiftMs : 0),
    });
  }
}

/**
 * Moves the start back to `startMs` when that is earlier, and recomputes what depends on it:
 * offsets, video alignment and a default name. The caller writes the returned record.
 */
export async function extendSessionStart(
  transaction: Transaction,
  record: SessionRecord,
  startMs: number,
  utcOffsetMinutes = record.session.utcOffsetMinutes,
): Promise<SessionRecord> {
  const previous = record.session;
  const isEarlier = startMs < Date.parse(previous.startedAt);
  if (!isEarlier && utcOffsetMinutes === previous.utcOffsetMinutes) {
    return record;
  }
  const session = {
    ...previous,
    startedAt: isEarlier ? formatTimestamp(startMs) : previous.startedAt,
    utcOffsetMinutes,
  };
  if (previous.name === getDefaultSessionName(previous)) {
    session.name = getDefaultSessionName(session);
  }
  await moveVideos(transaction, previous, session);
  const marks = await readStoredMarks(transaction, record);
  return replaceMarks(
    transaction,
    { ...record, session },
    assignMarksToSession(marks, session),
  );
}

/** Stores `newMarks` in a session, which grows to span them. The caller checks the mark limit. */
export async function storeMarks(
  transaction: Transaction,
  record: SessionRecord,
  newMarks: readonly NewMark[],
  nowMs: number,
): Promise<Mark[]> {
  const timesMs = newMarks.map(mark => Date.parse(mark.timestamp));
  const extendedRecord = await extendSessionStart(
    transaction,
    record,
    Math.min(...timesMs),
  );
  const marks = assignMarksToSession(newMarks, extendedRecord.session);
  const newRecord = await insertMarks(transaction, extendedRecord, marks);
  if (newRecord.session.state === 'ended') {
    newRecord.session = endSessionAt(
      newRecord.session,
      newRecord.summary,
      Math.max(...timesMs),
    );
  }
  await updateRecords(transaction, [newRecord], nowMs);
  return marks;
}
