import { openClipsStep } from '../../e2e/support/reelWizard';
import { pressWatchButton } from '../../e2e/support/sessions';
import { restartWithReadFault } from '../../e2e/support/storedData';
import { keyNames } from '../../src/storage/keyNames';
import { test } from './capture';

test('home', async ({ preview, capture }) => {
  await preview.setWatchStatus('notPaired');
  await capture('home-empty');

  await preview.setWatchStatus('connected');
  await preview.loadSampleData();
  await capture('home-recent');

  await pressWatchButton(preview, 'Start');
  await pressWatchButton(preview, 'Goal');
  await preview.getVisibleText('1 mark').waitFor();
  await preview.setWatchStatus('unreachable');
  await capture('home-recording');
});

test('home with a draft, loading and unreadable', async ({
  page,
  preview,
  capture,
}) => {
  await openClipsStep(preview);
  await page.reload();
  await preview.getButton(/Continue your reel/).waitFor();
  await capture('home-draft');
  await preview.pressButton('Discard draft');
  await capture('home-discard-draft');

  await restartWithReadFault(page, keyNames.sessionOverview, 'suspend');
  await preview.getVisibleText('Recent sessions').waitFor();
  await capture('home-loading');

  await restartWithReadFault(page, keyNames.sessionOverview, 'fail');
  await preview.getButton('Retry').waitFor();
  await capture('home-read-error');
});
