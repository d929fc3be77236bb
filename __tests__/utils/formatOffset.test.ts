import {
  formatDuration,
  formatOffset,
  formatPreciseOffset,
} from '../../src/utils/formatOffset';

describe('formatPreciseOffset', () => {
  it.each([
    [0, '00:00.0'],
    [192_400, '03:12.4'],
    [3_600_000, '1:00:00.0'],
    [90_123_400, '25:02:03.4'],
    [-1500, '-00:01.5'],
  ])('formats %i ms as %s', (offsetMs, expectedText) => {
    expect(formatPreciseOffset(offsetMs)).toBe(expectedText);
  });

  it('truncates instead of rounding up', () => {
    expect(formatPreciseOffset(3_599_999)).toBe('59:59.9');
  });
});

describe('formatOffset', () => {
  it('omits the tenths', () => {
    expect(formatOffset(65_900)).toBe('01:05');
  });
});

describe('formatDuration', () => {
  it('omits the leading zero of the minutes', () => {
    expect(formatDuration(84_000)).toBe('1:24');
  });
});
