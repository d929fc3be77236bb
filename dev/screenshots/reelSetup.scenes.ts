import { createCameraFile } from '../../e2e/support/cameraFiles';
import { getSlider } from '../../e2e/support/controls';
import { dragBy } from '../../e2e/support/gestures';
import type { Preview } from '../../e2e/support/preview';
import { openSessionStep } from '../../e2e/support/reelWizard';
import { expect, test } from './capture';

async function openVideoStep(preview: Preview): Promise<void> {
  await openSessionStep(preview);
  await preview.pressButton(/Sunday five-a-side/);
}

async function waitForFilmstrip({ phone }: Preview): Promise<void> {
  const tiles = phone
    .getByRole('slider', { name: 'Filmstrip' })
    .locator('[aria-hidden]');
  await tiles.first().waitFor();
  await expect(
    tiles.filter({ hasNot: phone.page().locator('img') }),
  ).toHaveCount(0);
}

test('step 1 and marking from a video', async ({ preview, capture }) => {
  await preview.pressButton(/New Highlight Reel/);
  await capture('reelSession-empty');
  await preview.pressButton('Back');
  await openSessionStep(preview);
  await capture('reelSession-list');
  await preview.getButton(/Skate park/).hover();
  await preview.page.mouse.wheel(0, 2000);
  await capture('reelSession-no-marks');

  await preview.pressButton('Start from a video');
  await preview.pickSampleMatch();
  await preview.getButton('Mark').waitFor();
  await waitForFilmstrip(preview);
  await capture('videoMarking-start');
  await dragBy(getSlider(preview, 'Position in the whole video'), -100);
  await preview.pressButton('Mark as Goal');
  await dragBy(getSlider(preview, 'Filmstrip'), -90);
  await preview.pressButton('Speed 1×');
  await preview.pressButton('Mark as Save');
  await waitForFilmstrip(preview);
  await capture('videoMarking-marked');
});

test('step 2', async ({ preview, capture }) => {
  await openVideoStep(preview);
  await capture('reelVideo-empty');
  await preview.setFault('Deny library access');
  await preview.pressButton('Choose videos');
  await capture('reelVideo-denied');
  await preview.setFault('Deny library access', false);

  await preview.pressButton('Choose videos');
  // The preview's picker would cover the screen.
  const pickerStyle = await preview.page.addStyleTag({
    content: '.picker-scrim { visibility: hidden }',
  });
  await capture('reelVideo-importing');
  await pickerStyle.evaluate((style: Element) => style.remove());
  await preview.pickSampleMatch();
  await preview.getButton('Continue').waitFor();
  await capture('reelVideo-picked');

  await preview.pressButton('Add videos');
  await preview.pickFiles([
    createCameraFile('Sideline camera, second half.mp4', 70),
    createCameraFile('VID-WA0007.mp4', null),
    { name: 'Team sheet.mp4', mimeType: 'video/mp4', buffer: Buffer.from('x') },
  ]);
  await preview.getVisibleText('is not a supported video').waitFor();
  await capture('reelVideo-unreadable');
});

test('step 2 with a video of the other half', async ({ preview, capture }) => {
  await openSessionStep(preview);
  await preview.pressButton(/Cup final, first half/);
  await preview.pressButton('Choose videos');
  // The halves start 25.6 and 25 hours before "Sunday five-a-side".
  await preview.pickFiles([
    createCameraFile('C0001.MP4', -25.6 * 3600),
    createCameraFile('C0002.MP4', -25 * 3600 + 60),
  ]);
  await preview.getButton('Merge').waitFor();
  await capture('reelVideo-other-session');

  await preview.pressButton('Merge');
  await preview.pressButton('Merge sessions');
  await preview.getVisibleText('of 14 marks').waitFor();
  await capture('reelVideo-merged');
});

test('step 2 with a missing file', async ({ preview, capture }) => {
  await openVideoStep(preview);
  await preview.pressButton('Choose videos');
  await preview.pickSampleMatch();
  await preview.getButton('Continue').waitFor();
  await preview.deletePickedVideos();
  await preview.pressButton('Continue');
  await capture('reelAlign-playback-error');
  await preview.pressButton('Back');
  await preview.getButton('Pick again').waitFor();
  await capture('reelVideo-missing');
});

test('step 3', async ({ preview, capture }) => {
  await openVideoStep(preview);
  await preview.pressButton('Choose videos');
  await preview.pickSampleMatch();
  await preview.pressButton('Continue');
  await waitForFilmstrip(preview);
  await capture('reelAlign-proposed');
  await preview.pressButton('Move marks 0.1 s later');
  await dragBy(getSlider(preview, 'Filmstrip'), -120);
  await waitForFilmstrip(preview);
  await capture('reelAlign-scrubbing');
  await preview.pressButton(/1 of 6/);
  await capture('reelAlign-mark-list');
  await preview.phone.getByRole('radio', { name: /Save/ }).first().click();
  await preview.pressButton('Add mark');
  await capture('reelAlign-add-mark');
});

for (const [state, files] of Object.entries({
  'no-start-time': [createCameraFile('VID-WA0007.mp4', null)],
  'another-time': [createCameraFile('C0042.MP4', -3 * 86_400)],
  'needs-confirmation': [createCameraFile('C0042.MP4', 4)],
})) {
  test(`step 3, ${state}`, async ({ preview, capture }) => {
    await openVideoStep(preview);
    await preview.pressButton('Choose videos');
    await preview.pickFiles(files);
    await preview.pressButton('Continue');
    await waitForFilmstrip(preview);
    await capture(`reelAlign-${state}`);
  });
}

test('step 3 with several videos', async ({ preview, capture }) => {
  await openVideoStep(preview);
  await preview.pressButton('Choose videos');
  await preview.pickFiles([
    createCameraFile('C0042.MP4', -70),
    createCameraFile('C0043.MP4', 55),
    createCameraFile('C0044.MP4', 180),
  ]);
  await preview.pressButton('Continue');
  await waitForFilmstrip(preview);
  await capture('reelAlign-several-videos');
  await dragBy(getSlider(preview, 'Filmstrip'), -60);
  await capture('reelAlign-scrubbing-unconfirmed');
  await preview.getButton('Try another start time').scrollIntoViewIfNeeded();
  await capture('reelAlign-camera-correction');
  await preview.pressButton('Try another start time');
  await capture('reelAlign-candidates');
});
