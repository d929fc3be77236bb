import { screen } from '@testing-library/react-native';
import type { Reel } from '../src/reels/model';
import type { Mark } from '../src/sessions/model';
import { adjustSlider, pressButton } from './controls';
import { createTestServices, type TestServices } from './createTestServices';
import type { FakeVideo } from './fakes/FakeVideoLibrary';
import { createMarkFixture } from './fixtures/records';
import { renderApp } from './renderApp';
import { seedReel } from './seedReel';
import { seedSession } from './seedSession';

/** Goes from Home to step 2 of the two-minute session fixture, with a mark at each offset. */
export async function openVideoStep(
  markOffsetsMs = [20_000, 50_000],
): Promise<TestServices> {
  const services = createTestServices();
  await seedSession(
    services,
    markOffsetsMs.map(offsetMs => createMarkFixture({ offsetMs })),
  );
  await renderApp(services);
  await pressButton(/New Highlight Reel/);
  await pressButton(/Sunday five-a-side/);
  await screen.findByText(/Step 2 of 5/);
  return services;
}

/** Goes on to step 3 with `videos`. The session has marks at 20 s and 50 s. */
export async function openAlignStep(
  ...videos: FakeVideo[]
): Promise<TestServices> {
  const services = await openVideoStep();
  services.videoLibrary.queuePick(...videos);
  await pressButton('Choose videos');
  await pressButton('Continue');
  await screen.findByText(/Step 3 of 5/);
  return services;
}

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

/** Moves the playhead forward in steps of 0.5 s, as a screen reader does. */
export async function scrubForward(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 500) {
    await adjustSlider('Filmstrip', 'increment');
  }
}
