import { z } from 'zod';
import { CodedError } from '../utils/CodedError';

export const MAX_MARKS_PER_SESSION = 2000;
export const MAX_NOTE_LENGTH = 200;
export const MAX_SESSION_NAME_LENGTH = 80;
export const MIN_TAP_INTERVAL_MS = 300;
export const HOLD_TO_END_DURATION_MS = 1500;

const deviceSchema = z.enum(['watch', 'phone']);

export const sessionSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime().nullable(),
  utcOffsetMinutes: z.int(),
  source: deviceSchema,
  state: z.enum(['recording', 'ended']),
  mergedFrom: z.array(z.string()),
  updatedAt: z.iso.datetime(),
});
export type Session = z.infer<typeof sessionSchema>;

export const markSchema = z.object({
  id: z.string().min(1),
  sessionId: z.string().min(1),
  timestamp: z.iso.datetime(),
  offsetMs: z.int(),
  tagId: z.string().nullable(),
  note: z.string().max(MAX_NOTE_LENGTH),
  origin: deviceSchema,
  /** The video that the mark was made on. Absent when its time comes from a device's clock. */
  videoRefId: z.string().optional(),
});
export type Mark = z.infer<typeof markSchema>;

/** A mark before it has a session. */
export type NewMark = Omit<Mark, 'sessionId' | 'offsetMs'>;

export class SessionError extends CodedError<
  'sessionMissing' | 'markMissing' | 'markLimitReached'
> {}
