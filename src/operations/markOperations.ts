import type { Services } from '../services/Services';
import { readStoredMarks, replaceMarks } from '../sessions/markPages';
import {
  markSchema,
  MAX_MARKS_PER_SESSION,
  SessionError,
  type Mark,
  type NewMark,
} from '../sessions/model';
import { compareMarks, getSessionDurationMs } from '../sessions/rules';
import {
  requireLiveRecord,
  type SessionRecord,
} from '../sessions/SessionRecord';
import { updateRecords } from '../sessions/writes';
import type { Transaction } from '../storage/Transaction';
import { clamp } from '../utils/clamp';
import { formatTimestamp } from '../utils/formatTimestamp';
import { storeMarks } from './sessionSpan';

type MarkServices = Pick<Services, 'database' | 'clock'>;

export interface MarkLocation {
  sessionId: string;
  markId: string;
}

export type MarkChanges = Partial<Pick<Mark, 'offsetMs' | 'tagId' | 'note'>>;

export type MarkDraft = Pick<
  Mark,
  'sessionId' | 'offsetMs' | 'tagId' | 'note' | 'videoRefId'
>;

/** Stores one mark. Throws a SessionError when the session is full. */
export async function storeMark(
  transaction: Transaction,
  record: SessionRecord,
  newMark: NewMark,
  nowMs: number,
): Promise<Mark> {
  if (record.summary.markCount >= MAX_MARKS_PER_SESSION) {
    throw new SessionError(
      'markLimitReached',
      `Session ${record.session.id} already has ${MAX_MARKS_PER_SESSION} marks`,
    );
  }
  const [mark] = await storeMarks(transaction, record, [newMark], nowMs);
  return markSchema.parse(mark);
}

/** Adds a mark at `offsetMs`. The session grows when the offset lies outside it, as a moment in a video can. */
export function addMark(
  {
    database,
    clock,
    idGenerator,
  }: MarkServices & Pick<Services, 'idGenerator'>,
  { sessionId, offsetMs, tagId, note, videoRefId }: MarkDraft,
): Promise<Mark> {
  return database.write(async transaction => {
    const record = await requireLiveRecord(transaction, sessionId);
    const timeMs = Date.parse(record.session.startedAt) + Math.round(offsetMs);
    const newMark: NewMark = {
      id: idGenerator.createId(),
      timestamp: formatTimestamp(timeMs),
      tagId,
      note: note.trim(),
      origin: 'phone',
      videoRefId,
    };
    return storeMark(transaction, record, newMark, clock.getTimeMs());
  });
}

/** Replaces a mark with the result of `getReplacements`, and resolves to the mark as it was. */
function replaceMark(
  { database, clock }: MarkServices,
  { sessionId, markId }: MarkLocation,
  getReplacements: (mark: Mark, record: SessionRecord) => Mark[],
): Promise<Mark> {
  return database.write(async transaction => {
    const record = await requireLiveRecord(transaction, sessionId);
    const marks = await readStoredMarks(transaction, record);
    const mark = marks.find(({ id }) => id === markId);
    if (mark === undefined) {
      throw new SessionError(
        'markMissing',
        `Session ${sessionId} has no mark ${markId}`,
      );
    }
    marks.splice(marks.indexOf(mark), 1, ...getReplacements(mark, record));
    const newRecord = await replaceMarks(
      transaction,
      record,
      marks.sort(compareMarks),
    );
    await updateRecords(transaction, [newRecord], clock.getTimeMs());
    return mark;
  });
}

/** Edits, retags or retimes a mark. A new `offsetMs` is clamped to the session. */
export async function updateMark(
  services: MarkServices,
  { changes, ...location }: MarkLocation & { changes: MarkChanges },
): Promise<void> {
  await replaceMark(services, location, (mark, { session, summary }) => {
    const {
      offsetMs = mark.offsetMs,
      tagId = mark.tagId,
      note = mark.note,
    } = changes;
    const durationMs = getSessionDurationMs(
      session,
      summary,
      services.clock.getTimeMs(),
    );
    const newOffsetMs = clamp(Math.round(offsetMs), 0, durationMs);
    return [
      markSchema.parse({
        ...mark,
        timestamp: formatTimestamp(Date.parse(session.startedAt) + newOffsetMs),
        offsetMs: newOffsetMs,
        tagId,
        note: note.trim(),
      }),
    ];
  });
}

/** Resolves to the deleted mark, which `restoreMark` takes. */
export function deleteMark(
  services: MarkServices,
  location: MarkLocation,
): Promise<Mark> {
  return replaceMark(services, location, () => []);
}

/** Undoes `deleteMark`. Does nothing when the mark is already there. */
export function restoreMark(
  { database, clock }: MarkServices,
  mark: Mark,
): Promise<void> {
  return database.write(async transaction => {
    const record = await requireLiveRecord(transaction, mark.sessionId);
    const marks = await readStoredMarks(transaction, record);
    if (!marks.some(({ id }) => id === mark.id)) {
      await storeMark(transaction, record, mark, clock.getTimeMs());
    }
  });
}
