import { createSessionFromVideos } from '../../src/operations/createSessionFromVideos';
import { importVideos } from '../../src/operations/importVideos';
import {
  openReelDraft,
  requireReelSource,
  updateReelFields,
} from '../../src/operations/reelDrafts';
import {
  removeVideo,
  updateReelVideos,
} from '../../src/operations/videoOperations';
import { computeVideoOffsetMs } from '../../src/videos/coverage';
import { createTestServices } from '../../test/createTestServices';
import type { FakeVideo } from '../../test/fakes/FakeVideoLibrary';
import { buildMp4, createGoProOptions } from '../../test/fixtures/mp4File';
import { getTimestampAt } from '../../test/fixtures/records';
import { seedSession } from '../../test/seedSession';

const FIRST_ASSET_URI = 'picked/1/match.mov';
const ignoreProgress = () => undefined;

async function createDraft() {
  const services = createTestServices();
  await seedSession(services);
  const { id: reelId } = await openReelDraft(services, 'session-1');
  return {
    services,
    reelId,
    releasedAssetUris: services.videoLibrary.releasedAssetUris,
    pickVideos: (...videos: FakeVideo[]) => {
      services.videoLibrary.queuePick(...videos);
      return importVideos(services, reelId, ignoreProgress);
    },
    readVideos: async (id = reelId) =>
      (await services.database.read(reader => requireReelSource(reader, id)))
        .videos,
    setOffset: (alignOffsetMs: number) =>
      updateReelVideos(services, reelId, ({ videos }) =>
        videos.map(video => ({
          ...video,
          alignOffsetMs,
          alignmentState: 'confirmed',
        })),
      ),
  };
}

function createChapter(number: number, durationMs: number): FakeVideo {
  return {
    fileName: `GX0${number}0042.MP4`,
    bytes: buildMp4({ ...createGoProOptions(getTimestampAt(0)), durationMs }),
  };
}

describe('importVideos', () => {
  it('stores the resolved start and the format', async () => {
    const { pickVideos, readVideos } = await createDraft();
    await pickVideos({ startTime: getTimestampAt(5000), durationMs: 30_000 });
    expect(await readVideos()).toMatchObject([
      {
        createdAt: getTimestampAt(5000),
        durationMs: 30_000,
        width: 1920,
        alignmentState: 'automatic',
      },
    ]);
  });

  it.each<[string, FakeVideo]>([
    ['notVideo', { bytes: Buffer.from('Not a video at all') }],
    ['damaged', { bytes: buildMp4().subarray(0, 200) }],
    ['undecodable', { isDecodable: false }],
  ])(
    'names and releases a pick that is rejected as %s',
    async (reason, video) => {
      const { pickVideos, releasedAssetUris } = await createDraft();
      const { rejectedVideos } = await pickVideos(video);
      expect(rejectedVideos).toEqual([{ fileName: 'match.mov', reason }]);
      expect(releasedAssetUris).toEqual([FIRST_ASSET_URI]);
    },
  );

  it('keeps one of two equal files in a pick', async () => {
    const { pickVideos, readVideos } = await createDraft();
    await pickVideos({}, {});
    expect(await readVideos()).toHaveLength(1);
  });

  it('releases the second copy of a file that the reel already has', async () => {
    const { pickVideos, releasedAssetUris } = await createDraft();
    await pickVideos({});
    const { rejectedVideos } = await pickVideos({});
    expect(rejectedVideos).toMatchObject([{ reason: 'duplicate' }]);
    expect(releasedAssetUris).toEqual(['picked/2/match.mov']);
  });

  it('keeps the alignment of a missing file that is picked again', async () => {
    const { services, pickVideos, readVideos, setOffset } = await createDraft();
    await pickVideos({});
    await setOffset(400);
    services.videoLibrary.removeFile(FIRST_ASSET_URI);
    await pickVideos({});
    expect(await readVideos()).toMatchObject([
      { assetUri: 'picked/2/match.mov', alignOffsetMs: 400 },
    ]);
  });

  it('releases the picks when the write fails', async () => {
    const { services, pickVideos, releasedAssetUris } = await createDraft();
    services.keyValueStore.failNextCall('setMany');
    await expect(pickVideos({})).rejects.toThrow();
    expect(releasedAssetUris).toEqual([FIRST_ASSET_URI]);
  });

  it('succeeds when a rejected pick cannot be released', async () => {
    const { services, pickVideos } = await createDraft();
    jest
      .spyOn(services.videoLibrary, 'releaseVideo')
      .mockRejectedValue(new Error('Release failed'));
    const { reel } = await pickVideos({}, { isDecodable: false });
    expect(reel?.videoRefIds).toHaveLength(1);
  });

  it("gives a later chapter its offset and the camera's correction", async () => {
    const { pickVideos, readVideos, setOffset } = await createDraft();
    await pickVideos(createChapter(1, 60_000));
    await setOffset(3000);
    await pickVideos(createChapter(2, 20_000));
    expect((await readVideos())[1]).toMatchObject({
      createdAt: getTimestampAt(60_000),
      alignOffsetMs: 3000,
    });
  });

  it('moves a chapter when the one before it is picked afterwards', async () => {
    const { pickVideos, readVideos } = await createDraft();
    await pickVideos(createChapter(2, 20_000));
    await pickVideos(createChapter(1, 60_000));
    expect((await readVideos())[0]?.createdAt).toBe(getTimestampAt(60_000));
  });

  it('places an earlier chapter before one that the user has aligned', async () => {
    const { pickVideos, readVideos, setOffset } = await createDraft();
    await pickVideos(createChapter(2, 20_000));
    await setOffset(-65_000);
    await pickVideos(createChapter(1, 60_000));
    expect((await readVideos()).map(video => video.alignOffsetMs)).toEqual([
      -5000, -5000,
    ]);
  });
});

describe('removeVideo', () => {
  it('releases a video with its last reel', async () => {
    const { services, reelId, pickVideos, releasedAssetUris } =
      await createDraft();
    const [videoId = ''] = (await pickVideos({})).reel?.videoRefIds ?? [];
    await removeVideo(services, { reelId, videoId });
    expect(releasedAssetUris).toEqual([FIRST_ASSET_URI]);
  });

  it('keeps a video that a finished reel of the session uses', async () => {
    const { services, reelId, pickVideos, readVideos, releasedAssetUris } =
      await createDraft();
    await pickVideos({});
    await updateReelFields(services, reelId, { state: 'done' });
    const { id, videoRefIds } = await openReelDraft(services, 'session-1');
    await removeVideo(services, { reelId: id, videoId: videoRefIds[0] ?? '' });
    expect(await readVideos(id)).toEqual([]);
    expect(releasedAssetUris).toEqual([]);
  });
});

describe('createSessionFromVideos', () => {
  async function createSession(...videos: FakeVideo[]) {
    const services = createTestServices();
    services.videoLibrary.queuePick(...videos);
    const { reel } = await createSessionFromVideos(services, ignoreProgress);
    return services.database.read(reader =>
      requireReelSource(reader, reel?.id ?? ''),
    );
  }

  it('spans the videos', async () => {
    const { session } = await createSession(
      { startTime: getTimestampAt(600_000) },
      {},
    );
    expect(session).toMatchObject({
      startedAt: getTimestampAt(0),
      endedAt: getTimestampAt(720_000),
      state: 'ended',
    });
  });

  it('lays videos without a start time end to end', async () => {
    const { session, videos } = await createSession(
      { startTime: null, durationMs: 30_000 },
      { startTime: null, durationMs: 20_000 },
    );
    expect(videos.map(video => computeVideoOffsetMs(video, session))).toEqual([
      0, 30_001,
    ]);
  });
});
