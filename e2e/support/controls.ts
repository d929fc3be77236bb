import type { Locator } from '@playwright/test';
import { expect, type Preview } from './preview';

export function getSlider(preview: Preview, name: string): Locator {
  return preview.phone.getByRole('slider', { name, exact: true });
}

export async function chooseOption(
  preview: Preview,
  name: string | RegExp,
): Promise<void> {
  await preview.phone.getByRole('radio', { name, exact: true }).click();
}

/** Closes the open sheet by a tap on the header above it. */
export async function closeSheet(preview: Preview): Promise<void> {
  await preview.phone.click({ position: { x: 180, y: 60 } });
  await expect(preview.phone.getByRole('dialog')).toBeHidden();
}
