import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton } from '../../test/controls';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import type { FakeVideo } from '../../test/fakes/FakeVideoLibrary';
import { scrubForward } from '../../test/reelWizard';
import { renderApp } from '../../test/renderApp';

async function startFromVideos(...videos: FakeVideo[]): Promise<TestServices> {
  const services = createTestServices();
  services.videoLibrary.queuePick(...videos);
  await renderApp(services);
  await pressButton(/New Highlight Reel/);
  await pressButton('Start from a video');
  return services;
}

async function openMarking(): Promise<TestServices> {
  const services = await startFromVideos({});
  await screen.findByLabelText('Filmstrip');
  return services;
}

it('turns a mark at the playhead into a clip', async () => {
  await openMarking();
  await scrubForward(6000);
  await pressButton('Mark as Goal');
  await pressButton('Continue with 1 mark');
  expect(await screen.findByText(/00:01–00:09/)).toBeOnTheScreen();
});

it('returns to marking from step 2 once there are marks', async () => {
  await openMarking();
  await pressButton('Mark');
  await screen.findByText('Continue with 1 mark');
  await pressButton('Back');
  await pressButton('Add marks while you watch');
  expect(await screen.findByText('Continue with 1 mark')).toBeOnTheScreen();
});

it('announces a new mark to screen readers', async () => {
  await openMarking();
  await pressButton('Mark as Goal');
  await screen.findByText('Continue with 1 mark');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Last: Goal at 00:00.0',
  );
});

it('counts two taps within 300 ms as one mark', async () => {
  const { clock, haptics } = await openMarking();
  await pressButton('Mark');
  clock.advanceTime(200);
  await pressButton('Mark');
  await screen.findByText('Continue with 1 mark');
  expect(haptics.playHaptic).toHaveBeenCalledTimes(1);
});

it('undoes the mark that was added last', async () => {
  const { clock } = await openMarking();
  await pressButton('Mark as Goal');
  clock.advanceTime(1000);
  await pressButton('Mark as Save');
  await screen.findByText('Continue with 2 marks');
  await pressButton('Undo last mark');
  expect(await screen.findByText('Last: Goal at 00:00.0')).toBeOnTheScreen();
});

it('stores a failed mark at its original position after Retry', async () => {
  const { keyValueStore } = await openMarking();
  keyValueStore.failNextCall('setMany');
  await pressButton('Mark');
  await scrubForward(1000);
  await pressButton('Retry');
  expect(
    await screen.findByText('Last: Untagged at 00:00.0'),
  ).toBeOnTheScreen();
});

it('stays at step 1 and names the file when no pick is usable', async () => {
  await startFromVideos({ fileName: 'hevc.mov', isDecodable: false });
  expect(
    await screen.findByText('hevc.mov can’t be played on this phone'),
  ).toBeOnTheScreen();
  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});
