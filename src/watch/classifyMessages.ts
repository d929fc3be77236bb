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
  /** The ids of those messages of a newer version that have one. */
  newerMessageIds: string[];
}

export function classifyMessages(
  rawMessages: readonly unknown[],
): ClassifiedMessages {
  const result: ClassifiedMessages = {
    validMessages: [],
    malformedMessages: [],
    hasNewerVersion: false,
    newerMessageIds: [],
  };
  for (const rawMessage of rawMessages) {
    const message = watchMessageSchema.safeParse(rawMessage).data;
    if (message !== undefined) {
      result.validMessages.push(message);
      continue;
    }
    const isNewer = newerMessageSchema.safeParse(rawMessage).success;
    result.hasNewerVersion ||= isNewer;
    const messageId =
      identifiedMessageSchema.safeParse(rawMessage).data?.messageId;
    if (messageId === undefined) {
      continue;
    }
    if (isNewer) {
      result.newerMessageIds.push(messageId);
    } else {
      const text = JSON.stringify(rawMessage);
      result.malformedMessages.push({ messageId, text });
    }
  }
  return result;
}
