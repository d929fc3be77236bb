import { expect, test } from './support/preview';

test('a sheet that is reopened while it slides out stays open', async ({
  page,
  preview,
}) => {
  await preview.pressButton('Settings');
  await preview.pressButton('Delete all data');
  await preview.pressButton('Cancel');
  // A real click would wait until the backdrop is gone.
  await preview.getButton('Delete all data').first().dispatchEvent('click');

  await page.waitForTimeout(1500);
  await expect(preview.phone.getByRole('dialog')).toHaveCount(1);
});

test("a double tap on a sheet's action performs it once", async ({
  preview,
}) => {
  await preview.loadSampleData();
  await preview.pressButton(/Sunday five-a-side/);
  await preview.pressButton(/^00:20\.0/);
  await preview.getButton('Delete mark').dblclick({ delay: 20 });

  await expect(preview.phone.getByRole('dialog')).toBeHidden();
  await expect(preview.getButton('Undo')).toBeVisible();
});

test('a sheet that gets shorter keeps its focused field in view', async ({
  preview,
}) => {
  await preview.loadSampleData();
  await preview.pressButton(/Sunday five-a-side/);
  await preview.pressButton('Add mark');
  const noteField = preview.phone.getByLabel('Note', { exact: true });
  await noteField.click();

  // The height that a keyboard leaves on a small phone.
  const scrollView = preview.phone.getByRole('dialog').locator('../..');
  await scrollView.evaluate(element => (element.style.maxHeight = '280px'));
  await expect(noteField).toBeInViewport({ ratio: 1 });
  await expect(preview.getButton('Save')).toBeInViewport({ ratio: 1 });
});

test("a sheet does not cover the screen that a snackbar's action opens", async ({
  preview,
}) => {
  await preview.loadSampleData();
  await preview.pressButton('Sessions');
  await preview.pressButton('Select');
  await preview.pressButton('Select all');
  await preview.pressButton('Merge');
  await preview.pressButton('Merge sessions');
  await preview.pressButton('New Session');
  await preview.pressButton('Start');
  await preview.pressButton('Mark');
  await preview.pressButton('Add note');

  await preview.pressButton('Open');
  await expect(preview.phone.getByRole('dialog')).toBeHidden();
});
