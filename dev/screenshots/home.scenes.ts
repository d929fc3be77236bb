import { test } from './capture';

test('home', async ({ preview, capture }) => {
  await preview.setWatchStatus('notPaired');
  await capture('home-empty');

  await preview.setWatchStatus('connected');
  await preview.loadSampleData();
  await capture('home-recent');

  await preview.watch.getByRole('button', { name: 'Start' }).click();
  await preview.watch.getByRole('button', { name: 'Goal' }).click();
  await preview.getVisibleText('1 mark').waitFor();
  await preview.setWatchStatus('unreachable');
  await capture('home-recording');
});
