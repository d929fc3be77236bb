import { deleteAllData } from '../../src/operations/deleteAllData';
import { runStartup } from '../../src/operations/runStartup';
import { updateTag } from '../../src/operations/tagOperations';
import { startWatchSync } from '../../src/operations/watchSync';
import { updateSettings } from '../../src/settings/store';
import type { Unsubscribe } from '../../src/utils/Unsubscribe';
import type { TagsMessage } from '../../src/watch/protocol';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { createMarkMessage } from '../../test/fixtures/watchMessages';
import { readAllMarks, waitForDatabase } from '../../test/readDatabase';

const onNewerVersion = jest.fn();
let services: TestServices;
let stopSync: Unsubscribe;

beforeEach(async () => {
  jest.useFakeTimers();
  onNewerVersion.mockClear();
  services = createTestServices();
  await runStartup(services);
  stopSync = startWatchSync(services, onNewerVersion);
  await waitForDatabase(services);
});

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

async function deliverMessages(...messages: unknown[]): Promise<void> {
  services.watchLink.deliverMessages(messages);
  await waitForDatabase(services);
}

async function readTagsMessages(): Promise<TagsMessage[]> {
  await waitForDatabase(services);
  return services.watchLink.sentMessages.filter(
    message => message.type === 'tags',
  );
}

describe('messages from the watch', () => {
  it('stores those that arrived while the app was not running', async () => {
    stopSync();
    await deliverMessages(createMarkMessage(1000));
    stopSync = startWatchSync(services, onNewerVersion);
    expect(await readAllMarks(services)).toHaveLength(1);
  });

  it('retries failed batches without a resend', async () => {
    services.keyValueStore.failingMethods.add('setMany');
    await deliverMessages(createMarkMessage(1000));
    await deliverMessages(createMarkMessage(2000));
    await jest.advanceTimersByTimeAsync(600_000);
    services.keyValueStore.failingMethods.clear();
    await jest.advanceTimersByTimeAsync(30_000);
    expect(await readAllMarks(services)).toHaveLength(2);
  });

  it('leaves a failed batch with the link once stopped', async () => {
    services.keyValueStore.failNextCall('setMany');
    await deliverMessages(createMarkMessage(1000));
    stopSync();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(services.watchLink.storedMessages).toHaveLength(1);
  });

  it('reports a newer version', async () => {
    await deliverMessages({ version: 2, messageId: 'newer' });
    expect(onNewerVersion).toHaveBeenCalledTimes(1);
  });

  it('leaves a newer version with the link when other data changes', async () => {
    await deliverMessages({ version: 2, messageId: 'newer' });
    await deliverMessages(createMarkMessage(1000));
    expect(services.watchLink.storedMessages).toHaveLength(1);
  });

  it('removes a newer version from the link when all data is deleted', async () => {
    await deliverMessages({ version: 2, messageId: 'newer' });
    await deleteAllData(services);
    expect(services.watchLink.storedMessages).toEqual([]);
  });
});

describe('tags for the watch', () => {
  it('are sent at the start', async () => {
    const [message] = await readTagsMessages();
    expect(message?.tags[1]).toEqual({
      id: 'tag-goal',
      name: 'Goal',
      colorHex: '#7FD18B',
    });
  });

  it('are sent again without a tag that was taken off the watch', async () => {
    await updateTag(services, {
      tagId: 'tag-goal',
      changes: { onWatch: false },
    });
    const messages = await readTagsMessages();
    expect(messages.map(message => message.tags.length)).toEqual([6, 5]);
  });

  it('carry a change of the haptics setting', async () => {
    await services.database.write(transaction =>
      updateSettings(transaction, { haptics: false }),
    );
    const messages = await readTagsMessages();
    expect(messages.map(message => message.haptics)).toEqual([true, false]);
  });

  it('are sent again on reconnect', async () => {
    services.watchLink.setStatus('unreachable');
    services.watchLink.setStatus('connected');
    expect(await readTagsMessages()).toHaveLength(2);
  });
});
