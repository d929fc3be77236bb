import { expect, test } from './support/preview';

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
