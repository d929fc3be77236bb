import { restartWithReadFault } from '../../e2e/support/storedData';
import { keyNames } from '../../src/storage/keyNames';
import { WATCH_STATUSES } from '../../src/watch/WatchLink';
import { test } from './capture';

test('settings', async ({ preview, capture }) => {
  await preview.pressButton('Settings');
  await capture('settings-top');

  await preview.getVisibleText('Privacy').scrollIntoViewIfNeeded();
  for (const status of WATCH_STATUSES) {
    await preview.setWatchStatus(status);
    await capture(`settings-watch-${status}`);
  }

  await preview.getButton('Delete all data').scrollIntoViewIfNeeded();
  await capture('settings-bottom');

  await preview.watch.getByRole('button', { name: 'Start' }).click();
  await preview.pressButton('Delete all data');
  await capture('settings-delete-confirmation');

  await preview.pressButton('Cancel');
  await preview.pressButton('Open-source licenses');
  await capture('settings-licenses');

  await preview.pressButton(/^Inter/);
  await capture('settings-license');
});

test('settings loading and unreadable', async ({ page, preview, capture }) => {
  await restartWithReadFault(page, keyNames.settings, 'suspend');
  await preview.pressButton('Settings');
  await capture('settings-loading');

  await restartWithReadFault(page, keyNames.settings, 'fail');
  await preview.pressButton('Settings');
  await preview.getButton('Retry').waitFor();
  await capture('settings-read-error');
});
