import fc from 'fast-check';
import { listSessions, readSessionOverview } from '../../src/sessions/store';
import {
  appendToSummary,
  EMPTY_MARK_SUMMARY,
} from '../../src/sessions/summary';
import {
  reopenDatabase,
  type TestServices,
} from '../../test/createTestServices';
import { readAllMarks, readSessionMarks } from '../../test/readDatabase';
import {
  SyncSimulation,
  type ActionName,
} from '../../test/simulation/SyncSimulation';

const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULE_COUNT ?? 300);
const TIMEOUT_PER_SCHEDULE_MS = 400;

const WEIGHT_BY_ACTION: Record<ActionName, number> = {
  tapWatch: 30,
  endOnWatch: 8,
  resend: 6,
  deliver: 32,
  duplicate: 6,
  drop: 6,
  deliverAcks: 4,
  dropAcks: 2,
  acknowledgeEarly: 4,
  failWrite: 6,
  failRemoval: 2,
  restart: 2,
  killDuringDelivery: 3,
  endOnPhone: 5,
  merge: 8,
  deleteSession: 4,
  undoDeletion: 4,
  purge: 2,
  editMark: 4,
  deleteMark: 4,
  deleteAll: 1,
};

const actionNameArbitrary = fc.oneof(
  ...Object.entries(WEIGHT_BY_ACTION).map(([name, weight]) => ({
    arbitrary: fc.constant(name as ActionName),
    weight,
  })),
);
const scheduleArbitrary = fc.array(fc.tuple(actionNameArbitrary, fc.nat(99)), {
  maxLength: 120,
  size: 'max',
});

/** Every session is ended, spans its sorted marks, and agrees with its summary and the overview. */
async function expectConsistentSessions(services: TestServices): Promise<void> {
  const entries = await services.database.read(listSessions);
  for (const { session, summary } of entries) {
    const marks = await readSessionMarks(services, session.id);
    const timestamps = [
      session.startedAt,
      ...marks.map(mark => mark.timestamp),
      session.endedAt,
    ];
    expect(timestamps).toEqual([...timestamps].sort());
    expect(marks.map(mark => mark.offsetMs)).toEqual(
      marks.map(
        mark => Date.parse(mark.timestamp) - Date.parse(session.startedAt),
      ),
    );
    expect(summary).toEqual(appendToSummary(EMPTY_MARK_SUMMARY, marks));
  }
  expect(await services.database.read(readSessionOverview)).toEqual({
    sessionCount: entries.length,
    recentSessions: entries.slice(0, 3),
    recordingSessions: [],
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it(
  'stores every mark that the watch confirmed exactly once, unless the user deleted it',
  async () => {
    await fc.assert(
      fc.asyncProperty(scheduleArbitrary, async schedule => {
        const simulation = new SyncSimulation();
        await simulation.restartPhone();
        for (const [actionName, choice] of schedule) {
          await simulation.runAction(actionName, choice);
        }
        await simulation.drainChannel();

        const services = reopenDatabase(simulation.services);
        expect(
          simulation.referenceModel.findViolations(
            await readAllMarks(services),
          ),
        ).toEqual([]);
        expect(simulation.watch.getState().pendingMarkCount).toBe(0);
        await expectConsistentSessions(services);
      }),
      { numRuns: SCHEDULE_COUNT },
    );
  },
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
);
