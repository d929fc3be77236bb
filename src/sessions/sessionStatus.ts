import type { Reader } from '../storage/Transaction';
import { getSessionKey, type SessionRecord } from './SessionRecord';
import { getSessionTombstoneKey } from './tombstones';

/** The storage status of a session id. */
interface SessionStatus {
  /** Also set for a deleted session that can still be restored. */
  record: SessionRecord | null;
  deletedAt: string | null;
  mergedInto: string | null;
  /** No record and no tombstone has the id, so a new session can take it. */
  isUnused: boolean;
}

export async function readSessionStatus(
  reader: Reader,
  sessionId: string,
): Promise<SessionStatus> {
  const sessionKey = getSessionKey(sessionId);
  const record = await reader.getValue(sessionKey);
  if (record !== null) {
    return {
      record,
      deletedAt: record.deletedAt,
      mergedInto: null,
      isUnused: false,
    };
  }
  const tombstone = await reader.getValue(getSessionTombstoneKey(sessionId));
  return {
    record,
    deletedAt:
      tombstone && 'deletedAt' in tombstone ? tombstone.deletedAt : null,
    mergedInto:
      tombstone && 'mergedInto' in tombstone ? tombstone.mergedInto : null,
    // An invalid record keeps its id, or a new session would overwrite its pages.
    isUnused: tombstone === null && !reader.hasInvalidRecord(sessionKey),
  };
}

/** The id of the session that takes the watch marks which a full or deleted session cannot. */
export function getContinuationId(sessionId: string): string {
  return `${sessionId}+`;
}
