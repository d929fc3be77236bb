import {
  PURGE_DELAY_MS,
  startCleanupSchedule,
} from '../../src/operations/cleanup';
import {
  deleteSessions,
  purgeDeletedSessions,
  restoreSessions,
} from '../../src/operations/deleteSessions';
import { runStartup } from '../../src/operations/runStartup';
import { startPhoneSession } from '../../src/operations/sessionOperations';
import { listUnfinishedReels, writeReel } from '../../src/reels/store';
import { writeVideo } from '../../src/videos/store';
import {
  createTestServices,
  reopenDatabase,
  type TestServices,
} from '../../test/createTestServices';
import { createMarkSeries } from '../../test/fixtures/records';
import { createReelFixture } from '../../test/fixtures/reel';
import { createVideoRefFixture } from '../../test/fixtures/videoRef';
import { readAllSessions, readSessionMarks } from '../../test/readDatabase';
import { seedSession } from '../../test/seedSession';

let services: TestServices;
beforeEach(async () => {
  services = createTestServices();
  await seedSession(services, createMarkSeries(120));
  await services.database.write(async transaction => {
    await writeVideo(transaction, createVideoRefFixture());
    await writeReel(transaction, createReelFixture());
  });
  await services.fileStore.writeTextFile(
    'reels/reel-1/reel.mp4',
    'placeholder',
  );
});

describe('deleteSessions', () => {
  it('hides the session', async () => {
    await deleteSessions(services, ['session-1']);
    expect(await readAllSessions(services)).toEqual([]);
  });

  it("hides the session's drafts", async () => {
    await deleteSessions(services, ['session-1']);
    expect(await services.database.read(listUnfinishedReels)).toEqual([]);
  });

  it("cancels the session's export", async () => {
    const cancelRender = jest.spyOn(services.reelRenderer, 'cancelRender');
    await services.database.write(transaction =>
      writeReel(transaction, createReelFixture({ state: 'exporting' })),
    );
    await deleteSessions(services, ['session-1']);
    expect(cancelRender).toHaveBeenCalledTimes(1);
  });
});

describe('restoreSessions', () => {
  it('brings back the marks', async () => {
    await deleteSessions(services, ['session-1']);
    await restoreSessions(services, ['session-1']);
    expect(await readSessionMarks(services)).toEqual(createMarkSeries(120));
  });

  it('exempts the session from the next purge', async () => {
    await deleteSessions(services, ['session-1']);
    await restoreSessions(services, ['session-1']);
    await purgeDeletedSessions(services);
    expect(services.videoLibrary.releasedAssetUris).toEqual([]);
  });

  it('ends a recording session when the device has since started another', async () => {
    const { id } = await startPhoneSession(services);
    await deleteSessions(services, [id]);
    services.clock.advanceTime(1000);
    await startPhoneSession(services);
    await restoreSessions(services, [id]);
    const sessions = await readAllSessions(services);
    expect(sessions.map(({ state }) => state)).toEqual([
      'recording',
      'ended',
      'ended',
    ]);
  });

  it('rejects after the purge', async () => {
    await deleteSessions(services, ['session-1']);
    await purgeDeletedSessions(services);
    await expect(
      restoreSessions(services, ['session-1']),
    ).rejects.toMatchObject({ code: 'sessionMissing' });
  });
});

describe('purgeDeletedSessions', () => {
  beforeEach(() => deleteSessions(services, ['session-1']));

  it('leaves only a tombstone of the session', async () => {
    await purgeDeletedSessions(services);
    const entries = Object.entries(services.keyValueStore.getEntries());
    expect(entries.filter(entry => entry.join().includes('session-1'))).toEqual(
      [
        [
          'sessionTombstone/session-1',
          '{"deletedAt":"2027-01-10T09:55:00.000Z"}',
        ],
      ],
    );
  });

  it("deletes the reels' files", async () => {
    await purgeDeletedSessions(services);
    expect(services.fileStore.textByPath.size).toBe(0);
  });

  it('keeps a video that another session refers to', async () => {
    await services.database.write(transaction =>
      writeVideo(
        transaction,
        createVideoRefFixture({ id: 'video-2', sessionId: 'session-2' }),
      ),
    );
    await purgeDeletedSessions(services);
    expect(services.videoLibrary.releasedAssetUris).toEqual([]);
  });

  it('is not blocked by a video that cannot be released', async () => {
    jest
      .spyOn(services.videoLibrary, 'releaseVideo')
      .mockRejectedValue(new Error('Release failed'));
    await purgeDeletedSessions(services);
    expect(services.keyValueStore.textByKey.has('session/session-1')).toBe(
      false,
    );
  });

  it('releases the video at the next launch when the app was killed first', async () => {
    await runStartup(reopenDatabase(services));
    expect(services.videoLibrary.releasedAssetUris).toEqual([
      'videos/match.mp4',
    ]);
  });
});

describe('startCleanupSchedule', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each([
    [PURGE_DELAY_MS - 1, 0],
    [PURGE_DELAY_MS, 1],
  ])(
    '%i ms after a deletion has released %i videos',
    async (delayMs, expectedCount) => {
      startCleanupSchedule(services, () => false);
      await deleteSessions(services, ['session-1']);
      await jest.advanceTimersByTimeAsync(delayMs);
      expect(services.videoLibrary.releasedAssetUris).toHaveLength(
        expectedCount,
      );
    },
  );
});
