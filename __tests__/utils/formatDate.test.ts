import {
  formatCoarseDuration,
  formatDateTime,
} from '../../src/utils/formatDate';
import { FakeClock } from '../../test/fakes/FakeClock';

describe('formatDateTime', () => {
  const nowMs = new Date(2027, 0, 10, 9, 0).getTime();

  it.each([
    [new Date(2027, 0, 10, 0, 5), 'Today, 00:05'],
    [new Date(2027, 0, 9, 23, 59), 'Yesterday, 23:59'],
    [new Date(2027, 0, 8, 18, 30), 'Friday, 18:30'],
    [new Date(2027, 0, 3, 9, 0), '3 Jan, 09:00'],
    [new Date(2026, 11, 20, 9, 0), '20 Dec 2026, 09:00'],
  ])('formats %s as %s', (date, expectedText) => {
    expect(formatDateTime(date.toISOString(), new FakeClock(nowMs))).toBe(
      expectedText,
    );
  });

  it('uses AM and PM on a device with a 12-hour clock', () => {
    const clock = new FakeClock(nowMs);
    clock.is24HourFormat = false;
    const isoTime = new Date(2027, 0, 8, 18, 30).toISOString();
    expect(formatDateTime(isoTime, clock)).toBe('Friday, 6:30 PM');
  });
});

describe('formatCoarseDuration', () => {
  it.each([
    [40_900, '40 s'],
    [3_124_000, '52 min'],
    [4_800_000, '1 h 20 min'],
  ])('formats %i ms as %s', (durationMs, expectedText) => {
    expect(formatCoarseDuration(durationMs)).toBe(expectedText);
  });
});
