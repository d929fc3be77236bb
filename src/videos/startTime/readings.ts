import { millisecondsInMinute } from 'date-fns/constants';
import type { StartTimeSource } from '../model';
import { getTag, type Evidence } from './Evidence';
import { computeGpsStart } from './gpsStart';
import {
  filterPlausibleTime,
  parseLocalFileName,
  parsePixelFileName,
  parseWallTime,
  parseZonedTime,
} from './parseTimes';

/** A phone names a file up to this long before its first frame. */
export const MAX_NAME_LEAD_MS = 5000;
const UTC_OFFSET_STEP_MS = 15 * millisecondsInMinute;
const MAX_UTC_OFFSET_MS = 14 * 60 * millisecondsInMinute;

/** The start time that each source gives. The keys are in order of evidence, best first. */
export type Readings = Record<StartTimeSource, number | null>;

export function addToTime(
  timeMs: number | null,
  deltaMs: number,
): number | null {
  return timeMs === null ? null : timeMs + deltaMs;
}

export function computeReadings(
  evidence: Evidence,
  utcOffsetMinutes: number,
  chapterOffsetMs: number,
): Readings {
  const convertWallTime = (wallTimeMs: number | null) =>
    addToTime(wallTimeMs, -utcOffsetMinutes * millisecondsInMinute);
  const headerTimeMs = filterPlausibleTime(evidence.headerTimeMs);
  const headerStartMs = addToTime(headerTimeMs, chapterOffsetMs);
  const headerEndMs = addToTime(headerTimeMs, -(evidence.durationMs ?? 0));
  return {
    gps: filterPlausibleTime(
      computeGpsStart(evidence.gpsReadings)?.startTimeMs ?? null,
    ),
    fileName:
      parsePixelFileName(evidence.fileName) ??
      convertWallTime(parseLocalFileName(evidence.fileName)),
    captureDate:
      parseZonedTime(
        getTag(evidence, 'com.apple.quicktime.creationdate', 'date', '©day'),
      ) ?? parseZonedTime(evidence.exifDate),
    exifLocal: convertWallTime(parseWallTime(evidence.exifDate)),
    headerStartUtc: headerStartMs,
    headerStartLocal: convertWallTime(headerStartMs),
    headerEndUtc: headerEndMs,
    headerEndLocal: convertWallTime(headerEndMs),
    photoLibrary: parseZonedTime(evidence.pickerTimestamp),
  };
}

/** Derives the camera's UTC offset from a wall time that is whole quarter hours from `mvhd`. */
export function inferUtcOffsetMinutes(evidence: Evidence): number | null {
  const readings = computeReadings(evidence, 0, 0);
  const wallTimeMs = readings.exifLocal ?? readings.fileName;
  for (const utcTimeMs of [readings.headerEndUtc, readings.headerStartUtc]) {
    const differenceMs = (wallTimeMs ?? NaN) - (utcTimeMs ?? NaN);
    const offsetMs =
      Math.round(differenceMs / UTC_OFFSET_STEP_MS) * UTC_OFFSET_STEP_MS;
    // An offset of 0 proves nothing, since mvhd can be a wall time too.
    if (
      offsetMs !== 0 &&
      Math.abs(offsetMs) <= MAX_UTC_OFFSET_MS &&
      Math.abs(differenceMs - offsetMs) <= MAX_NAME_LEAD_MS
    ) {
      return offsetMs / millisecondsInMinute;
    }
  }
  return null;
}
