import { chooseOption, closeSheet } from '../../e2e/support/controls';
import type { Preview } from '../../e2e/support/preview';
import { openClipsStep } from '../../e2e/support/reelWizard';
import { test } from './capture';

const EXPORT_TIMEOUT_MS = 150_000;

function waitForText(preview: Preview, text: string | RegExp): Promise<void> {
  return preview.getVisibleText(text).waitFor({ timeout: EXPORT_TIMEOUT_MS });
}

test('export: one video per tag', async ({ preview, capture }) => {
  await openClipsStep(preview);
  await preview.pressButton('Continue');
  await capture('export-options');
  await chooseOption(preview, /^One video per tag/);
  await capture('export-options-per-tag');

  await preview.pressButton('Export');
  await waitForText(preview, 'Exporting 2 of');
  await capture('export-progress');
  await waitForText(preview, 'saved to your library');
  await capture('export-done-per-tag');

  await preview.pressButton('Delete reel');
  await capture('export-delete');
});

test('export: failures', async ({ preview, capture }) => {
  await openClipsStep(preview);
  await preview.pressButton('Continue');
  await preview.setFault('Fill the storage');
  await preview.pressButton('Export');
  await waitForText(preview, 'Not enough storage');
  await capture('export-storage');

  await preview.setFault('Fill the storage', false);
  await preview.setFault('Fail the next export');
  await preview.pressButton('Retry');
  await waitForText(preview, 'The export did not finish');
  await capture('export-failed');

  await preview.pressButton('Retry');
  await waitForText(preview, 'Exporting your reel');
  await preview.pressButton('Back');
  await capture('export-leave');
  await preview.pressButton('Stop export');

  await preview.pressButton('Continue');
  await preview.deletePickedVideos();
  await preview.pressButton('Export');
  await waitForText(preview, 'A video is missing');
  await capture('export-video-missing');
});

test('export: a vertical reel', async ({ preview, capture }) => {
  await openClipsStep(preview);
  await preview.pressButton('Shape');
  await chooseOption(preview, '9:16');
  await closeSheet(preview);
  await preview.pressButton('Length');
  await chooseOption(preview, '15 s');
  await closeSheet(preview);
  await preview.pressButton('Continue');
  await capture('export-options-vertical');

  await preview.setFault('Fail the next export');
  await preview.pressButton('Export');
  await waitForText(preview, 'The export did not finish');
  await capture('export-failed-vertical');

  await preview.setFault('Deny library access');
  await preview.pressButton('Retry');
  await waitForText(preview, 'Exporting your reel');
  await capture('export-progress-vertical');
  await waitForText(preview, 'Ready, but not in your library');
  await capture('export-saving-denied');

  await preview.setFault('Deny library access', false);
  await preview.pressButton('Save to library');
  await waitForText(preview, 'Saved to your library');
  await preview.pressButton('Play');
  await capture('export-done');
});
