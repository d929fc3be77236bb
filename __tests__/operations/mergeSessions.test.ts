import {
  mergeSessions,
  previewMerge,
} from '../../src/operations/mergeSessions';
import { listReels, writeReel } from '../../src/reels/store';
import { listSessions } from '../../src/sessions/store';
import { computeAlignedStartMs } from '../../src/videos/model';
import { listVideos, writeVideo } from '../../src/videos/store';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import {
  createMarkFixture,
  createMarkSeries,
  getTimestampAt,
} from '../../test/fixtures/records';
import { createReelFixture } from '../../test/fixtures/reel';
import { createVideoRefFixture } from '../../test/fixtures/videoRef';
import { readAllSessions, readSessionMarks } from '../../test/readDatabase';
import { seedSession } from '../../test/seedSession';

const sessionIds = ['late', 'early'];
const lateStartedAt = getTimestampAt(60_000);

let services: TestServices;
beforeEach(async () => {
  services = createTestServices();
  await seedSession(
    services,
    [
      createMarkFixture({ id: 'a', offsetMs: 20_000 }),
      createMarkFixture({ id: 'c', offsetMs: 90_000 }),
    ],
    { id: 'early', name: 'First half', source: 'phone' },
  );
  await seedSession(
    services,
    [
      createMarkFixture({ id: 'z', offsetMs: 70_000 }),
      createMarkFixture({ id: 'b', offsetMs: 90_000 }),
    ],
    {
      id: 'late',
      name: 'Second half',
      startedAt: lateStartedAt,
      endedAt: getTimestampAt(200_000),
    },
  );
});

describe('mergeSessions', () => {
  it("leaves one session with the earliest one's name and source, spanning both", async () => {
    await mergeSessions(services, sessionIds);
    expect(await readAllSessions(services)).toMatchObject([
      {
        name: 'First half',
        source: 'phone',
        startedAt: getTimestampAt(0),
        endedAt: getTimestampAt(200_000),
        mergedFrom: ['early', 'late'],
      },
    ]);
  });

  it('sorts marks by timestamp, then id, and recomputes their offsets', async () => {
    const { id } = await mergeSessions(services, sessionIds);
    const marks = await readSessionMarks(services, id);
    expect(marks.map(mark => [mark.id, mark.offsetMs])).toEqual([
      ['a', 20_000],
      ['z', 70_000],
      ['b', 90_000],
      ['c', 90_000],
    ]);
  });

  it('moves reels across', async () => {
    await services.database.write(transaction =>
      writeReel(transaction, createReelFixture({ sessionId: 'late' })),
    );
    const { id } = await mergeSessions(services, sessionIds);
    expect(
      await services.database.read(reader => listReels(reader, id)),
    ).toEqual([createReelFixture({ sessionId: id })]);
  });

  it.each([lateStartedAt, null])(
    'keeps the alignment of a video with createdAt %s',
    async createdAt => {
      const video = createVideoRefFixture({
        sessionId: 'late',
        createdAt,
        alignOffsetMs: 1500,
      });
      await services.database.write(transaction =>
        writeVideo(transaction, video),
      );
      const merged = await mergeSessions(services, sessionIds);
      const videos = await services.database.read(reader =>
        listVideos(reader, merged.id),
      );
      expect(
        videos.map(moved => computeAlignedStartMs(moved, merged.startedAt)),
      ).toEqual([computeAlignedStartMs(video, lateStartedAt)]);
    },
  );

  it('rejects with the refusal', async () => {
    await expect(
      mergeSessions(services, ['early', 'early']),
    ).rejects.toMatchObject({ refusal: { reason: 'sessionMissing' } });
  });
});

describe('previewMerge', () => {
  it('shows the summary that the merge produces', async () => {
    const preview = await previewMerge(services, sessionIds);
    await mergeSessions(services, sessionIds);
    const [merged] = await services.database.read(listSessions);
    expect(preview).toMatchObject({
      merged: { session: { name: 'First half' }, summary: merged?.summary },
    });
  });

  it('changes nothing', async () => {
    const entries = services.keyValueStore.getEntries();
    await previewMerge(services, sessionIds);
    expect(services.keyValueStore.getEntries()).toEqual(entries);
  });

  it('accepts exactly 2,000 marks', async () => {
    await seedSession(services, createMarkSeries(1998), { id: 'large' });
    expect(
      (await previewMerge(services, ['early', 'large'])).refusal,
    ).toBeNull();
  });

  it('refuses more than 2,000 marks', async () => {
    await seedSession(services, createMarkSeries(1999), { id: 'large' });
    expect((await previewMerge(services, ['early', 'large'])).refusal).toEqual({
      reason: 'tooManyMarks',
      markCount: 2001,
    });
  });

  it('names a session that is recording', async () => {
    await seedSession(services, [], {
      id: 'live',
      name: 'Extra time',
      state: 'recording',
      endedAt: null,
    });
    expect((await previewMerge(services, ['early', 'live'])).refusal).toEqual({
      reason: 'recording',
      sessionName: 'Extra time',
    });
  });

  it('names a session that is exporting', async () => {
    await services.database.write(transaction =>
      writeReel(
        transaction,
        createReelFixture({ sessionId: 'late', state: 'exporting' }),
      ),
    );
    expect((await previewMerge(services, sessionIds)).refusal).toEqual({
      reason: 'exporting',
      sessionName: 'Second half',
    });
  });
});
