import { ingestWatchMessages } from '../../src/operations/ingestWatchMessages';
import { addMark } from '../../src/operations/markOperations';
import { MarkRecorder } from '../../src/operations/MarkRecorder';
import { mergeSessions } from '../../src/operations/mergeSessions';
import {
  requireReelSource,
  updateReelFields,
} from '../../src/operations/reelDrafts';
import {
  prepareVideoMarking,
  updateReelVideos,
} from '../../src/operations/videoOperations';
import { listUncheckedVideos } from '../../src/videos/coverage';
import type { VideoRef } from '../../src/videos/model';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { createMarkFixture, getTimestampAt } from '../../test/fixtures/records';
import { createMarkMessage } from '../../test/fixtures/watchMessages';
import { readSeededReel } from '../../test/readDatabase';
import { seedReel } from '../../test/seedReel';
import { seedSession } from '../../test/seedSession';

let services: TestServices;

function setAlignmentState(
  alignmentState: VideoRef['alignmentState'],
): Promise<void> {
  return updateReelVideos(services, 'reel-1', ({ videos }) =>
    videos.map(video => ({ ...video, alignmentState })),
  );
}

async function syncWatchMark(offsetMs = 20_000): Promise<void> {
  await ingestWatchMessages(services, [createMarkMessage(offsetMs)]);
}

async function addMarkWhileWatching(): Promise<void> {
  await addMark(services, {
    sessionId: 'session-1',
    offsetMs: 5000,
    tagId: null,
    note: '',
  });
}

async function countUncheckedVideos(): Promise<number> {
  const { videos, session, marks } = await services.database.read(reader =>
    requireReelSource(reader, 'reel-1'),
  );
  return listUncheckedVideos(videos, session, marks).length;
}

beforeEach(async () => {
  services = createTestServices();
  await seedReel(services, { step: 2 }, []);
  await setAlignmentState('unconfirmed');
});

describe('an unconfirmed video that was opened for marking', () => {
  beforeEach(() => prepareVideoMarking(services, 'reel-1'));

  it('needs no check for a mark made while watching it', async () => {
    await addMarkWhileWatching();
    expect(await countUncheckedVideos()).toBe(0);
  });

  it('needs a check once a watch mark arrives', async () => {
    await syncWatchMark();
    expect(await countUncheckedVideos()).toBe(1);
  });

  it('needs a check once a watch mark joins the marks made while watching', async () => {
    await addMarkWhileWatching();
    await syncWatchMark();
    expect(await countUncheckedVideos()).toBe(1);
  });

  it('needs a check once a mark is tapped on the phone', async () => {
    services.clock.setWallTime(Date.parse(getTimestampAt(20_000)));
    await new MarkRecorder(services).recordTap('session-1', null);
    expect(await countUncheckedVideos()).toBe(1);
  });

  it("needs a check once a merge adds another session's marks", async () => {
    await seedSession(services, [createMarkFixture()], { id: 'session-2' });
    await mergeSessions(services, ['session-1', 'session-2']);
    expect(await countUncheckedVideos()).toBe(1);
  });

  it('needs no check after a merge with a session without marks', async () => {
    await addMarkWhileWatching();
    await seedSession(services, [], { id: 'session-2' });
    await mergeSessions(services, ['session-1', 'session-2']);
    expect(await countUncheckedVideos()).toBe(0);
  });

  it('needs no second check for a further watch mark', async () => {
    await syncWatchMark(20_000);
    await setAlignmentState('confirmed');
    await syncWatchMark(30_000);
    expect(await countUncheckedVideos()).toBe(0);
  });

  it.each([
    ['draft', 2, 2],
    ['draft', 4, 3],
    ['failed', 5, 3],
    ['exporting', 5, 5],
    ['done', 5, 5],
  ] as const)(
    'has its %s reel of step %i at step %i once a watch mark arrives',
    async (state, step, expectedStep) => {
      await updateReelFields(services, 'reel-1', { state, step });
      await syncWatchMark();
      expect((await readSeededReel(services))?.step).toBe(expectedStep);
    },
  );
});

it('does not confirm a video when a watch mark arrives just before marking opens', async () => {
  await syncWatchMark();
  await prepareVideoMarking(services, 'reel-1');
  expect(await countUncheckedVideos()).toBe(1);
});
