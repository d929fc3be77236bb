import { expect, test } from './support/preview';
import { addPlayerTags } from './support/seedTags';
import { editStoredData } from './support/storedData';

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
  await preview.phone
    .getByRole('dialog')
    .evaluate(element => (element.style.maxHeight = '280px'));
  await expect(noteField).toBeInViewport({ ratio: 1 });
  await expect(preview.getButton('Save')).toBeInViewport({ ratio: 1 });
});

test('Enter saves all of a text that was typed quickly', async ({
  page,
  preview,
}) => {
  await preview.loadSampleData();
  await preview.pressButton(/Sunday five-a-side/);
  await preview.pressButton('Rename session');
  await expect(
    preview.phone.getByRole('textbox', { name: 'Name' }),
  ).toBeFocused();
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.type('Biomechanics lecture 3\n');

  await expect(
    preview.phone.getByRole('heading', { name: 'Biomechanics lecture 3' }),
  ).toBeVisible();
});

test.describe('a sheet that is taller than the screen', () => {
  test.beforeEach(async ({ page, preview }) => {
    await page.goto('/?size=360x640');
    await preview.loadSampleData();
    await editStoredData(page, addPlayerTags);
  });

  test('shows Save without scrolling', async ({ preview }) => {
    await preview.pressButton(/Sunday five-a-side/);
    await preview.pressButton('Add mark');
    await expect(preview.getButton('Save')).toBeInViewport({ ratio: 1 });
  });

  test('scrolls a focused field clear of its buttons', async ({ preview }) => {
    await preview.pressButton(/Sunday five-a-side/);
    await preview.pressButton('Add mark');
    const noteField = preview.phone.getByLabel('Note', { exact: true });
    await noteField.click();

    await expect(async () => {
      const noteBottom = await noteField.evaluate(
        element => element.getBoundingClientRect().bottom,
      );
      expect(
        (await preview.getButton('Save').boundingBox())?.y,
      ).toBeGreaterThan(noteBottom);
    }).toPass();
  });

  test("scrolls to a field's error", async ({ preview }) => {
    await preview.pressButton('Tags');
    await preview.pressButton('New tag');
    await preview.phone
      .getByRole('switch', { name: 'Own clip length' })
      .click();
    // The height that a keyboard leaves on a small phone.
    await preview.phone
      .getByRole('dialog')
      .evaluate(element => (element.style.maxHeight = '280px'));
    await preview.pressButton('Increase After a mark');
    await preview.pressButton('Save');

    await expect(
      preview.getVisibleText('Give the tag a name.'),
    ).toBeInViewport();
  });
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
