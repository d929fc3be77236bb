import fc from 'fast-check';
import { ingestWatchMessages } from '../../src/operations/ingestWatchMessages';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { getTimestampAt } from '../../test/fixtures/records';
import {
  createEndMessage,
  createMarkMessage,
  createStartMessage,
} from '../../test/fixtures/watchMessages';
import {
  readAllMarks,
  readAllSessions,
  readSessionMarks,
} from '../../test/readDatabase';
import { seedSession } from '../../test/seedSession';

let services: TestServices;
beforeEach(() => {
  services = createTestServices();
});

/** Delivers each message as a batch of its own. */
async function ingestInOrder(...messages: unknown[]): Promise<void> {
  for (const message of messages) {
    await ingestWatchMessages(services, [message]);
  }
}

async function readOffsetsMs(): Promise<number[]> {
  return (await readAllMarks(services)).map(mark => mark.offsetMs);
}

describe('acknowledgements', () => {
  it('stores a duplicate once and acknowledges every copy', async () => {
    await ingestInOrder(createMarkMessage(1000), createMarkMessage(1000));
    expect(await readAllMarks(services)).toHaveLength(1);
    expect(services.watchLink.acknowledgedIds).toEqual([
      'watch-mark-1000',
      'watch-mark-1000',
    ]);
  });

  it('sends none when the write fails', async () => {
    services.keyValueStore.failNextCall('setMany');
    await expect(ingestInOrder(createMarkMessage(1000))).rejects.toThrow(
      'setMany',
    );
    expect(services.watchLink.sentMessages).toEqual([]);
  });

  it('names at most 100 ids in one message', async () => {
    await ingestWatchMessages(
      services,
      Array.from({ length: 250 }, (_, index) => createMarkMessage(index)),
    );
    expect(services.watchLink.sentMessages).toHaveLength(3);
  });
});

describe('order', () => {
  it('creates the session provisionally for a mark that precedes its start', async () => {
    await ingestInOrder(createMarkMessage(20_000));
    expect(await readAllSessions(services)).toMatchObject([
      { state: 'recording', startedAt: getTimestampAt(20_000) },
    ]);
  });

  it('gives the same session and offsets in any order of arrival', async () => {
    const messages = [
      createStartMessage(0, { utcOffsetMinutes: 330 }),
      createMarkMessage(20_000),
      createMarkMessage(50_000),
      createEndMessage(90_000),
    ];
    await fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(messages, { minLength: 4 }),
        async shuffledMessages => {
          services = createTestServices();
          await ingestInOrder(...shuffledMessages);
          expect(await readOffsetsMs()).toEqual([20_000, 50_000]);
          expect(await readAllSessions(services)).toMatchObject([
            {
              name: 'Sunday afternoon',
              state: 'ended',
              startedAt: getTimestampAt(0),
              endedAt: getTimestampAt(90_000),
              utcOffsetMinutes: 330,
            },
          ]);
        },
      ),
    );
  });

  it("keeps the user's name when the start arrives late", async () => {
    await seedSession(services, [], { name: 'Cup final' });
    await ingestInOrder(createStartMessage(-5000));
    expect(await readAllSessions(services)).toMatchObject([
      { name: 'Cup final' },
    ]);
  });

  it('extends an ended session to a later mark', async () => {
    await seedSession(services);
    await ingestInOrder(createMarkMessage(150_000));
    expect(await readAllSessions(services)).toMatchObject([
      { state: 'ended', endedAt: getTimestampAt(150_000) },
    ]);
  });

  it('ends the earlier session at its last mark when the watch starts another', async () => {
    await ingestInOrder(
      createStartMessage(),
      createMarkMessage(1000),
      createStartMessage(9000, { sessionId: 'session-2' }),
    );
    expect(await readAllSessions(services)).toMatchObject([
      { state: 'recording' },
      { state: 'ended', endedAt: getTimestampAt(1000) },
    ]);
  });
});

describe('tap times', () => {
  it('does not apply the 300 ms rule on arrival', async () => {
    await ingestInOrder(
      createStartMessage(),
      createMarkMessage(1000),
      createMarkMessage(1100),
    );
    expect(await readOffsetsMs()).toEqual([1000, 1100]);
  });

  it("keeps a time that is ahead of the phone's clock", async () => {
    await ingestInOrder(createMarkMessage(86_400_000));
    expect(await readAllMarks(services)).toMatchObject([
      { timestamp: getTimestampAt(86_400_000) },
    ]);
  });
});

describe('the mark limit', () => {
  const markMessages = Array.from({ length: 2002 }, (_, index) =>
    createMarkMessage(index * 300),
  );
  beforeEach(() =>
    ingestWatchMessages(services, [createStartMessage(), ...markMessages]),
  );

  it('puts further marks in a continuation session', async () => {
    const [continuation] = await readAllSessions(services);
    expect(continuation?.name).toBe('Sunday morning (continued)');
    expect(await readSessionMarks(services, continuation?.id)).toHaveLength(2);
  });

  it('ends the continuation with the watch session', async () => {
    await ingestInOrder(createEndMessage(700_000));
    expect(await readAllSessions(services)).toMatchObject([
      { state: 'ended' },
      { state: 'ended' },
    ]);
  });
});

describe('unreadable messages', () => {
  const malformedMessage = { ...createMarkMessage(500), ts: 'yesterday' };
  const newerMessage = { ...createMarkMessage(700), version: 2 };

  it('stores the rest of the batch', async () => {
    await ingestWatchMessages(services, [
      null,
      malformedMessage,
      newerMessage,
      createMarkMessage(1000),
    ]);
    expect(await readAllMarks(services)).toMatchObject([
      { id: 'watch-mark-1000' },
    ]);
  });

  it('keeps a malformed message as a backup and acknowledges it', async () => {
    await ingestInOrder(malformedMessage);
    expect(services.keyValueStore.getEntries()['backup/0']).toBe(
      JSON.stringify(malformedMessage),
    );
    expect(services.watchLink.acknowledgedIds).toEqual(['watch-mark-500']);
  });

  it('reports a newer version and leaves it unacknowledged', async () => {
    expect(await ingestWatchMessages(services, [newerMessage])).toEqual({
      hasNewerVersion: true,
      newerMessageIds: ['watch-mark-700'],
    });
    expect(services.watchLink.acknowledgedIds).toEqual([]);
  });

  it('does not overwrite the pages of a session whose record is invalid', async () => {
    await ingestInOrder(createMarkMessage(1000));
    services.keyValueStore.textByKey.set('session/session-1', '{');
    await ingestInOrder(createMarkMessage(2000));
    expect(
      services.keyValueStore.getEntries()['markPage/session-1/0'],
    ).toContain('watch-mark-1000');
    expect(await readAllMarks(services)).toMatchObject([
      { id: 'watch-mark-2000' },
    ]);
  });
});
