import { z } from 'zod';

export const PROTOCOL_VERSION = 1;
export const MAX_MESSAGES_PER_TRANSFER = 100;

const watchMessageFields = {
  version: z.literal(PROTOCOL_VERSION),
  messageId: z.string().min(1),
  sessionId: z.string().min(1),
  ts: z.iso.datetime({ precision: 3 }),
};

/** A message from the watch to the phone. */
export const watchMessageSchema = z.discriminatedUnion('type', [
  z.object({
    ...watchMessageFields,
    type: z.literal('sessionStart'),
    utcOffsetMinutes: z.int(),
  }),
  z.object({ ...watchMessageFields, type: z.literal('sessionEnd') }),
  z.object({
    ...watchMessageFields,
    type: z.literal('mark'),
    markId: z.string().min(1),
    tagId: z.string().nullish(),
  }),
]);
export type WatchMessage = z.infer<typeof watchMessageSchema>;

export interface WatchTag {
  id: string;
  name: string;
  colorHex: string;
}

interface AckMessage {
  version: typeof PROTOCOL_VERSION;
  type: 'ack';
  messageIds: string[];
}

export interface TagsMessage {
  version: typeof PROTOCOL_VERSION;
  type: 'tags';
  ts: string;
  tags: WatchTag[];
  haptics: boolean;
}

/** A message from the phone to the watch. */
export type PhoneMessage = AckMessage | TagsMessage;
