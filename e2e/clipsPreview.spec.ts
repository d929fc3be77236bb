import type { Page } from '@playwright/test';
import { chooseOption, closeSheet, getSlider } from './support/controls';
import { dragBy } from './support/gestures';
import { expect, test, type Preview } from './support/preview';
import { openClipsStep, seekToFirstJoin } from './support/reelWizard';

/** The sample's pitch has a green level of about 140, and a half-faded frame half of that. */
const MIN_GREEN_LEVEL = 110;

/** Returns every frame that Chromium composites during `action`, as base64 JPEG. */
async function recordFrames(
  page: Page,
  action: () => Promise<void>,
): Promise<string[]> {
  const session = await page.context().newCDPSession(page);
  const frames: string[] = [];
  session.on('Page.screencastFrame', ({ data, sessionId }) => {
    frames.push(data);
    // The last acknowledgement can arrive after the page has closed.
    session.send('Page.screencastFrameAck', { sessionId }).catch(() => {});
  });
  await session.send('Page.startScreencast', { format: 'jpeg', quality: 50 });
  await action();
  await session.send('Page.stopScreencast');
  return frames;
}

/** Returns the mean green level of the middle of the pitch in each frame, over `widthRatio` of it from the left. */
function measureGreenLevels(
  preview: Preview,
  frames: string[],
  widthRatio = 1,
): Promise<number[]> {
  return preview.phone.getByTestId('preview-output').evaluate(
    (output, request) => {
      const { x, y, width, height } = output.getBoundingClientRect();
      return Promise.all(
        request.frames.map(async image => {
          const blob = await (
            await fetch(`data:image/jpeg;base64,${image}`)
          ).blob();
          const context = new OffscreenCanvas(width, height / 4).getContext(
            '2d',
          ) as OffscreenCanvasRenderingContext2D;
          context.drawImage(await createImageBitmap(blob), -x, -y - height / 2);
          const { data } = context.getImageData(
            0,
            0,
            width * request.widthRatio,
            height / 4,
          );
          const greenLevels = data.filter((_, index) => index % 4 === 1);
          return (
            greenLevels.reduce((sum, level) => sum + level, 0) /
            greenLevels.length
          );
        }),
      );
    },
    { frames, widthRatio },
  );
}

function getPlayerPositionsSec(preview: Preview): Promise<number[]> {
  return preview.phone
    .getByTestId('preview-output')
    .locator('video')
    .evaluateAll((videos: HTMLVideoElement[]) =>
      videos.map(video => video.currentTime),
    );
}

async function playJoin(
  preview: Preview,
  transitionName: string,
): Promise<number[]> {
  const frames = await recordFrames(preview.page, async () => {
    await chooseOption(preview, transitionName);
    await preview.getButton('Pause').waitFor();
    await preview.getButton('Play').waitFor();
  });
  expect(frames.length).toBeGreaterThan(5);
  return measureGreenLevels(preview, frames);
}

async function pauseInFirstJoin(
  preview: Preview,
  transitionName: string,
): Promise<void> {
  await openClipsStep(preview);
  await preview.pressButton(/^Transition after Goal at 00:20/);
  await chooseOption(preview, transitionName);
  await preview.getButton('Play').waitFor();
  await closeSheet(preview);
  await seekToFirstJoin(preview);
}

async function captureFrame({ page }: Preview): Promise<string> {
  return (await page.screenshot({ type: 'jpeg' })).toString('base64');
}

for (const [clipLabel, incomingTrack, incomingStartSec] of [
  ['Goal at 00:20', 1, 30],
  ['Skill at 00:35', 0, 45],
] as const) {
  test(`a join onto track ${incomingTrack} shows no black frame`, async ({
    preview,
  }) => {
    await openClipsStep(preview);
    await preview.pressButton(new RegExp(`^Transition after ${clipLabel}`));
    await expect
      .poll(() => getPlayerPositionsSec(preview))
      .toContain(incomingStartSec);

    for (const transitionName of ['Cut', 'Crossfade', 'Slide left', 'Wipe']) {
      const greenLevels = await playJoin(preview, transitionName);
      expect(Math.min(...greenLevels), transitionName).toBeGreaterThan(
        MIN_GREEN_LEVEL,
      );
      const positionsSec = await getPlayerPositionsSec(preview);
      expect(positionsSec[incomingTrack], transitionName).toBeGreaterThan(
        incomingStartSec,
      );
    }
  });
}

test('the playhead in the middle of a fade shows its background', async ({
  preview,
}) => {
  await pauseInFirstJoin(preview, 'Fade to white');

  await expect(async () => {
    const frames = [await captureFrame(preview)];
    const [greenLevel] = await measureGreenLevels(preview, frames);
    expect(greenLevel).toBeGreaterThan(220);
  }).toPass({ timeout: 20_000 });
});

test('a clip outside its transitions plays at full volume', async ({
  preview,
}) => {
  await openClipsStep(preview);

  await expect(
    preview.phone.getByTestId('preview-output').locator('video').first(),
  ).toHaveJSProperty('volume', 1);
});

test('the middle of a blur does not darken at its edge', async ({
  preview,
}) => {
  await pauseInFirstJoin(preview, 'Blur');

  await expect(async () => {
    const frames = [await captureFrame(preview)];
    const [edgeLevel] = await measureGreenLevels(preview, frames, 0.01);
    expect(edgeLevel).toBeGreaterThan(MIN_GREEN_LEVEL);
  }).toPass({ timeout: 20_000 });
});

test('dragging a handle outward extends the clip, and the player shows the new edge', async ({
  preview,
}) => {
  await openClipsStep(preview);
  await preview.pressButton(/^Goal at 00:20/);

  await dragBy(getSlider(preview, 'Start of the clip'), -120);

  await expect(preview.getVisibleText('00:11–00:23 · 12.0 s')).toBeVisible();
  await expect(preview.getVisibleText('6 clips · 0:49')).toBeVisible();
  await expect
    .poll(async () => (await getPlayerPositionsSec(preview))[0])
    .toBe(11);
});

test('dragging a handle inward leaves the clip 1 s', async ({ preview }) => {
  await openClipsStep(preview);
  await preview.pressButton(/^Goal at 00:20/);

  await dragBy(getSlider(preview, 'End of the clip'), -200);

  await expect(preview.getVisibleText('00:15–00:16 · 1.0 s')).toBeVisible();
});
