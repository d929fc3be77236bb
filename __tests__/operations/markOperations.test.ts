import {
  addMark,
  deleteMark,
  restoreMark,
  updateMark,
} from '../../src/operations/markOperations';
import { listSessions } from '../../src/sessions/store';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import {
  createMarkFixture,
  createMarkSeries,
  getTimestampAt,
} from '../../test/fixtures/records';
import { readAllSessions, readSessionMarks } from '../../test/readDatabase';
import { seedSession } from '../../test/seedSession';

const marks = [20_000, 50_000].map(offsetMs => createMarkFixture({ offsetMs }));
const location = { sessionId: 'session-1', markId: 'mark-20000' };
const draft = {
  sessionId: 'session-1',
  offsetMs: 30_000,
  tagId: null,
  note: '',
};

let services: TestServices;
beforeEach(async () => {
  services = createTestServices();
  await seedSession(services, marks);
});

async function readOffsetsMs(): Promise<number[]> {
  return (await readSessionMarks(services)).map(mark => mark.offsetMs);
}

describe('addMark', () => {
  it('inserts in time order', async () => {
    await addMark(services, draft);
    expect(await readOffsetsMs()).toEqual([20_000, 30_000, 50_000]);
  });

  it('moves the start back for a moment before it', async () => {
    await addMark(services, { ...draft, offsetMs: -5000 });
    expect(await readOffsetsMs()).toEqual([0, 25_000, 55_000]);
  });

  it('moves the end forward for a moment after it', async () => {
    await addMark(services, { ...draft, offsetMs: 130_000 });
    expect(await readAllSessions(services)).toMatchObject([
      { endedAt: getTimestampAt(130_000) },
    ]);
  });

  it('rejects a note over 200 characters and stores nothing', async () => {
    await expect(
      addMark(services, { ...draft, note: 'x'.repeat(201) }),
    ).rejects.toThrow('note');
    expect(await readSessionMarks(services)).toEqual(marks);
  });

  it('rejects mark 2,001', async () => {
    await seedSession(services, createMarkSeries(2000), { id: 'full' });
    await expect(
      addMark(services, { ...draft, sessionId: 'full' }),
    ).rejects.toMatchObject({ code: 'markLimitReached' });
  });
});

describe('updateMark', () => {
  it('changes timestamp and offsetMs together, and sorts again', async () => {
    await updateMark(services, { ...location, changes: { offsetMs: 60_000 } });
    expect((await readSessionMarks(services))[1]).toMatchObject({
      id: 'mark-20000',
      offsetMs: 60_000,
      timestamp: getTimestampAt(60_000),
    });
  });

  it.each([
    [-1000, [0, 50_000]],
    [999_000, [50_000, 120_000]],
  ])(
    'clamps offsetMs %i to the session',
    async (offsetMs, expectedOffsetsMs) => {
      await updateMark(services, { ...location, changes: { offsetMs } });
      expect(await readOffsetsMs()).toEqual(expectedOffsetsMs);
    },
  );

  it('updates the counts when the tag changes', async () => {
    await updateMark(services, { ...location, changes: { tagId: 'tag-goal' } });
    const [entry] = await services.database.read(listSessions);
    expect(entry?.summary).toMatchObject({
      untaggedCount: 1,
      markCountByTagId: { 'tag-goal': 1 },
    });
  });

  it('rejects a mark that does not exist', async () => {
    await expect(
      updateMark(services, { ...location, markId: 'absent', changes: {} }),
    ).rejects.toMatchObject({ code: 'markMissing' });
  });
});

describe('deleteMark', () => {
  it('removes the mark', async () => {
    await deleteMark(services, location);
    expect(await readOffsetsMs()).toEqual([50_000]);
  });

  it('is undone once by restoreMark, however often that is called', async () => {
    const mark = await deleteMark(services, location);
    await Promise.all([
      restoreMark(services, mark),
      restoreMark(services, mark),
    ]);
    expect(await readSessionMarks(services)).toEqual(marks);
  });
});
