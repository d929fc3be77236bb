import {
  deleteSessions,
  restoreSessions,
} from '../../src/operations/deleteSessions';
import { ingestWatchMessages } from '../../src/operations/ingestWatchMessages';
import { deleteMark, updateMark } from '../../src/operations/markOperations';
import { mergeSessions } from '../../src/operations/mergeSessions';
import { runStartup } from '../../src/operations/runStartup';
import { endSession } from '../../src/operations/sessionOperations';
import { deleteTag } from '../../src/operations/tagOperations';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { DELETIONS } from '../../test/fixtures/deletions';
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

/** The phone's clock, as an offset in the session. */
const NOW_OFFSET_MS = 3_600_000;

const storedMessages = [createStartMessage(), createMarkMessage(1000)];
const location = { sessionId: 'session-1', markId: 'watch-mark-1000' };

let services: TestServices;
beforeEach(async () => {
  services = createTestServices();
  await runStartup(services);
  await ingestWatchMessages(services, storedMessages);
});

describe('a resent mark', () => {
  it('stays deleted', async () => {
    await deleteMark(services, location);
    await ingestWatchMessages(services, storedMessages);
    expect(await readAllMarks(services)).toEqual([]);
  });

  it('stays edited', async () => {
    await updateMark(services, {
      ...location,
      changes: { offsetMs: 500, note: 'Volley' },
    });
    await ingestWatchMessages(services, storedMessages);
    expect(await readAllMarks(services)).toMatchObject([
      { offsetMs: 500, note: 'Volley' },
    ]);
  });
});

describe('a late mark', () => {
  it('follows its session through two merges', async () => {
    await endSession(services, 'session-1');
    await seedSession(services, [], { id: 'session-2' });
    await seedSession(services, [], { id: 'session-3' });
    const firstMerge = await mergeSessions(services, [
      'session-1',
      'session-2',
    ]);
    const secondMerge = await mergeSessions(services, [
      firstMerge.id,
      'session-3',
    ]);
    await ingestWatchMessages(services, [
      ...storedMessages,
      createMarkMessage(2000),
    ]);
    expect(await readSessionMarks(services, secondMerge.id)).toMatchObject([
      { offsetMs: 1000 },
      { offsetMs: 2000 },
    ]);
  });

  it.each(['tag-save', null])(
    'takes the replacement %s of its deleted tag',
    async replacementTagId => {
      await deleteTag(services, { tagId: 'tag-goal', replacementTagId });
      await ingestWatchMessages(services, [
        createMarkMessage(2000, { tagId: 'tag-goal' }),
      ]);
      expect((await readAllMarks(services))[1]?.tagId).toBe(replacementTagId);
    },
  );

  it('is untagged when its tag is unknown', async () => {
    await ingestWatchMessages(services, [
      createMarkMessage(2000, { tagId: 'unknown' }),
    ]);
    expect((await readAllMarks(services))[1]?.tagId).toBeNull();
  });

  it('returns with its session when the deletion is undone', async () => {
    await deleteSessions(services, ['session-1']);
    await ingestWatchMessages(services, [createMarkMessage(2000)]);
    await restoreSessions(services, ['session-1']);
    expect(await readSessionMarks(services)).toHaveLength(2);
  });
});

describe.each(DELETIONS)('after %s', (_description, runDeletion) => {
  it('discards a mark tapped before the deletion', async () => {
    await runDeletion(services);
    await ingestWatchMessages(services, [
      ...storedMessages,
      createMarkMessage(2000),
    ]);
    expect(await readAllSessions(services)).toEqual([]);
  });

  it('acknowledges a discarded mark', async () => {
    await runDeletion(services);
    await ingestWatchMessages(services, [createMarkMessage(2000)]);
    expect(services.watchLink.acknowledgedIds).toContain('watch-mark-2000');
  });

  it('puts the marks tapped afterwards in one continuation session', async () => {
    await runDeletion(services);
    await ingestWatchMessages(services, [
      createMarkMessage(NOW_OFFSET_MS + 1000),
    ]);
    await ingestWatchMessages(services, [
      createMarkMessage(NOW_OFFSET_MS + 3000),
    ]);
    expect(await readAllMarks(services)).toMatchObject([
      { offsetMs: 0 },
      { offsetMs: 2000 },
    ]);
  });

  it('creates no session for the end alone', async () => {
    await runDeletion(services);
    await ingestWatchMessages(services, [
      createEndMessage(NOW_OFFSET_MS + 5000),
    ]);
    expect(await readAllSessions(services)).toEqual([]);
  });

  it('creates the continuation as ended when the end arrived first', async () => {
    await runDeletion(services);
    await ingestWatchMessages(services, [
      createEndMessage(NOW_OFFSET_MS + 5000),
    ]);
    await ingestWatchMessages(services, [
      createMarkMessage(NOW_OFFSET_MS + 1000),
    ]);
    expect(await readAllSessions(services)).toMatchObject([{ state: 'ended' }]);
  });

  it('does not bring back a stored mark from a watch whose clock is ahead', async () => {
    const message = createMarkMessage(NOW_OFFSET_MS + 60_000);
    await ingestWatchMessages(services, [message]);
    await runDeletion(services);
    await ingestWatchMessages(services, [message]);
    expect(await readAllSessions(services)).toEqual([]);
  });
});
