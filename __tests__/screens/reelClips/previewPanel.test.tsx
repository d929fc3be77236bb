import { screen } from '@testing-library/react-native';
import { adjustSlider, expectText, pressButton } from '../../../test/controls';
import { createTestServices } from '../../../test/createTestServices';
import { emitPlayerEvent, getPlayerProps } from '../../../test/previewPlayers';
import { openClipsStep } from '../../../test/reelWizard';

jest.mock('react-native-video', () =>
  jest.requireActual<object>('../../../test/fakes/FakeVideo'),
);

it('mutes both players', async () => {
  await openClipsStep();
  await pressButton('Mute the reel');
  await screen.findByRole('button', { name: 'Turn the sound on' });
  expect(getPlayerProps()).toMatchObject([
    { muted: true, volume: 0 },
    { muted: true, volume: 0 },
  ]);
});

it('limits the buffer of both players', async () => {
  await openClipsStep();
  const player = { source: { bufferConfig: { maxBufferMs: 2000 } } };
  expect(getPlayerProps()).toMatchObject([player, player]);
});

it('pauses when headphones are removed', async () => {
  await openClipsStep();
  await pressButton('Play');
  await emitPlayerEvent('audioBecomingNoisy');
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

it('steps to the next clip with a screen reader', async () => {
  await openClipsStep();
  await adjustSlider('Position in the reel', 'increment');
  await expectText('0:08 / 0:23');
});

it('loads the videos again after a playback error', async () => {
  await openClipsStep();
  await emitPlayerEvent('error');
  await expectText('The preview could not play');
  await pressButton('Retry');
  expect(getPlayerProps()).toMatchObject([
    { positionSec: 15 },
    { positionSec: 45 },
  ]);
});

it('names a missing video, and leads to step 2', async () => {
  const services = createTestServices();
  services.videoLibrary.removeFile('videos/match.mp4');
  await openClipsStep({ services });
  await expectText('match.mp4 is missing');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  await pressButton('Pick it again');
  await expectText(/Step 2 of 5/);
});

it('releases its players on the next step', async () => {
  await openClipsStep();
  await pressButton('Continue');
  await expectText(/Step 5 of 5/);
  expect(
    screen.queryAllByTestId('preview-video', { includeHiddenElements: true }),
  ).toEqual([]);
});
