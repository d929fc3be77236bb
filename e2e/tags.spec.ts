import { getCenter, startHold } from './support/gestures';
import { expect, test, type Preview } from './support/preview';
import { addPlayerTags } from './support/seedTags';
import { editStoredData } from './support/storedData';

test('dragging a tag changes its position on the watch', async ({
  page,
  preview,
}) => {
  await preview.watch.getByRole('button', { name: 'Start' }).click();
  await preview.pressButton('Tags');
  const handles = preview.phone.getByTestId('drag-handle');

  await handles.first().hover();
  const targetBox = await handles.nth(2).boundingBox();
  await page.mouse.down();
  await page.mouse.move(targetBox?.x ?? 0, (targetBox?.y ?? 0) + 32, {
    steps: 20,
  });
  await page.mouse.up();

  await expect(preview.watch).toContainText(/Goal\s*Save\s*Highlight\s*Skill/);
});

test.describe('in a list that is longer than the screen', () => {
  test.beforeEach(async ({ page, preview }) => {
    await editStoredData(page, addPlayerTags);
    await preview.pressButton('Tags');
  });

  /** Drags the row at `index` to the level of the button `name`, and leaves the mouse button down. */
  async function startDragToButton(
    preview: Preview,
    index: number,
    name: string,
  ): Promise<void> {
    const handle = preview.phone.getByTestId('drag-handle').nth(index);
    await startHold(handle);
    const { x } = await getCenter(handle);
    const { y } = await getCenter(preview.getButton(name));
    await preview.page.mouse.move(x, y, { steps: 20 });
  }

  test('a tag that is held at the bottom scrolls to the last position', async ({
    page,
    preview,
  }) => {
    await startDragToButton(preview, 0, 'New tag');
    await expect(preview.getButton('Edit Player 24')).toBeInViewport({
      ratio: 1,
    });
    // The list scrolls on through its bottom padding.
    await page.waitForTimeout(500);
    await page.mouse.up();

    await expect(preview.getButton(/^Edit /).last()).toContainText('Highlight');
  });

  test('a tag that is held at the top scrolls to the first position', async ({
    page,
    preview,
  }) => {
    await startDragToButton(preview, 29, 'Back');
    await expect(preview.getVisibleText('6 of 6 on watch')).toBeInViewport();
    await page.mouse.up();

    await expect(preview.getButton(/^Edit /).first()).toContainText(
      'Player 24',
    );
  });
});
