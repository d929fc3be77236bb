import type { Locator } from '@playwright/test';
import type { Preview } from './preview';

/** Presses the mouse button on `target`, and leaves it down. */
export async function startHold(target: Locator): Promise<void> {
  await target.hover();
  await target.page().mouse.down();
}

export async function startPhoneSession(preview: Preview): Promise<void> {
  await preview.pressButton('New Session');
  await preview.pressButton('Start');
  await preview.getButton('Mark').waitFor();
}

export async function pressWatchButton(
  preview: Preview,
  name: string | RegExp,
): Promise<void> {
  await preview.watch.getByRole('button', { name }).click();
}

export async function selectSession(
  preview: Preview,
  name: string | RegExp,
): Promise<void> {
  await preview.phone.getByRole('checkbox', { name }).click();
}
