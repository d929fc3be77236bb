import { z } from 'zod';
import { keyNames } from '../storage/keyNames';
import { createRecordKey, type RecordKey } from '../storage/RecordKey';
import type { Reader } from '../storage/Transaction';
import { SessionError, sessionSchema, type Session } from './model';
import { EMPTY_MARK_SUMMARY, markSummarySchema } from './summary';

const sessionRecordSchema = z.object({
  session: sessionSchema,
  summary: markSummarySchema,
  pageCount: z.int().nonnegative(),
  /** On the watch's clock. Set from a deletion until it is undone or the session is purged. */
  deletedAt: z.iso.datetime().nullable(),
});

/** A session as stored. Its summary and pages can still name deleted tags. */
export type SessionRecord = z.infer<typeof sessionRecordSchema>;

export function getSessionKey(
  sessionId: string,
): RecordKey<SessionRecord | null> {
  return createRecordKey(keyNames.session(sessionId), sessionRecordSchema);
}

export function createSessionRecord(session: Session): SessionRecord {
  return {
    session: sessionSchema.parse(session),
    summary: EMPTY_MARK_SUMMARY,
    pageCount: 0,
    deletedAt: null,
  };
}

export function isLiveRecord(
  record: SessionRecord | null,
): record is SessionRecord {
  return record !== null && record.deletedAt === null;
}

/** Omits the sessions that are absent, invalid or deleted. */
export async function readLiveRecords(
  reader: Reader,
  sessionIds: readonly string[],
): Promise<SessionRecord[]> {
  const records = await reader.getValues(sessionIds.map(getSessionKey));
  return records.filter(isLiveRecord);
}

/** Throws a SessionError when the session is absent, invalid or deleted. */
export async function requireLiveRecord(
  reader: Reader,
  sessionId: string,
): Promise<SessionRecord> {
  const record = await reader.getValue(getSessionKey(sessionId));
  if (!isLiveRecord(record)) {
    throw new SessionError(
      'sessionMissing',
      `Session ${sessionId} does not exist`,
    );
  }
  return record;
}

/** Reads every session, in no particular order. */
export async function scanLiveRecords(
  reader: Reader,
): Promise<SessionRecord[]> {
  const prefix = keyNames.session('');
  const names = await reader.listKeyNames(prefix);
  return readLiveRecords(
    reader,
    names.map(name => name.slice(prefix.length)),
  );
}
