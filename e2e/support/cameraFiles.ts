import { readFileSync } from 'node:fs';
import { encodeMp4Time } from '../../test/fixtures/mp4Boxes';
import type { Preview } from './preview';

const NOW_MS = Date.parse('2027-01-10T11:00:00Z');
/** "Sunday five-a-side" starts an hour before the sample data is loaded. */
const SAMPLE_SESSION_START_MS = NOW_MS - 3_600_000;

interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/**
 * Returns the sample match as a camera of no known make would write it, with only an `mvhd`
 * time, `clockOffsetSec` after the start of its session. Null leaves the file without any time.
 */
export function createCameraFile(
  name: string,
  clockOffsetSec: number | null,
): PickedFile {
  const sample = readFileSync('dev/sampleMatch/sample-match.mp4', 'latin1');
  // Replacements of equal length keep the box sizes valid.
  const buffer = Buffer.from(
    sample.replaceAll('com.apple.quicktime', 'org.other.container'),
    'latin1',
  );
  const creationTime =
    clockOffsetSec === null
      ? null
      : new Date(SAMPLE_SESSION_START_MS + clockOffsetSec * 1000).toISOString();
  encodeMp4Time(creationTime).copy(buffer, buffer.indexOf('mvhd') + 8);
  return { name, mimeType: 'video/mp4', buffer };
}

/** Loads the sample data at the time that `createCameraFile` assumes, and opens step 1. */
export async function openSessionStep(preview: Preview): Promise<void> {
  // The sample marks need the starter tags, which are stored before Home appears.
  await preview.getButton(/New Highlight Reel/).waitFor();
  await preview.page.clock.setSystemTime(NOW_MS);
  await preview.loadSampleData();
  await preview.pressButton(/New Highlight Reel/);
}

/** Drags a scrubber from its center by `distanceX` pixels. */
export async function dragScrubber(
  preview: Preview,
  name: string,
  distanceX: number,
): Promise<void> {
  const scrubber = preview.phone.getByRole('slider', { name });
  await scrubber.hover();
  const box = await scrubber.boundingBox();
  if (box === null) {
    throw new Error(`The scrubber ${name} is not visible`);
  }
  const { mouse } = preview.page;
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + distanceX, box.y + box.height / 2, {
    steps: 20,
  });
  await mouse.up();
}
