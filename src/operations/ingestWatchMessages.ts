import type { Services } from '../services/Services';
import { acknowledgeMessages } from '../watch/acknowledgeMessages';
import {
  classifyMessages,
  type ClassifiedMessages,
} from '../watch/classifyMessages';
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
): Promise<Pick<ClassifiedMessages, 'hasNewerVersion' | 'newerMessageIds'>> {
  const { validMessages, malformedMessages, hasNewerVersion, newerMessageIds } =
    classifyMessages(rawMessages);

  await database.write(transaction => {
    malformedMessages.forEach(({ text }) => transaction.backUpText(text));
    return new WatchIngestion(transaction, clock).applyMessages(validMessages);
  });

  await acknowledgeMessages(
    watchLink,
    [...validMessages, ...malformedMessages].map(({ messageId }) => messageId),
  );
  return { hasNewerVersion, newerMessageIds };
}
