import { millisecondsToHours } from 'date-fns/millisecondsToHours';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';

// date-fns `format` applies the time zone, so durations are built from its unit conversions.
// Every function here truncates and never rounds up.

interface DurationParts {
  hours: number;
  minutes: number;
  seconds: number;
  milliseconds: number;
}

export function splitDuration(durationMs: number): DurationParts {
  return {
    hours: millisecondsToHours(durationMs),
    minutes: millisecondsToMinutes(durationMs) % 60,
    seconds: millisecondsToSeconds(durationMs) % 60,
    milliseconds: Math.floor(durationMs % 1000),
  };
}

export function padDigits(value: number, digitCount = 2): string {
  return String(value).padStart(digitCount, '0');
}

function formatClockTime(timeMs: number, minuteDigitCount: number): string {
  const sign = timeMs < 0 ? '-' : '';
  const { hours, minutes, seconds } = splitDuration(Math.abs(timeMs));
  return hours > 0
    ? `${sign}${hours}:${padDigits(minutes)}:${padDigits(seconds)}`
    : `${sign}${padDigits(minutes, minuteDigitCount)}:${padDigits(seconds)}`;
}

/** `mm:ss`, or `h:mm:ss` from one hour on. */
export function formatOffset(offsetMs: number): string {
  return formatClockTime(offsetMs, 2);
}

/** `mm:ss.S`, or `h:mm:ss.S` from one hour on. */
export function formatPreciseOffset(offsetMs: number): string {
  const tenths = Math.floor((Math.abs(offsetMs) % 1000) / 100);
  return `${formatOffset(offsetMs)}.${tenths}`;
}

/** `m:ss`, or `h:mm:ss` from one hour on. */
export function formatDuration(durationMs: number): string {
  return formatClockTime(durationMs, 1);
}
