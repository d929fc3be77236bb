import {
  chooseOption,
  closeSheet,
  getSlider,
} from '../../e2e/support/controls';
import { dragBy, startDrag } from '../../e2e/support/gestures';
import { openClipsStep, seekToFirstJoin } from '../../e2e/support/reelWizard';
import { test } from './capture';

test('clips: editing', async ({ preview, page, capture }) => {
  await openClipsStep(preview);
  await capture('clips-list');

  await preview.phone
    .getByRole('switch', { name: /^Include Save at 00:50/ })
    .click();
  await preview.pressButton(/^Skill at 00:35/);
  await capture('clips-selected');

  await startDrag(getSlider(preview, 'Start of the clip'), -40);
  await capture('clips-trimming');
  await page.mouse.up();

  await preview.pressButton(/^Transition after Goal at 00:20/);
  await capture('clips-transition-picker');
  await chooseOption(preview, 'Slide left');
  await capture('clips-transition-chosen');
  await closeSheet(preview);

  await preview.pressButton('Timing');
  await capture('clips-timing');
  await closeSheet(preview);

  await preview.pressButton('Order');
  await preview.pressButton('Later');
  await capture('clips-order');
  await closeSheet(preview);

  await preview.pressButton('Tags');
  await capture('clips-tags');
  for (const tagName of ['Goal', 'Save', 'Skill', 'Mistake']) {
    await preview.phone
      .getByRole('switch', { name: `Include ${tagName}`, exact: true })
      .click();
  }
  await closeSheet(preview);
  await capture('clips-nothing-included');
});

test('clips: the middle of a join', async ({ preview, capture }) => {
  await openClipsStep(preview);
  for (const transitionName of ['Slide up', 'Zoom in', 'Wipe', 'Blur']) {
    await preview.pressButton(/^Transition after Goal at 00:20/);
    await chooseOption(preview, transitionName);
    await closeSheet(preview);
    await preview.getButton('Play').waitFor();
    await seekToFirstJoin(preview);
    await capture(
      `clips-join-${transitionName.toLowerCase().replace(' ', '-')}`,
    );
  }
});

test('clips: shape and length', async ({ preview, capture }) => {
  await openClipsStep(preview);
  await preview.pressButton('Shape');
  await chooseOption(preview, '1:1');
  await chooseOption(preview, 'Fit');
  await capture('clips-shape-fit');
  await chooseOption(preview, '9:16');
  await chooseOption(preview, 'Fill');
  await capture('clips-shape-fill');
  await closeSheet(preview);

  await preview.pressButton('Length');
  await capture('clips-length');
  await chooseOption(preview, '15 s');
  await capture('clips-length-fitted');
  await closeSheet(preview);

  await dragBy(getSlider(preview, 'Crop'), -60);
  await preview.pressButton('Mute the reel');
  await capture('clips-crop');
});

test('clips: a long session', async ({ preview, capture }) => {
  await openClipsStep(preview, 'Serve practice');
  await preview.pressButton('Timing');
  for (let count = 0; count < 4; count += 1) {
    await preview.pressButton('Increase Before a mark');
  }
  await closeSheet(preview);
  await preview.pressButton('Length');
  await chooseOption(preview, '15 s');
  await capture('clips-length-excess');
  await closeSheet(preview);
  await capture('clips-too-long');

  await preview
    .getVisibleText(/^Not covered/)
    .evaluate(element => element.scrollIntoView());
  await capture('clips-not-covered');

  // Chromium reports a source that it cannot decode as it would a damaged file.
  await preview.phone
    .locator('video')
    .first()
    .evaluate((video: HTMLVideoElement) => (video.src = 'data:video/mp4,'));
  await preview.getVisibleText('The preview could not play').waitFor();
  await capture('clips-playback-error');

  await preview.deletePickedVideos();
  await preview.pressButton('Back');
  await preview.pressButton('Continue');
  await capture('clips-video-missing');
});
