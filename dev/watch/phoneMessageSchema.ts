import { z } from 'zod';
import { PROTOCOL_VERSION, type PhoneMessage } from '../../src/watch/protocol';

const version = z.literal(PROTOCOL_VERSION);

export const phoneMessageSchema: z.ZodType<PhoneMessage> = z.discriminatedUnion(
  'type',
  [
    z.object({
      version,
      type: z.literal('ack'),
      messageIds: z.array(z.string()),
    }),
    z.object({
      version,
      type: z.literal('tags'),
      ts: z.string(),
      tags: z.array(
        z.object({ id: z.string(), name: z.string(), colorHex: z.string() }),
      ),
      haptics: z.boolean(),
    }),
  ],
);
