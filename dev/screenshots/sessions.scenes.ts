import { dragBy } from '../../e2e/support/gestures';
import { pressWatchButton, selectSession } from '../../e2e/support/sessions';
import { test } from './capture';

// The sample data needs the starter tags.
test.beforeEach(({ preview }) =>
  preview.getVisibleText('6 on watch').waitFor(),
);

test('sessions', async ({ preview, capture }) => {
  await preview.getVisibleText('None yet').waitFor();
  await preview.setFault('Suspend reads');
  await preview.pressButton('Sessions');
  await capture('sessions-loading');
  await preview.setFault('Fail reads');
  await preview.setFault('Suspend reads', false);
  await capture('sessions-read-error');
  await preview.setFault('Fail reads', false);
  await preview.pressButton('Retry');
  await capture('sessions-empty');

  await preview.loadSampleData();
  await capture('sessions-list');
  const searchField = preview.phone.getByRole('searchbox');
  await searchField.fill('cup');
  await capture('sessions-search');
  await searchField.fill('regatta');
  await capture('sessions-no-result');
  await preview.pressButton('Clear search');

  await dragBy(preview.getButton(/Sunday five-a-side/), -130);
  await capture('sessions-swiped');
  await preview.pressButton('Delete');
  await capture('sessions-undo');
});

test('sessions in select mode', async ({ preview, capture }) => {
  await preview.loadSampleData();
  await preview.pressButton('Sessions');
  await preview.pressButton('Select');
  await capture('sessions-select-none');
  await selectSession(preview, 'second half');
  await capture('sessions-select-one');
  await selectSession(preview, 'first half');
  await capture('sessions-select-several');
  await preview.pressButton('Merge');
  await capture('sessions-merge');
  await preview.pressButton('Cancel');

  await pressWatchButton(preview, 'Start');
  await selectSession(preview, 'Recording');
  await preview.pressButton('Merge');
  await capture('sessions-merge-refused');
  await preview.pressButton('Done');
  await preview.pressButton('Delete');
  await capture('sessions-delete-recording');
});
