import type { Services } from '../services/Services';
import { readSettings } from '../settings/store';
import { keyNames } from '../storage/keyNames';
import { StorageError } from '../storage/StorageError';
import { listTags } from '../tags/store';
import { formatTimestamp } from '../utils/formatTimestamp';
import type { Unsubscribe } from '../utils/Unsubscribe';
import { acknowledgeMessages } from '../watch/acknowledgeMessages';
import { PROTOCOL_VERSION } from '../watch/protocol';
import { ingestWatchMessages } from './ingestWatchMessages';

const INITIAL_RETRY_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 30_000;

type WatchSyncServices = Pick<Services, 'database' | 'watchLink' | 'clock'>;

/**
 * The link may already have acknowledged a message to the watch, and delivers it only once
 * per subscription. A batch that fails is therefore kept here and retried.
 */
function startIngestion(
  services: WatchSyncServices,
  onNewerMessages: (messageIds: string[]) => void,
): Unsubscribe {
  let failedMessages: unknown[] = [];
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function ingestBatch(newMessages: unknown[]): Promise<void> {
    const messages = failedMessages.concat(newMessages);
    failedMessages = [];
    clearTimeout(retryTimeout);
    try {
      const { hasNewerVersion, newerMessageIds } = await ingestWatchMessages(
        services,
        messages,
      );
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      if (hasNewerVersion) {
        onNewerMessages(newerMessageIds);
      }
    } catch (error) {
      // In both cases the link keeps its copies for the next subscription.
      const isNewerFormat =
        error instanceof StorageError && error.code === 'newerFormat';
      if (isStopped || isNewerFormat) {
        return;
      }
      failedMessages = failedMessages.concat(messages);
      clearTimeout(retryTimeout);
      retryTimeout = setTimeout(() => void ingestBatch([]), retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  const unsubscribe = services.watchLink.onMessage(
    messages => void ingestBatch(messages),
  );
  return () => {
    isStopped = true;
    clearTimeout(retryTimeout);
    unsubscribe();
  };
}

/** Sends the watch its tags and the haptics setting now, on each change and on reconnect. */
function startTagPush({
  database,
  watchLink,
  clock,
}: WatchSyncServices): Unsubscribe {
  let lastSentMs = -Infinity;

  async function sendTags(): Promise<void> {
    const { tags, settings } = await database.read(async reader => ({
      tags: await listTags(reader),
      settings: await readSettings(reader),
    }));
    // The watch orders these messages by `ts`, so no two may have the same.
    lastSentMs = Math.max(clock.getTimeMs(), lastSentMs + 1);
    await watchLink.sendMessage({
      version: PROTOCOL_VERSION,
      type: 'tags',
      ts: formatTimestamp(lastSentMs),
      tags: tags
        .filter(tag => tag.onWatch)
        .map(({ id, name, colorHex }) => ({ id, name, colorHex })),
      haptics: settings.haptics,
    });
  }

  function pushTags(): void {
    // After a failure the watch keeps its tags until the next change or reconnect.
    sendTags().catch(() => undefined);
  }

  const unsubscribeFromChanges = database.onChange(changedKeyNames => {
    if (
      changedKeyNames.includes(keyNames.tags) ||
      changedKeyNames.includes(keyNames.settings)
    ) {
      pushTags();
    }
  });
  const unsubscribeFromStatus = watchLink.onStatusChange(status => {
    if (status === 'connected') {
      pushTags();
    }
  });
  pushTags();
  return () => {
    unsubscribeFromChanges();
    unsubscribeFromStatus();
  };
}

/** `onNewerVersion` is called when the watch sends a message that needs an app update. */
export function startWatchSync(
  services: WatchSyncServices,
  onNewerVersion: () => void,
): Unsubscribe {
  const newerMessageIds = new Set<string>();
  const stopIngestion = startIngestion(services, messageIds => {
    messageIds.forEach(messageId => newerMessageIds.add(messageId));
    onNewerVersion();
  });
  // The link holds messages of a newer version until an update, or a deletion of all data.
  const unsubscribeFromChanges = services.database.onChange(changedKeyNames => {
    if (changedKeyNames.includes(keyNames.allDataTombstone)) {
      // The next deletion repeats an acknowledgement that fails.
      acknowledgeMessages(services.watchLink, newerMessageIds).catch(
        () => undefined,
      );
    }
  });
  const stopTagPush = startTagPush(services);
  return () => {
    stopIngestion();
    unsubscribeFromChanges();
    stopTagPush();
  };
}
