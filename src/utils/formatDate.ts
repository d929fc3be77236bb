import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { i18n } from '../i18n';
import type { Clock } from './Clock';
import { splitDuration } from './formatOffset';

function formatDay(timeMs: number, nowMs: number): string {
  const ageDays = differenceInCalendarDays(nowMs, timeMs);
  if (ageDays === 0) {
    return i18n.t('common.today');
  }
  if (ageDays === 1) {
    return i18n.t('common.yesterday');
  }
  if (ageDays > 1 && ageDays < 7) {
    return format(timeMs, i18n.t('common.date.weekdayPattern'));
  }
  return format(
    timeMs,
    i18n.t(
      isSameYear(timeMs, nowMs)
        ? 'common.date.dayPattern'
        : 'common.date.dayAndYearPattern',
    ),
  );
}

/** "Today, 10:02", "Friday, 18:30" or "7 Jan, 9:00 AM", in the device's time zone and hour format. */
export function formatDateTime(isoTime: string, clock: Clock): string {
  const timeMs = Date.parse(isoTime);
  return i18n.t('common.date.withTime', {
    day: formatDay(timeMs, clock.getTimeMs()),
    time: format(
      timeMs,
      i18n.t(
        clock.is24HourFormat
          ? 'common.date.time24HourPattern'
          : 'common.date.time12HourPattern',
      ),
    ),
  });
}

/** "40 s", "52 min" or "1 h 20 min". */
export function formatCoarseDuration(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  if (hours > 0) {
    return i18n.t('common.duration.hours', { hours, minutes });
  }
  return minutes > 0
    ? i18n.t('common.duration.minutes', { minutes })
    : i18n.t('common.seconds', { value: seconds });
}
