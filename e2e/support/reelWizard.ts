import { SAMPLE_LOAD_TIME_MS } from './cameraFiles';
import { getSlider } from './controls';
import { expect, type Preview } from './preview';

/** Loads the sample data at the time that `createCameraFile` assumes, and opens step 1. */
export async function openSessionStep(preview: Preview): Promise<void> {
  // The sample marks need the starter tags, which are stored before Home appears.
  await preview.getButton(/New Highlight Reel/).waitFor();
  await preview.page.clock.setSystemTime(SAMPLE_LOAD_TIME_MS);
  await preview.loadSampleData();
  await preview.pressButton(/New Highlight Reel/);
}

/** Takes a sample session and the sample match from Home to step 4. */
export async function openClipsStep(
  preview: Preview,
  sessionName = 'Sunday five-a-side',
): Promise<void> {
  // The sample marks need the starter tags, which are stored before Home appears.
  await preview.getButton('New Highlight Reel').waitFor();
  await preview.loadSampleData();
  await preview.pressButton('New Highlight Reel');
  await preview.pressButton(new RegExp(sessionName));
  await preview.pressButton('Choose videos');
  await preview.pickSampleMatch();
  await preview.pressButton('Continue');
  await preview.getVisibleText('Step 3 of 5').waitFor();
  await preview.pressButton('Continue');
  await expect(preview.getButton('Mute the reel')).toBeVisible();
}

/** Moves the playhead to 7.75 s of the sample's 45.5 s reel, the middle of its first join. */
export async function seekToFirstJoin(preview: Preview): Promise<void> {
  const bar = getSlider(preview, 'Position in the reel');
  const barWidth = await bar.evaluate(element => element.clientWidth);
  await bar.click({ position: { x: (barWidth * 7.75) / 45.5, y: 24 } });
}
