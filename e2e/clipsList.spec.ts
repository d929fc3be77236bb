import { expect, test } from './support/preview';
import { openClipsStep } from './support/reelWizard';

test('a 360 x 640 screen shows two whole clips', async ({ page, preview }) => {
  await page.goto('/?size=360x640');
  await openClipsStep(preview);

  await expect(preview.getButton(/^Skill at 00:35/)).toBeInViewport({
    ratio: 0.99,
  });
});
