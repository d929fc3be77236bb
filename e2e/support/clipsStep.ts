import type { Locator } from '@playwright/test';
import { expect, type Preview } from './preview';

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

export async function chooseOption(
  preview: Preview,
  name: string | RegExp,
): Promise<void> {
  await preview.phone.getByRole('radio', { name, exact: true }).click();
}

/** Closes the open sheet by a tap on the header above it. */
export async function closeSheet(preview: Preview): Promise<void> {
  await preview.phone.click({ position: { x: 180, y: 60 } });
  await expect(preview.phone.getByRole('dialog')).toBeHidden();
}

export function getSlider(preview: Preview, name: string): Locator {
  return preview.phone.getByRole('slider', { name, exact: true });
}

/** Drags from the center of `target`, and leaves the mouse button down. */
export async function startDrag(
  target: Locator,
  distanceX: number,
): Promise<void> {
  const { mouse } = target.page();
  await target.hover();
  const { x, y } = await target.evaluate(element => {
    const box = element.getBoundingClientRect();
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  });
  await mouse.down();
  await mouse.move(x + distanceX, y, { steps: 20 });
}

export async function dragBy(
  target: Locator,
  distanceX: number,
): Promise<void> {
  await startDrag(target, distanceX);
  await target.page().mouse.up();
}

/** Moves the playhead to 7.75 s of the sample's 45.5 s reel, the middle of its first join. */
export async function seekToFirstJoin(preview: Preview): Promise<void> {
  const bar = getSlider(preview, 'Position in the reel');
  const barWidth = await bar.evaluate(element => element.clientWidth);
  await bar.click({ position: { x: (barWidth * 7.75) / 45.5, y: 24 } });
}
