import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import type { Reel } from '../src/reels/model';
import type { Mark } from '../src/sessions/model';
import { createTestServices, type TestServices } from './createTestServices';
import { pressButton, renderApp } from './renderApp';
import { seedReel } from './seedReel';

interface ClipsStepOptions {
  reel?: Partial<Reel>;
  /** By default two goals and a save, at 20, 80 and 50 s. */
  marks?: Mark[];
  services?: TestServices;
}

/** Resumes a draft at step 4 from Home. */
export async function openClipsStep({
  reel,
  marks,
  services = createTestServices(),
}: ClipsStepOptions = {}): Promise<TestServices> {
  await seedReel(services, reel, marks);
  await renderApp(services);
  await pressButton(/Continue your reel/);
  await screen.findByText(/^\d+ clips? · /);
  return services;
}

export async function pressControl(
  role: 'radio' | 'switch',
  name: string | RegExp,
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Adjusts a slider by one step, as a screen reader does. */
export async function adjustSlider(
  name: string,
  actionName: 'increment' | 'decrement',
): Promise<void> {
  await fireEvent(
    await screen.findByRole('slider', { name }),
    'accessibilityAction',
    { nativeEvent: { actionName } },
  );
}

/** Returns the props of both tracks' players. */
export function getPlayerProps(): Record<string, unknown>[] {
  return screen.getAllByTestId('preview-video').map(video => video.props);
}

/** Emits an event from the first track's player. */
export async function emitPlayerEvent(eventName: string): Promise<void> {
  const [video] = screen.getAllByTestId('preview-video');
  if (video === undefined) {
    throw new Error('No preview player is mounted');
  }
  await fireEvent(video, eventName);
}
