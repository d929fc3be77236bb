import type { Reader } from '../storage/Transaction';
import { readTagIdResolver } from '../tags/store';
import { readStoredMarks } from './markPages';
import type { Mark, Session } from './model';
import { readOverview } from './overview';
import { compareSessions } from './rules';
import { readLiveRecords, scanLiveRecords } from './SessionRecord';
import { resolveSummaryTags, type MarkSummary } from './summary';

// These reads omit deleted sessions, and give each mark of a deleted tag its replacement.

export interface SessionSummary {
  session: Session;
  summary: MarkSummary;
}

export interface SessionOverview {
  sessionCount: number;
  /** The three sessions that started last, latest first, recording or not. */
  recentSessions: SessionSummary[];
  /** At most one per device. */
  recordingSessions: SessionSummary[];
}

async function summarizeRecords(
  reader: Reader,
  records: SessionSummary[],
): Promise<SessionSummary[]> {
  const resolveTagId = await readTagIdResolver(reader);
  return records.map(({ session, summary }) => ({
    session,
    summary: resolveSummaryTags(summary, resolveTagId),
  }));
}

export async function readSessionSummaries(
  reader: Reader,
  sessionIds: readonly string[],
): Promise<SessionSummary[]> {
  return summarizeRecords(reader, await readLiveRecords(reader, sessionIds));
}

export async function readSession(
  reader: Reader,
  sessionId: string,
): Promise<Session | null> {
  const [record] = await readLiveRecords(reader, [sessionId]);
  return record?.session ?? null;
}

/** Every session, latest start first. Reads no mark page. */
export async function listSessions(reader: Reader): Promise<SessionSummary[]> {
  const records = await scanLiveRecords(reader);
  records.sort((first, second) =>
    compareSessions(second.session, first.session),
  );
  return summarizeRecords(reader, records);
}

/** Reads only the sessions that it returns. */
export async function readSessionOverview(
  reader: Reader,
): Promise<SessionOverview> {
  const { sessionCount, recentSessions, recordingIds } =
    await readOverview(reader);
  return {
    sessionCount,
    recentSessions: await readSessionSummaries(
      reader,
      recentSessions.map(({ id }) => id),
    ),
    recordingSessions: await readSessionSummaries(reader, recordingIds),
  };
}

/** The marks of the first `pageCount` pages, by default all, in time order. Empty for a missing session. */
export async function listMarks(
  reader: Reader,
  sessionId: string,
  pageCount?: number,
): Promise<Mark[]> {
  const [record] = await readLiveRecords(reader, [sessionId]);
  if (record === undefined) {
    return [];
  }
  const resolveTagId = await readTagIdResolver(reader);
  const marks = await readStoredMarks(reader, record, pageCount);
  return marks.map(mark => {
    const tagId = resolveTagId(mark.tagId);
    return tagId === mark.tagId ? mark : { ...mark, tagId };
  });
}
