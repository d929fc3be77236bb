import { decodeLatin1 } from './bytes';

export const MAX_EXIF_SIZE_BYTES = 16 * 1024;

/** The `udta` boxes in which Fujifilm, Canon, Nikon, Olympus and Panasonic store EXIF. */
export const EXIF_BOX_TYPES = ['MVTG', 'CNTH', 'NCDT', 'TAGS', 'OLYM', 'PANA'];

/**
 * Returns the first EXIF date as ISO 8601, with a UTC offset if the block has one.
 * Each maker wraps its directory differently, but all keep EXIF's null-terminated
 * ASCII values, and a camera writes the same time to every date tag.
 */
export function findExifDate(bytes: Uint8Array): string | null {
  const text = decodeLatin1(bytes.subarray(0, MAX_EXIF_SIZE_BYTES));
  const match = /(20\d\d):(\d\d):(\d\d) (\d\d:\d\d:\d\d)\0/.exec(text);
  if (match === null) {
    return null;
  }
  const [, year, month, day, time] = match;
  const utcOffset = /([+-][01]\d:[0-5]\d)\0/.exec(text)?.[1] ?? '';
  return `${year}-${month}-${day}T${time}${utcOffset}`;
}
