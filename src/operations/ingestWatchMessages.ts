import type { Services } from '../services/Services';
import { splitIntoChunks } from '../utils/splitIntoChunks';
import { classifyMessages } from '../watch/classifyMessages';
import { MAX_MESSAGES_PER_TRANSFER, PROTOCOL_VERSION } from '../watch/protocol';
import { WatchIngestion } from './WatchIngestion';

/**
 * Stores a batch atomically, and only then acknowledges it. A malformed message is kept
 * as a backup and acknowledged. One of a newer version is not, so it stays queued.
 */
export async function ingestWatchMessages(
  {
    database,
    watchLink,
    clock,
  }: Pick<Services, 'database' | 'watchLink' | 'clock'>,
  rawMessages: readonly unknown[],
): Promise<{ hasNewerVersion: boolean }> {
  const { validMessages, malformedMessages, hasNewerVersion } =
    classifyMessages(rawMessages);

  await database.write(transaction => {
    malformedMessages.forEach(({ text }) => transaction.backUpText(text));
    return new WatchIngestion(transaction, clock).applyMessages(validMessages);
  });

  const storedIds = new Set(
    [...validMessages, ...malformedMessages].map(({ messageId }) => messageId),
  );
  for (const messageIds of splitIntoChunks(
    [...storedIds],
    MAX_MESSAGES_PER_TRANSFER,
  )) {
    await watchLink.sendMessage({
      version: PROTOCOL_VERSION,
      type: 'ack',
      messageIds,
    });
  }
  return { hasNewerVersion };
}
