import { deleteSessions } from '../../src/operations/deleteSessions';
import { addMark } from '../../src/operations/markOperations';
import {
  listMarks,
  listSessions,
  readSessionOverview,
} from '../../src/sessions/store';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { createMarkSeries, getTimestampAt } from '../../test/fixtures/records';
import { readAllSessions, readSessionMarks } from '../../test/readDatabase';
import { seedSession } from '../../test/seedSession';

let services: TestServices;
beforeEach(() => {
  services = createTestServices();
});

/** Session 1 is the earliest, and is still recording. */
async function seedSessions(sessionCount: number): Promise<void> {
  await seedSession(services, [], { state: 'recording', endedAt: null });
  for (let number = 2; number <= sessionCount; number += 1) {
    await seedSession(services, createMarkSeries(1), {
      id: `session-${number}`,
      startedAt: getTimestampAt(number),
    });
  }
  services.keyValueStore.calls.length = 0;
}

function getAccessedKeys(prefix: string): string[] {
  return services.keyValueStore.calls
    .flatMap(call => call.keys)
    .filter(key => key.startsWith(prefix));
}

async function readOverviewIds() {
  const overview = await services.database.read(readSessionOverview);
  return {
    sessionCount: overview.sessionCount,
    recentIds: overview.recentSessions.map(entry => entry.session.id),
    recordingIds: overview.recordingSessions.map(entry => entry.session.id),
  };
}

describe('readSessionOverview', () => {
  const expectedIds = {
    sessionCount: 10,
    recentIds: ['session-10', 'session-9', 'session-8'],
    recordingIds: ['session-1'],
  };

  it('returns the count, the last three sessions and the recording ones', async () => {
    await seedSessions(10);
    expect(await readOverviewIds()).toEqual(expectedIds);
  });

  it('reads only the sessions that it returns', async () => {
    await seedSessions(10);
    await readOverviewIds();
    expect(getAccessedKeys('session/')).toHaveLength(4);
  });

  it('brings in the next session after a deletion', async () => {
    await seedSessions(10);
    await deleteSessions(services, ['session-9']);
    expect(await readOverviewIds()).toMatchObject({
      sessionCount: 9,
      recentIds: ['session-10', 'session-8', 'session-7'],
    });
  });

  it('is rebuilt from the sessions when its record is invalid', async () => {
    await seedSessions(10);
    services.keyValueStore.textByKey.set('sessionOverview', '{');
    expect(await readOverviewIds()).toEqual(expectedIds);
  });
});

describe('listSessions', () => {
  it('reads no mark page', async () => {
    await seedSessions(3);
    await services.database.read(listSessions);
    expect(getAccessedKeys('markPage/')).toEqual([]);
  });

  it('skips an invalid session and lists the rest, latest first', async () => {
    await seedSessions(3);
    services.keyValueStore.textByKey.set('session/session-2', '{"session":{}}');
    const sessions = await readAllSessions(services);
    expect(sessions.map(({ id }) => id)).toEqual(['session-3', 'session-1']);
  });
});

describe('mark pages', () => {
  const draft = { sessionId: 'session-1', tagId: null, note: '' };

  it('gives the earliest marks from the first page, whatever the order of adding', async () => {
    await seedSession(services, createMarkSeries(200));
    await addMark(services, { ...draft, offsetMs: 1 });
    const marks = await services.database.read(reader =>
      listMarks(reader, 'session-1', 1),
    );
    expect(marks.map(mark => mark.offsetMs)).toEqual([
      1,
      ...createMarkSeries(49).map(mark => mark.offsetMs),
    ]);
  });

  it('touches only the last page when a mark is appended', async () => {
    await seedSession(services, createMarkSeries(1990));
    services.keyValueStore.calls.length = 0;
    await addMark(services, { ...draft, offsetMs: 110_000 });
    expect(new Set(getAccessedKeys('markPage/'))).toEqual(
      new Set(['markPage/session-1/39']),
    );
  });

  describe('with an invalid mark', () => {
    beforeEach(async () => {
      await seedSession(services, createMarkSeries(3));
      const [first, , third] = createMarkSeries(3);
      services.keyValueStore.textByKey.set(
        'markPage/session-1/0',
        JSON.stringify([first, { id: 'damaged' }, third]),
      );
    });

    it('loads the other marks', async () => {
      expect(await readSessionMarks(services)).toHaveLength(2);
    });

    it('keeps its text through a later write', async () => {
      await addMark(services, { ...draft, offsetMs: 5000 });
      expect(Object.values(services.keyValueStore.getEntries())).toContain(
        '{"id":"damaged"}',
      );
    });
  });
});
