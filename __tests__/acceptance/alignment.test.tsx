import { screen } from '@testing-library/react-native';
import { pressButton } from '../../test/controls';
import { createTestServices } from '../../test/createTestServices';
import { createMarkFixture } from '../../test/fixtures/records';
import { openAlignStep, openVideoStep } from '../../test/reelWizard';
import { renderApp } from '../../test/renderApp';
import { seedSession } from '../../test/seedSession';

it('check 8: a nudge of +1 s moves every clip by 1 s', async () => {
  await openAlignStep({});
  expect(screen.getByText('1 of 2 · 00:15.0–00:23.0')).toBeOnTheScreen();

  await pressButton('Move marks 1 s later');

  expect(await screen.findByText('1 of 2 · 00:16.0–00:24.0')).toBeOnTheScreen();
  expect(screen.getByText('00:21.0')).toBeOnTheScreen();
  await pressButton('Continue');
  expect(await screen.findByText(/00:16–00:24/)).toBeOnTheScreen();
  expect(screen.getByText(/00:46–00:54/)).toBeOnTheScreen();
});

it('check 11: denied library access shows the reason and a settings button', async () => {
  const { videoLibrary, systemSettings } = await openVideoStep();
  videoLibrary.isPickingDenied = true;

  await pressButton('Choose videos');

  expect(
    await screen.findByText('Tapreel can’t open your photo library'),
  ).toBeOnTheScreen();
  await pressButton('Open settings');
  expect(systemSettings.openSettings).toHaveBeenCalledTimes(1);
});

it("saves a reel from a phone's own video in six taps", async () => {
  const services = createTestServices();
  await seedSession(services, [createMarkFixture()]);
  services.videoLibrary.queuePick({});
  await renderApp(services);
  await pressButton(/Sunday five-a-side/);

  for (const name of [
    'Make a reel',
    'Choose videos',
    'Continue',
    'Continue',
    'Continue',
    'Export',
  ]) {
    await pressButton(name);
  }

  await screen.findByText('Saved to your library');
  expect(services.videoLibrary.savedFileUris).toHaveLength(1);
});
