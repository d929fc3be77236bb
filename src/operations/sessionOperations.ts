import type { Services } from '../services/Services';
import { MAX_SESSION_NAME_LENGTH, type Session } from '../sessions/model';
import {
  createSession,
  endSessionAt,
  endSessionAtLastMark,
  getDefaultSessionName,
} from '../sessions/rules';
import { requireLiveRecord } from '../sessions/SessionRecord';
import { readSessionOverview } from '../sessions/store';
import { addSession, updateRecords } from '../sessions/writes';
import { formatTimestamp } from '../utils/formatTimestamp';

type CreationServices = Pick<Services, 'clock' | 'idGenerator'>;

/** Builds a phone session for `addSession`. It is recording when `endMs` is null. */
export function createPhoneSession(
  { clock, idGenerator }: CreationServices,
  startMs: number,
  endMs: number | null,
): Session {
  if (endMs !== null && endMs < startMs) {
    throw new RangeError(
      `endMs must be at least startMs ${startMs}, received ${endMs}`,
    );
  }
  return createSession({
    id: idGenerator.createId(),
    source: 'phone',
    startedAt: formatTimestamp(startMs),
    endedAt: endMs === null ? null : formatTimestamp(endMs),
    utcOffsetMinutes: clock.getUtcOffsetMinutes(startMs),
    updatedAt: formatTimestamp(clock.getTimeMs()),
  });
}

/** Starts a session now, or resolves to the phone session that is already recording. */
export function startPhoneSession(
  services: CreationServices & Pick<Services, 'database'>,
): Promise<Session> {
  const startMs = services.clock.getTimeMs();
  return services.database.write(async transaction => {
    const { recordingSessions } = await readSessionOverview(transaction);
    const entry =
      recordingSessions.find(({ session }) => session.source === 'phone') ??
      (await addSession(
        transaction,
        createPhoneSession(services, startMs, null),
      ));
    return entry.session;
  });
}

/** Ends a phone session now and a watch session at its last mark. An ended one stays as it is. */
export function endSession(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  sessionId: string,
): Promise<void> {
  const nowMs = clock.getTimeMs();
  return database.write(async transaction => {
    const record = await requireLiveRecord(transaction, sessionId);
    if (record.session.state === 'recording') {
      const session =
        record.session.source === 'phone'
          ? endSessionAt(record.session, record.summary, nowMs)
          : endSessionAtLastMark(record.session, record.summary);
      await updateRecords(transaction, [{ ...record, session }], nowMs);
    }
  });
}

/** A blank name restores the default name. */
export function renameSession(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  { sessionId, name }: { sessionId: string; name: string },
): Promise<void> {
  return database.write(async transaction => {
    const trimmedName = name.trim();
    if (trimmedName.length > MAX_SESSION_NAME_LENGTH) {
      throw new RangeError(
        `name must have at most ${MAX_SESSION_NAME_LENGTH} characters, received ${trimmedName.length}`,
      );
    }
    const record = await requireLiveRecord(transaction, sessionId);
    const session = {
      ...record.session,
      name: trimmedName || getDefaultSessionName(record.session),
    };
    await updateRecords(
      transaction,
      [{ ...record, session }],
      clock.getTimeMs(),
    );
  });
}
