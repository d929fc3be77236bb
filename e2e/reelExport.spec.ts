import type { Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import { FRAME_COUNTER, SAMPLE_FRAME_RATE } from '../dev/sampleMatch/timeline';
import { MIN_TAP_INTERVAL_MS } from '../src/sessions/model';
import { decodeFrames, type Rgb } from './support/decodeFrames';
import { expect, test, type Preview } from './support/preview';

const SESSION_START_MS = Date.parse('2027-01-10T10:00:00.000Z');
const OUTPUT_DIRECTORY = 'test-results/reel-export';

// The clips show 15..23 s, 45..53 s and 75..83 s, and start 7.5 s apart.
const expectedFrames = [
  { outputSec: 0, sourceSec: 15 },
  { outputSec: 5, sourceSec: 20 },
  { outputSec: 7.4, sourceSec: 22.4 },
  { outputSec: 8.1, sourceSec: 45.6 },
  { outputSec: 12.5, sourceSec: 50 },
  { outputSec: 14.9, sourceSec: 52.4 },
  { outputSec: 15.6, sourceSec: 75.6 },
  { outputSec: 20, sourceSec: 80 },
  { outputSec: 22.9, sourceSec: 82.9 },
];

const lampCenters = Array.from(
  { length: FRAME_COUNTER.bitCount },
  (_, bitIndex): [number, number] => [
    FRAME_COUNTER.x + (bitIndex + 0.5) * FRAME_COUNTER.cellSize,
    FRAME_COUNTER.y + 0.5 * FRAME_COUNTER.cellSize,
  ],
);

function decodeFrameIndex(lampColors: Rgb[]): number {
  return lampColors.reduce(
    (frameIndex, [, green], bitIndex) =>
      frameIndex + (green > 100 ? 2 ** bitIndex : 0),
    0,
  );
}

async function recordWatchSession(
  page: Page,
  preview: Preview,
  markOffsetsSec: number[],
): Promise<void> {
  await page.clock.setFixedTime(SESSION_START_MS);
  await preview.watch.getByRole('button', { name: 'Start' }).click();
  for (const offsetSec of markOffsetsSec) {
    await page.clock.setFixedTime(SESSION_START_MS + offsetSec * 1000);
    // The minimum interval is measured on the monotonic clock, which keeps running.
    await page.waitForTimeout(MIN_TAP_INTERVAL_MS);
    await preview.watch.getByRole('button', { name: /^Mark/ }).click();
  }
  await page.clock.setSystemTime(SESSION_START_MS + 120_000);
  await preview.watch
    .getByRole('button', { name: /Hold to end/ })
    .press('Enter');
}

test('three watch marks become a 23 s reel of the right source frames', async ({
  page,
  preview,
}) => {
  await recordWatchSession(page, preview, [20, 50, 80]);

  await preview.pressButton('New Highlight Reel');
  await preview.pressButton(/^Sunday morning/);
  await preview.pressButton('Choose videos');
  await preview.pickSampleMatch();
  for (const step of [2, 3, 4]) {
    await expect(preview.getVisibleText(`Step ${step} of 5`)).toBeVisible();
    await preview.pressButton('Continue');
  }
  await preview.pressButton('Export');
  const mp4 = await preview.downloadOutputFile();
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(`${OUTPUT_DIRECTORY}/reel.mp4`, mp4);

  const timesSec = expectedFrames.map(
    ({ outputSec }) => outputSec + 0.5 / SAMPLE_FRAME_RATE,
  );
  const { durationSec, audioLevel, frames } = await decodeFrames(
    page,
    mp4,
    timesSec,
    lampCenters,
  );
  expect(durationSec).toBeCloseTo(23, 1);
  expect(audioLevel).toBeGreaterThan(0.001);
  expectedFrames.forEach(({ sourceSec }, index) => {
    const frameError =
      decodeFrameIndex(frames[index] ?? []) -
      Math.round(sourceSec * SAMPLE_FRAME_RATE);
    expect(
      Math.abs(frameError),
      `frame error at source second ${sourceSec}`,
    ).toBeLessThanOrEqual(1);
  });
});

test('a file that is not a video is named, and the draft is kept', async ({
  preview,
}) => {
  await preview.loadSampleData();
  await preview.pressButton('New Highlight Reel');
  await preview.pressButton(/^Sunday five-a-side/);
  await preview.pressButton('Choose videos');
  await preview.pickSampleMatch();

  await preview.pressButton('Add videos');
  await preview.pickFiles({
    name: 'notes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Bring the spare cones.'),
  });

  await expect(
    preview.getVisibleText('notes.txt is not a supported video'),
  ).toBeVisible();
  await expect(preview.getVisibleText('Sample match.mp4')).toBeVisible();
});
