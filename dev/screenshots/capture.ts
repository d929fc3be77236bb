import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { MIN_TARGET_SIZE } from '../../src/theme/metrics';
import { expect, test as previewTest } from '../../e2e/support/preview';

const ANIMATION_DURATION_MS = 700;
const THUMBNAIL_INTERVAL_MS = 600;
const PHONE_SELECTOR = '[data-testid="phone"]';

/** Applies the system's text size setting, which react-native-web does not have. */
function scaleText(page: Page, textScale: number): Promise<void> {
  return page.evaluate(scale => {
    const rules = [...document.styleSheets].flatMap(sheet => [
      ...sheet.cssRules,
    ]);
    for (const rule of rules.filter(
      candidate => candidate instanceof CSSStyleRule,
    )) {
      for (const property of ['font-size', 'line-height']) {
        const value = rule.style.getPropertyValue(property);
        if (rule.selectorText.startsWith('.r-') && value.endsWith('px')) {
          rule.style.setProperty(property, `calc(${value} * ${scale})`);
        }
      }
    }
  }, textScale);
}

/** Waits until no further frame appears. A missing video's thumbnails never load. */
async function waitForThumbnails(page: Page): Promise<void> {
  const images = page.locator(`${PHONE_SELECTOR} img`);
  let previousCount = 0;
  while (previousCount !== (await images.count())) {
    previousCount = await images.count();
    await page.waitForTimeout(THUMBNAIL_INTERVAL_MS);
  }
}

function findSmallTargets(page: Page): Promise<string[]> {
  const roles = ['button', 'switch', 'radio', 'checkbox', 'slider'].map(
    role => `[role="${role}"]`,
  );
  return page
    .locator(`${PHONE_SELECTOR} :is(${roles.join(',')})`)
    .evaluateAll(
      (elements: HTMLElement[], minimumSize) =>
        elements
          .filter(
            element =>
              element.checkVisibility({ visibilityProperty: true }) &&
              Math.min(element.offsetWidth, element.offsetHeight) < minimumSize,
          )
          .map(
            element =>
              `${element.ariaLabel ?? element.innerText}: ${element.offsetWidth}x${element.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .include(PHONE_SELECTOR)
    .withRules([
      'color-contrast',
      'button-name',
      'aria-command-name',
      'aria-toggle-field-name',
      'aria-input-field-name',
      'label',
    ])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}`),
  );
}

/**
 * `capture(name)` writes screenshots/<project>/<name>.png, and checks the contrast,
 * labels and target sizes of what is on screen.
 */
export const test = previewTest.extend<{
  capture: (name: string) => Promise<void>;
}>({
  capture: async ({ page, preview }, runTest, { project }) => {
    await runTest(async name => {
      await scaleText(
        page,
        (project.metadata.textScale as number | undefined) ?? 1,
      );
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await waitForThumbnails(page);
      await preview.phone.screenshot({
        path: `screenshots/${project.name.replace('screenshots-', '')}/${name}.png`,
      });
      expect
        .soft(await findSmallTargets(page), `small targets in ${name}`)
        .toEqual([]);
      expect
        .soft(await findAccessibilityViolations(page), `violations in ${name}`)
        .toEqual([]);
    });
  },
});

export { expect };
