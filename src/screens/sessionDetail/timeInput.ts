import {
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
} from 'date-fns/constants';
import { padDigits, splitDuration } from '../../utils/formatOffset';

/** The texts of the fields in which an offset is typed. */
export interface TimeInput {
  hours: string;
  minutes: string;
  seconds: string;
}

export function formatTimeInput(offsetMs: number): TimeInput {
  const { hours, minutes, seconds, milliseconds } = splitDuration(offsetMs);
  return {
    hours: String(hours),
    minutes: padDigits(minutes),
    seconds: `${padDigits(seconds)}.${Math.floor(milliseconds / 100)}`,
  };
}

/** Returns the offset in milliseconds, or null for invalid text. An empty field counts as 0. */
export function parseTimeInput({
  hours,
  minutes,
  seconds,
}: TimeInput): number | null {
  // The decimal keypad has a comma in many regions.
  if (
    !/^\d*$/.test(hours + minutes) ||
    !/^(\d+[.,]?|\d*[.,]\d+)?$/.test(seconds)
  ) {
    return null;
  }
  return Math.round(
    Number(hours) * millisecondsInHour +
      Number(minutes) * millisecondsInMinute +
      Number(seconds.replace(',', '.')) * millisecondsInSecond,
  );
}
