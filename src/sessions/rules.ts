import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { i18n } from '../i18n';
import { formatTimestamp } from '../utils/formatTimestamp';
import type { Mark, NewMark, Session } from './model';
import type { MarkSummary } from './summary';

const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

/** The hours before this one belong to the previous day's night. */
const DAY_START_HOUR = 4;

function getDayPart(
  hour: number,
): 'morning' | 'afternoon' | 'evening' | 'night' {
  if (hour < DAY_START_HOUR || hour >= 21) {
    return 'night';
  }
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}

/** Names a session by its local start time, such as "Sunday morning". */
export function getDefaultSessionName({
  startedAt,
  utcOffsetMinutes,
}: Pick<Session, 'startedAt' | 'utcOffsetMinutes'>): string {
  const localTimeMs =
    Date.parse(startedAt) + utcOffsetMinutes * millisecondsInMinute;
  const dayIndex = new Date(
    localTimeMs - DAY_START_HOUR * millisecondsInHour,
  ).getUTCDay();
  const dayPart = getDayPart(new Date(localTimeMs).getUTCHours());
  return i18n.t(`records.sessionName.${dayPart}`, {
    weekday: i18n.t(`records.weekday.${WEEKDAYS[dayIndex] ?? 'sunday'}`),
  });
}

/** Creates a session with the default name. It is recording while `endedAt` is null. */
export function createSession(
  fields: Pick<
    Session,
    'id' | 'source' | 'startedAt' | 'endedAt' | 'utcOffsetMinutes' | 'updatedAt'
  >,
): Session {
  return {
    ...fields,
    name: getDefaultSessionName(fields),
    state: fields.endedAt === null ? 'recording' : 'ended',
    mergedFrom: [],
  };
}

/** The length of a session, which is also the largest offset that a mark can have. */
export function getSessionDurationMs(
  session: Session,
  summary: MarkSummary,
  nowMs: number,
): number {
  const endMs = session.endedAt === null ? nowMs : Date.parse(session.endedAt);
  return Math.max(
    endMs - Date.parse(session.startedAt),
    summary.lastOffsetMs ?? 0,
  );
}

/** Ends `session` at `timeMs`, or later when it already has a later end or mark. */
export function endSessionAt(
  session: Session,
  summary: MarkSummary,
  timeMs: number,
): Session {
  const coveredEndMs =
    Date.parse(session.startedAt) +
    getSessionDurationMs(session, summary, timeMs);
  return {
    ...session,
    state: 'ended',
    endedAt: formatTimestamp(Math.max(coveredEndMs, timeMs)),
  };
}

export function endSessionAtLastMark(
  session: Session,
  summary: MarkSummary,
): Session {
  return endSessionAt(session, summary, Date.parse(session.startedAt));
}

function compareIds(first: { id: string }, second: { id: string }): number {
  return Number(first.id > second.id) - Number(first.id < second.id);
}

/** Orders by start time, then id. */
export function compareSessions(
  first: Pick<Session, 'id' | 'startedAt'>,
  second: Pick<Session, 'id' | 'startedAt'>,
): number {
  return (
    Date.parse(first.startedAt) - Date.parse(second.startedAt) ||
    compareIds(first, second)
  );
}

/** Orders the marks of one session by time, then id. */
export function compareMarks(first: Mark, second: Mark): number {
  return first.offsetMs - second.offsetMs || compareIds(first, second);
}

/** Returns `marks` as marks of `session`, with offsets from its start, sorted. */
export function assignMarksToSession(
  marks: readonly NewMark[],
  session: Session,
): Mark[] {
  const startMs = Date.parse(session.startedAt);
  return marks
    .map(({ id, timestamp, tagId, note, origin, videoRefId }) => ({
      id,
      sessionId: session.id,
      timestamp,
      offsetMs: Date.parse(timestamp) - startMs,
      tagId,
      note,
      origin,
      ...(videoRefId !== undefined && { videoRefId }),
    }))
    .sort(compareMarks);
}
