import type { Locator } from '@playwright/test';

export function getCenter(target: Locator): Promise<{ x: number; y: number }> {
  return target.evaluate(element => {
    const box = element.getBoundingClientRect();
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  });
}

/** Touches `target` for `durationMs`. Playwright's own touch screen can only tap. */
export async function holdByTouch(
  target: Locator,
  durationMs: number,
): Promise<void> {
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [await getCenter(target)],
  });
  await page.waitForTimeout(durationMs);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

/** Presses the mouse button on `target`, and leaves it down. */
export async function startHold(target: Locator): Promise<void> {
  await target.hover();
  await target.page().mouse.down();
}

/** Drags from the center of `target`, and leaves the mouse button down. */
export async function startDrag(
  target: Locator,
  distanceX: number,
): Promise<void> {
  await target.hover();
  const { x, y } = await getCenter(target);
  const { mouse } = target.page();
  await mouse.down();
  await mouse.move(x + distanceX, y, { steps: 20 });
}

export async function dragBy(
  target: Locator,
  distanceX: number,
): Promise<void> {
  await startDrag(target, distanceX);
  await target.page().mouse.up();
}
