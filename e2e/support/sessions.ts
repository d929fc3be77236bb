import type { Preview } from './preview';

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
