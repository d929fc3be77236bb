import { screen, waitFor } from '@testing-library/react-native';
import { listReels } from '../../src/reels/store';
import { pressButton } from '../../test/controls';
import { getTimestampAt } from '../../test/fixtures/records';
import { openAlignStep, openVideoStep } from '../../test/reelWizard';

it('shows how many marks the picked videos cover', async () => {
  const { videoLibrary } = await openVideoStep();
  videoLibrary.queuePick({ startTime: getTimestampAt(30_000) });
  await pressButton('Choose videos');
  expect(
    await screen.findByText('1 of 2 marks are on video'),
  ).toBeOnTheScreen();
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
