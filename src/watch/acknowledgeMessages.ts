import { splitIntoChunks } from '../utils/splitIntoChunks';
import { MAX_MESSAGES_PER_TRANSFER, PROTOCOL_VERSION } from './protocol';
import type { WatchLink } from './WatchLink';

/** Removes the messages from the link, and from the watch when it is reachable. */
export async function acknowledgeMessages(
  watchLink: WatchLink,
  messageIds: Iterable<string>,
): Promise<void> {
  const uniqueIds = [...new Set(messageIds)];
  for (const chunk of splitIntoChunks(uniqueIds, MAX_MESSAGES_PER_TRANSFER)) {
    await watchLink.sendMessage({
      version: PROTOCOL_VERSION,
      type: 'ack',
      messageIds: chunk,
    });
  }
}
