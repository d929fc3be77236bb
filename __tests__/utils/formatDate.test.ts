import {
  formatCoarseDuration,
  formatDateTime,
} from '../../src/utils/formatDate';

describe('formatDateTime', () => {
  const nowMs = new Date(2027, 0, 10, 9, 0).getTime();

  it.each([
    [new Date(2027, 0, 10, 0, 5), 'Today, 00:05'],
    [new Date(2027, 0, 9, 23, 59), 'Yesterday, 23:59'],
    [new Date(2027, 0, 8, 18, 30), 'Friday, 18:30'],
    [new Date(2027, 0, 3, 9, 0), '3 Jan, 09:00'],
    [new Date(2026, 11, 20, 9, 0), '20 Dec 2026, 09:00'],
  ])('formats %s as %s', (date, expectedText) => {
    expect(formatDateTime(date.toISOString(), nowMs)).toBe(expectedText);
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
