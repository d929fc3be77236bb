import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/scripts/findChromium';

const port = process.env.PREVIEW_PORT ?? '4173';
const buildDirectory = `../dist/preview-${port}`;

const phoneSizes = ['360x640', '430x932'];
const colorSchemes = ['dark', 'light'] as const;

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
    ...phoneSizes.flatMap(phoneSize =>
      colorSchemes.map(colorScheme => ({
        name: `screenshots-${phoneSize}-${colorScheme}`,
        testDir: 'dev/screenshots',
        testMatch: '*.scenes.ts',
        metadata: { phoneSize },
        use: { colorScheme },
      })),
    ),
  ],
  webServer: {
    command: `vite build --logLevel error --outDir ${buildDirectory} && vite preview --outDir ${buildDirectory} --port ${port} --strictPort`,
    url: `http://127.0.0.1:${port}`,
    timeout: 300_000,
  },
});
