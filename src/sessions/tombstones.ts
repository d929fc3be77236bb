import { z } from 'zod';
import { keyNames } from '../storage/keyNames';
import {
  createListKey,
  createRecordKey,
  idSchema,
  type RecordKey,
} from '../storage/RecordKey';

/** `deletedAt` is on the watch's clock, because it is compared with tap times. */
const deletionSchema = z.object({ deletedAt: z.iso.datetime() });
const sessionTombstoneSchema = z.union([
  deletionSchema,
  z.object({ mergedInto: idSchema }),
]);
export type SessionTombstone = z.infer<typeof sessionTombstoneSchema>;

/** Records how a session was removed, for watch messages that arrive later. */
export function getSessionTombstoneKey(
  sessionId: string,
): RecordKey<SessionTombstone | null> {
  return createRecordKey(
    keyNames.sessionTombstone(sessionId),
    sessionTombstoneSchema,
  );
}

/** The time of the last "Delete all data". */
export const allDataTombstoneKey = createRecordKey(
  keyNames.allDataTombstone,
  deletionSchema,
);

/** Deleted sessions that are not purged yet, and so can be restored. */
export const deletedSessionIdsKey = createListKey(
  keyNames.deletedSessionIds,
  idSchema,
);
