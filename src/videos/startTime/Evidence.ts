import type { Container } from '../container/readContainer';

/** Everything that can tell when a recording started. Null stands for an unknown value. */
export interface Evidence extends Pick<
  Container,
  'brands' | 'handlerNames' | 'tags' | 'exifDate' | 'gpsReadings'
> {
  fileName: string;
  pickerTimestamp: string | null;
  headerTimeMs: number | null;
  trackTimeMs: number | null;
  durationMs: number | null;
  frameRate: number | null;
}

/** Returns the first non-empty tag among `keys`, or an empty string. */
export function getTag({ tags }: Evidence, ...keys: string[]): string {
  return keys.map(key => tags[key]).find(Boolean) ?? '';
}

export function getModel(evidence: Evidence): string {
  return getTag(
    evidence,
    'com.apple.quicktime.model',
    'com.android.model',
    '©mod',
    'CNMN',
    '©inf',
  );
}
