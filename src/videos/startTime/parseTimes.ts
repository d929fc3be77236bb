import { parseISO } from 'date-fns/parseISO';

// A "wall time" is a local date and time, held as the epoch time of the same digits in UTC.

const MIN_TIME_MS = Date.UTC(1990, 0, 1);
const MAX_TIME_MS = Date.UTC(2100, 0, 1);

const ISO_DATE =
  /(\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d(?:\.\d+)?)(Z|[+-]\d\d:?\d\d)?/;
const PIXEL_FILE_NAME = /PXL_(\d{8})_(\d{6})(\d{3})/;
// 20240516_165405, VID_20240516_165405, VID20240516165405, 2024-05-16 16.54.05
const LOCAL_FILE_NAME =
  /(?:^|\D)(20\d\d)-?(\d\d)-?(\d\d)[_ -]?(\d\d)[.-]?(\d\d)[.-]?(\d\d)/;

/** Rejects invalid dates, and the zero values of 1904 and 1970. */
export function filterPlausibleTime(timeMs: number | null): number | null {
  return timeMs !== null && timeMs >= MIN_TIME_MS && timeMs < MAX_TIME_MS
    ? timeMs
    : null;
}

function parseIsoTime(isoTime: string): number | null {
  return filterPlausibleTime(parseISO(isoTime).getTime());
}

/** Returns null unless `text` has an explicit UTC offset. */
export function parseZonedTime(text: string | null): number | null {
  const [, dateTime, utcOffset] = ISO_DATE.exec(text ?? '') ?? [];
  return utcOffset ? parseIsoTime(`${dateTime}${utcOffset}`) : null;
}

/** Ignores a UTC offset in `text`. */
export function parseWallTime(text: string | null): number | null {
  const [, dateTime] = ISO_DATE.exec(text ?? '') ?? [];
  return dateTime ? parseIsoTime(`${dateTime}Z`) : null;
}

/** A Pixel names its files by the start, in UTC with milliseconds. */
export function parsePixelFileName(fileName: string): number | null {
  const [, date, time, milliseconds] = PIXEL_FILE_NAME.exec(fileName) ?? [];
  return date ? parseIsoTime(`${date}T${time}.${milliseconds}Z`) : null;
}

/** Returns the wall time in the name that other Android phones and DJI give a file. */
export function parseLocalFileName(fileName: string): number | null {
  const digits = LOCAL_FILE_NAME.exec(fileName)?.slice(1).join('');
  return digits
    ? parseIsoTime(`${digits.slice(0, 8)}T${digits.slice(8)}Z`)
    : null;
}
