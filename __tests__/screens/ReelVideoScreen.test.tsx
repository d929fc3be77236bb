import { act, screen, waitFor } from '@testing-library/react-native';
import { listReels } from '../../src/reels/store';
import { expectText, pressButton } from '../../test/controls';
import type { FakeVideo } from '../../test/fakes/FakeVideoLibrary';
import { createMarkFixture, getTimestampAt } from '../../test/fixtures/records';
import { openAlignStep, openVideoStep } from '../../test/reelWizard';
import { seedSession } from '../../test/seedSession';

it('shows how many marks the picked videos cover', async () => {
  const { videoLibrary } = await openVideoStep();
  videoLibrary.queuePick({ startTime: getTimestampAt(30_000) });
  await pressButton('Choose videos');
  expect(
    await screen.findByText('1 of 2 marks are on video'),
  ).toBeOnTheScreen();
});

it('says that aligning a video without a start time may cover more marks', async () => {
  const { videoLibrary } = await openVideoStep();
  videoLibrary.queuePick({ startTime: null });
  await pressButton('Choose videos');
  await expectText('Aligning, in the next step, may add more.');
});

describe('with a second half an hour later', () => {
  const SECOND_HALF_OFFSET_MS = 3_600_000;

  async function pickSecondVideo(
    startOffsetMs: number,
    firstVideo: FakeVideo = {},
  ): Promise<void> {
    const services = await openVideoStep();
    const mark = createMarkFixture({
      id: 'second-half-mark',
      sessionId: 'session-2',
      offsetMs: 10_000,
      timestamp: getTimestampAt(SECOND_HALF_OFFSET_MS + 10_000),
    });
    await act(() =>
      seedSession(services, [mark], {
        id: 'session-2',
        name: 'Second half',
        startedAt: getTimestampAt(SECOND_HALF_OFFSET_MS),
        endedAt: getTimestampAt(SECOND_HALF_OFFSET_MS + 120_000),
      }),
    );
    services.videoLibrary.queuePick(firstVideo, {
      fileName: 'second.mov',
      startTime: getTimestampAt(startOffsetMs),
    });
    await pressButton('Choose videos');
  }

  it('merges the session that a video was filmed during', async () => {
    await pickSecondVideo(SECOND_HALF_OFFSET_MS);
    await expectText('second.mov seems to be from “Second half”');
    await pressButton('Merge');
    await pressButton('Merge sessions');
    await expectText('3 of 3 marks are on video');
  });

  it('offers the merge when an earlier video is from neither session', async () => {
    await pickSecondVideo(SECOND_HALF_OFFSET_MS, {
      fileName: 'warm-up.mov',
      startTime: getTimestampAt(-SECOND_HALF_OFFSET_MS),
    });
    await expectText('second.mov seems to be from “Second half”');
  });

  it('offers no merge for a video from neither session', async () => {
    await pickSecondVideo(5 * SECOND_HALF_OFFSET_MS);
    await expectText('Filmed at another time');
    expect(screen.queryByRole('button', { name: 'Merge' })).toBeNull();
  });
});

it('names a file that is not a video, and keeps the other pick', async () => {
  const { videoLibrary } = await openVideoStep();
  videoLibrary.queuePick(
    { fileName: 'notes.mp4', bytes: Buffer.from('Some notes') },
    {},
  );
  await pressButton('Choose videos');
  expect(
    await screen.findByText('notes.mp4 is not a supported video'),
  ).toBeOnTheScreen();
  expect(screen.getByText('match.mov')).toBeOnTheScreen();
});

it('returns to the empty state when the last video is removed', async () => {
  const { videoLibrary } = await openVideoStep();
  videoLibrary.queuePick({});
  await pressButton('Choose videos');
  await pressButton('Remove match.mov');
  expect(
    await screen.findByText('Add the videos of Sunday five-a-side'),
  ).toBeOnTheScreen();
});

it('offers Retry when the videos cannot be stored', async () => {
  const { videoLibrary, keyValueStore } = await openVideoStep();
  videoLibrary.queuePick({});
  videoLibrary.queuePick({});
  keyValueStore.failNextCall('setMany');
  await pressButton('Choose videos');
  await pressButton('Retry');
  expect(await screen.findByText('match.mov')).toBeOnTheScreen();
});

it('holds Continue until a missing file is picked again', async () => {
  const { videoLibrary } = await openAlignStep({});
  videoLibrary.removeFile('picked/1/match.mov');
  await pressButton('Back');
  await screen.findByText('match.mov is no longer available');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();

  videoLibrary.queuePick({});
  await pressButton('Pick again');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled(),
  );
});

it('discards a draft that is left without a video', async () => {
  const { database } = await openVideoStep();
  await pressButton('Back');
  await waitFor(async () =>
    expect(
      await database.read(reader => listReels(reader, 'session-1')),
    ).toEqual([]),
  );
});

it('leads a session without marks to marking from the video', async () => {
  const { videoLibrary } = await openVideoStep([]);
  videoLibrary.queuePick({});
  await pressButton('Choose videos');
  await pressButton('Mark moments');
  expect(
    await screen.findByRole('button', { name: 'Mark as Goal' }),
  ).toBeOnTheScreen();
});
