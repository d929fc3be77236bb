import { storeCorrection } from '../../src/operations/correctAlignment';
import { addMark } from '../../src/operations/markOperations';
import { requireReelSource } from '../../src/operations/reelDrafts';
import { computeVideoOffsetMs } from '../../src/videos/coverage';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { createMarkFixture } from '../../test/fixtures/records';
import { seedReel } from '../../test/seedReel';

const DAY_MS = 86_400_000;

let services: TestServices;

function nudgeVideo(
  deltaMs: number,
  shouldKeepVideoMarks = true,
): Promise<void> {
  return storeCorrection(services, 'reel-1', {
    videoId: 'video-1',
    correction: { type: 'nudge', deltaMs },
    isForCamera: true,
    shouldKeepVideoMarks,
  });
}

function readSource() {
  return services.database.read(reader => requireReelSource(reader, 'reel-1'));
}

/** Returns the position of each mark in the video, by the mark's origin. */
async function readPositionsMs(): Promise<Record<string, number>> {
  const { videos, session, marks } = await readSource();
  const [videoOffsetMs = NaN] = videos.map(video =>
    computeVideoOffsetMs(video, session),
  );
  return Object.fromEntries(
    marks.map(mark => [mark.origin, mark.offsetMs - videoOffsetMs]),
  );
}

beforeEach(async () => {
  services = createTestServices();
  await seedReel(services, { step: 3 }, [
    createMarkFixture({ offsetMs: 50_000, origin: 'watch' }),
  ]);
  await addMark(services, {
    sessionId: 'session-1',
    offsetMs: 10_000,
    tagId: null,
    note: '',
    videoRefId: 'video-1',
  });
});

it('keeps a mark that was made on the video on its frame', async () => {
  await nudgeVideo(3000);
  expect(await readPositionsMs()).toEqual({ phone: 10_000, watch: 53_000 });
});

it('keeps that mark on its frame when its new time precedes the session', async () => {
  await nudgeVideo(30_000);
  expect(await readPositionsMs()).toEqual({ phone: 10_000, watch: 80_000 });
});

it('keeps that mark on its frame when it passes another mark', async () => {
  await nudgeVideo(-45_000);
  expect(await readPositionsMs()).toEqual({ phone: 10_000, watch: 5000 });
});

it('moves every mark without shouldKeepVideoMarks', async () => {
  await nudgeVideo(3000, false);
  expect(await readPositionsMs()).toEqual({ phone: 13_000, watch: 53_000 });
});

it('changes neither marks nor session when the video moves to another day and back', async () => {
  const { session, marks } = await readSource();
  await nudgeVideo(DAY_MS);
  await nudgeVideo(-DAY_MS);
  expect(await readSource()).toMatchObject({ session, marks });
});
