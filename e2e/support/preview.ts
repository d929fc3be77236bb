import {
  expect,
  test as baseTest,
  type Locator,
  type Page,
} from '@playwright/test';
import { readFile } from 'node:fs/promises';

/** The preview page, as tests and screenshot scenes drive it. */
export class Preview {
  readonly phone: Locator;
  readonly watch: Locator;
  private readonly controls: Locator;

  constructor(readonly page: Page) {
    // The navigator keeps earlier screens in the DOM; role locators skip them.
    this.phone = page.getByTestId('phone');
    this.watch = page.getByRole('region', { name: 'Watch', exact: true });
    this.controls = page.getByRole('region', { name: 'Preview controls' });
  }

  getButton(name: string | RegExp): Locator {
    return this.phone.getByRole('button', { name, exact: true });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  getVisibleText(text: string | RegExp): Locator {
    return this.phone.getByText(text).filter({ visible: true }).first();
  }

  async loadSampleData(): Promise<void> {
    const button = this.controls.getByRole('button', {
      name: 'Load sample data',
    });
    await button.click();
    await expect(button).toBeEnabled();
  }

  async setFault(label: string, isEnabled = true): Promise<void> {
    await this.controls.getByLabel(label).setChecked(isEnabled);
  }

  async setWatchStatus(status: string): Promise<void> {
    await this.controls.getByRole('combobox').selectOption(status);
  }

  async deletePickedVideos(): Promise<void> {
    await this.controls
      .getByRole('button', { name: 'Delete picked videos' })
      .click();
  }

  /** Answers the open video picker with the sample match. */
  async pickSampleMatch(): Promise<void> {
    await this.getPicker()
      .getByRole('button', { name: 'Sample match' })
      .click();
  }

  /** Answers the open video picker with files. */
  async pickFiles(
    files: Parameters<Locator['setInputFiles']>[0],
  ): Promise<void> {
    await this.getPicker().locator('input').setInputFiles(files);
  }

  /** Waits for the saved or shared file at `index`, and returns its bytes. */
  async downloadOutputFile(index = 0): Promise<Buffer> {
    const link = this.page
      .getByRole('region', { name: 'Output files' })
      .getByRole('link')
      .nth(index);
    await link.waitFor({ timeout: 150_000 });
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      link.click(),
    ]);
    return readFile(await download.path());
  }

  private getPicker(): Locator {
    return this.page.getByRole('dialog', { name: 'Photo library' });
  }
}

/** Opens the empty preview, and fails the test on any uncaught error in the page. */
export const test = baseTest.extend<{ preview: Preview }>({
  preview: async ({ page }, runTest, { project }) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await page.goto(
      `/?size=${(project.metadata.phoneSize as string | undefined) ?? '390x844'}`,
    );
    await runTest(new Preview(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
