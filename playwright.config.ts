import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/scripts/findChromium';

const port = process.env.PREVIEW_PORT ?? '4173';
const buildDirectory = `../dist/preview-${port}`;

const screenshotVariants = [
  { name: '360x640-dark', phoneSize: '360x640', colorScheme: 'dark' },
  { name: '360x640-light', phoneSize: '360x640', colorScheme: 'light' },
  { name: '430x932-dark', phoneSize: '430x932', colorScheme: 'dark' },
  { name: '430x932-light', phoneSize: '430x932', colorScheme: 'light' },
  {
    name: '360x640-large-text',
    phoneSize: '360x640',
    colorScheme: 'light',
    textScale: 1.5,
  },
] as const;

export default defineConfig({
  outputDir: `test-results/playwright-${port}`,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 1100, height: 1040 },
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', use: { colorScheme: 'dark' } },
    ...screenshotVariants.map(({ name, colorScheme, ...metadata }) => ({
      name: `screenshots-${name}`,
      testDir: 'dev/screenshots',
      testMatch: '*.scenes.ts',
      metadata,
      use: { colorScheme },
    })),
  ],
  webServer: {
    // --bypass-lock allows concurrent runs, each with its own PREVIEW_PORT and build directory.
    command: `vite build --logLevel error --bypass-lock --outDir ${buildDirectory} && vite preview --outDir ${buildDirectory} --port ${port} --strictPort --bypass-lock`,
    url: `http://127.0.0.1:${port}`,
    timeout: 300_000,
  },
});
