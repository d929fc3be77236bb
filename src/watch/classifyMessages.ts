import { z } from 'zod';
import {
  PROTOCOL_VERSION,
  watchMessageSchema,
  type WatchMessage,
} from './protocol';

const newerMessageSchema = z.object({
  version: z.number().gt(PROTOCOL_VERSION),
});
const identifiedMessageSchema = z.object({ messageId: z.string() });

export interface ClassifiedMessages {
  validMessages: WatchMessage[];
  /** Malformed messages that an `ack` can name. */
  malformedMessages: { messageId: string; text: string }[];
  hasNewerVersion: boolean;
}

export function classifyMessages(
  rawMessages: readonly unknown[],
): ClassifiedMessages {
  const result: ClassifiedMessages = {
    validMessages: [],
    malformedMessages: [],
    hasNewerVersion: false,
  };
  for (const rawMessage of rawMessages) {
    const message = watchMessageSchema.safeParse(rawMessage).data;
    if (message !== undefined) {
      result.validMessages.push(message);
    } else if (newerMessageSchema.safeParse(rawMessage).success) {
      result.hasNewerVersion = true;
    } else {
      const messageId =
        identifiedMessageSchema.safeParse(rawMessage).data?.messageId;
      if (messageId !== undefined) {
        result.malformedMessages.push({
          messageId,
          text: JSON.stringify(rawMessage),
        });
      }
    }
  }
  return result;
}
