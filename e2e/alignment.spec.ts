import { createCameraFile } from './support/cameraFiles';
import { getSlider } from './support/controls';
import { dragBy } from './support/gestures';
import { expect, test, type Preview } from './support/preview';
import { openSessionStep } from './support/reelWizard';

/** The filmstrip's scale. */
const PIXELS_PER_SECOND = 18;

function getPlayerTimeSec({ phone }: Preview): Promise<number> {
  return phone
    .locator('video')
    .evaluate((video: HTMLVideoElement) =>
      video.seeking ? NaN : video.currentTime,
    );
}

async function expectPlayerTime(
  preview: Preview,
  timeSec: number,
): Promise<void> {
  await expect.poll(() => getPlayerTimeSec(preview)).toBeCloseTo(timeSec, 0.7);
}

/** Opens step 3 with a camera whose clock is 7 s fast, so that the mark at 20 s is shown at 13 s. */
async function openAlignStep(preview: Preview): Promise<void> {
  await openSessionStep(preview);
  await preview.pressButton(/Sunday five-a-side/);
  await preview.pressButton('Choose videos');
  await preview.pickFiles([createCameraFile('C0042.MP4', 7)]);
  await preview.pressButton('Continue');
  await expectPlayerTime(preview, 13);
}

test('scrubbing to a mark corrects a wrong camera clock', async ({
  preview,
}) => {
  await openAlignStep(preview);

  await dragBy(getSlider(preview, 'Filmstrip'), -7 * PIXELS_PER_SECOND);
  await expectPlayerTime(preview, 20);
  await preview.pressButton('Use this frame');

  await expect(preview.getVisibleText('Alignment confirmed')).toBeVisible();
  await preview.pressButton('Next mark');
  await expectPlayerTime(preview, 35);
});

test('the coarse scrubber reaches any part of the video', async ({
  preview,
}) => {
  await openAlignStep(preview);
  await dragBy(getSlider(preview, 'Position in the whole video'), 0);
  await expectPlayerTime(preview, 60);
});

test('Play shows the clip around the mark, then returns to the mark', async ({
  preview,
}) => {
  await openAlignStep(preview);
  await preview.pressButton('Play');
  await expect.poll(() => getPlayerTimeSec(preview)).toBeLessThan(12);
  await expect(preview.getButton('Play')).toBeVisible();
  await expectPlayerTime(preview, 13);
});

test('marks made while watching a video become clips', async ({ preview }) => {
  await preview.pressButton(/New Highlight Reel/);
  await preview.pressButton('Start from a video');
  await preview.pickSampleMatch();
  await dragBy(getSlider(preview, 'Position in the whole video'), 0);
  await preview.pressButton('Mark as Goal');
  await expect(preview.getVisibleText('Last: Goal at 01:00.0')).toBeVisible();

  await preview.pressButton('Speed 1×');
  await preview.pressButton('Play');
  await expect(preview.phone.locator('video')).toHaveJSProperty(
    'playbackRate',
    2,
  );
  await expect.poll(() => getPlayerTimeSec(preview)).toBeGreaterThan(70);
  await preview.pressButton('Mark');
  await preview.pressButton('Continue with 2 marks');

  await expect(preview.getVisibleText('Step 4 of 5')).toBeVisible();
  await expect(preview.getVisibleText('2 clips')).toBeVisible();
  await expect(preview.getVisibleText(/00:55.*01:03/)).toBeVisible();
});

test('the nudges are in view on a small phone', async ({ page, preview }) => {
  await page.goto('/?size=360x640');
  await openAlignStep(preview);
  await expect(preview.getButton('Move marks 1 s later')).toBeInViewport({
    ratio: 1,
  });
});
