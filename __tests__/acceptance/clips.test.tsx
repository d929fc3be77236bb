import { screen, waitFor } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { pressButton, pressControl } from '../../test/controls';
import { getPlayerProps } from '../../test/previewPlayers';
import { openAlignStep, openClipsStep } from '../../test/reelWizard';

jest.mock('react-native-video', () =>
  jest.requireActual<object>('../../test/fakes/FakeVideo'),
);

it('check 7: a mark at 00:20 with 5 s before and 3 s after gives a clip from 15 to 23 s', async () => {
  await openAlignStep({});

  await pressButton('Continue');

  expect(await screen.findByText('00:15–00:23 · 8.0 s')).toBeOnTheScreen();
  expect(getPlayerProps()[0]).toMatchObject({ positionSec: 15 });
});

it('check 9: the picker shows 12 transitions', async () => {
  await openClipsStep();

  await pressButton('Transition after Goal at 00:20: Crossfade');

  expect(await screen.findAllByRole('radio')).toHaveLength(12);
});

it('check 9: the preview plays the chosen transition', async () => {
  const { clock } = await openClipsStep();
  await pressButton('Transition after Goal at 00:20: Crossfade');

  await pressControl('radio', 'Slide left');
  await screen.findByRole('radio', { name: 'Slide left', checked: true });
  expect(getPlayerProps()).toMatchObject([
    { positionSec: expect.closeTo(21.8) as number, paused: false },
    { positionSec: 45, paused: true },
  ]);

  // Pausing at the join's midpoint holds the layers where the clock is.
  clock.advanceTime(950);
  await waitFor(() =>
    expect(getPlayerProps()).toMatchObject([
      { paused: false },
      { paused: false },
    ]),
  );
  await pressButton('Pause');
  await waitFor(() =>
    expect(
      screen.getAllByTestId('track-layer').map(getAnimatedStyle),
    ).toMatchObject([
      {
        opacity: 1,
        transform: [{ translateX: expect.closeTo(-179) as number }, {}, {}],
      },
      {
        opacity: 1,
        transform: [{ translateX: expect.closeTo(179) as number }, {}, {}],
      },
    ]),
  );
});
