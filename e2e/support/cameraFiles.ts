import { readFileSync } from 'node:fs';
import { encodeMp4Time } from '../../test/fixtures/mp4Boxes';

export const SAMPLE_LOAD_TIME_MS = Date.parse('2027-01-10T11:00:00Z');
/** "Sunday five-a-side" starts an hour before the sample data is loaded. */
const SAMPLE_SESSION_START_MS = SAMPLE_LOAD_TIME_MS - 3_600_000;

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
