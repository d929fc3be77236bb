import { restartWithReadFault } from '../../e2e/support/storedData';
import { keyNames } from '../../src/storage/keyNames';
import { expect, test } from './capture';

test('tags', async ({ page, preview, capture }) => {
  const nameField = preview.phone.getByRole('textbox', { name: 'Name' });
  await preview.loadSampleData();
  await preview.pressButton('Tags');
  await capture('tags-list');

  await preview.phone.getByTestId('drag-handle').first().hover();
  const box = await preview.phone
    .getByTestId('drag-handle')
    .nth(2)
    .boundingBox();
  await page.mouse.down();
  await page.mouse.move(box?.x ?? 0, box?.y ?? 0, { steps: 8 });
  await capture('tags-reordering');
  await page.mouse.up();

  await preview.pressButton('New tag');
  await nameField.fill('goal');
  await preview.pressButton('Save');
  await capture('tags-validation');

  await nameField.fill('Wonderful counter-attack');
  await preview.phone.getByRole('switch', { name: 'Own clip length' }).click();
  await preview.setFault('Fail the next write');
  await preview.pressButton('Save');
  await expect(preview.getButton('Retry')).toBeInViewport();
  await capture('tags-write-failed');

  await preview.pressButton('Retry');
  await preview.phone.getByRole('switch', { name: 'Show Wonderful' }).click();
  await capture('tags-watch-limit');

  await preview.pressButton('Dismiss');
  await preview.pressButton('Edit Goal');
  await capture('tags-edit');

  await preview.pressButton('Delete tag');
  await preview.phone.getByRole('radio', { name: 'Highlight' }).click();
  await capture('tags-delete');
  await preview.pressButton('Delete');

  const editButtons = preview.getButton(/^Edit /);
  for (let tagCount = 6; tagCount > 0; tagCount -= 1) {
    await expect(editButtons).toHaveCount(tagCount);
    await editButtons.first().click();
    await preview.pressButton('Delete tag');
    await preview.pressButton('Delete');
  }
  await capture('tags-empty');
});

test('tags loading and unreadable', async ({ page, preview, capture }) => {
  await restartWithReadFault(page, keyNames.tags, 'fail');
  await preview.getButton('Tags').waitFor();
  // The startup reads the tags too, so only a later read can be suspended.
  await preview.setFault('Suspend reads');
  await preview.pressButton('Tags');
  await capture('tags-loading');

  await preview.setFault('Suspend reads', false);
  await preview.getButton('Retry').waitFor();
  await capture('tags-read-error');
});
