import { runStartup } from '../../src/operations/runStartup';
import {
  createPhoneSession,
  endSession,
  renameSession,
  startPhoneSession,
} from '../../src/operations/sessionOperations';
import { readSessionOverview } from '../../src/sessions/store';
import {
  createTestServices,
  reopenDatabase,
  type TestServices,
} from '../../test/createTestServices';
import {
  createMarkFixture,
  getTimestampAt,
  SESSION_STARTED_AT,
} from '../../test/fixtures/records';
import { readAllSessions } from '../../test/readDatabase';
import { seedSession } from '../../test/seedSession';

let services: TestServices;
beforeEach(() => {
  services = createTestServices();
});

describe('startPhoneSession', () => {
  it('returns the phone session that is already recording', async () => {
    await Promise.all([
      startPhoneSession(services),
      startPhoneSession(services),
    ]);
    expect(await readAllSessions(services)).toHaveLength(1);
  });

  it('records beside a watch session', async () => {
    await seedSession(services, [], { state: 'recording', endedAt: null });
    await startPhoneSession(services);
    expect(await readAllSessions(services)).toMatchObject([
      { source: 'phone', state: 'recording' },
      { source: 'watch', state: 'recording' },
    ]);
  });

  it('is still recording at the next launch', async () => {
    const session = await startPhoneSession(services);
    const restarted = reopenDatabase(services);
    await runStartup(restarted);
    const overview = await restarted.database.read(readSessionOverview);
    expect(overview.recordingSessions).toMatchObject([{ session }]);
  });
});

describe('createPhoneSession', () => {
  const startMs = Date.parse(SESSION_STARTED_AT);

  it('creates an ended session that spans the given times', () => {
    expect(
      createPhoneSession(services, startMs, startMs + 90_000),
    ).toMatchObject({
      name: 'Sunday morning',
      state: 'ended',
      startedAt: SESSION_STARTED_AT,
      endedAt: getTimestampAt(90_000),
    });
  });

  it('rejects an end before the start', () => {
    expect(() => createPhoneSession(services, startMs, startMs - 1)).toThrow(
      RangeError,
    );
  });
});

describe('endSession', () => {
  it('ends a phone session at the time of the call', async () => {
    const { id } = await startPhoneSession(services);
    services.clock.advanceTime(60_000);
    await endSession(services, id);
    expect(await readAllSessions(services)).toMatchObject([
      { state: 'ended', endedAt: '2027-01-10T10:01:00.000Z' },
    ]);
  });

  it('ends a watch session at its last mark', async () => {
    await seedSession(services, [createMarkFixture({ offsetMs: 20_000 })], {
      state: 'recording',
      endedAt: null,
    });
    await endSession(services, 'session-1');
    expect(await readAllSessions(services)).toMatchObject([
      { state: 'ended', endedAt: getTimestampAt(20_000) },
    ]);
  });
});

describe('renameSession', () => {
  it.each([
    ['trims the name', ' Cup final ', 'Cup final'],
    ['restores the default for a blank name', '  ', 'Sunday morning'],
  ])('%s', async (_description, name, expectedName) => {
    await seedSession(services);
    await renameSession(services, { sessionId: 'session-1', name });
    expect(await readAllSessions(services)).toMatchObject([
      { name: expectedName },
    ]);
  });

  it('rejects a session that does not exist', async () => {
    await expect(
      renameSession(services, { sessionId: 'absent', name: 'Final' }),
    ).rejects.toMatchObject({ code: 'sessionMissing' });
  });
});
