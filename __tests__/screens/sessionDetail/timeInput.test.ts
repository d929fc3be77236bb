import {
  formatTimeInput,
  parseTimeInput,
} from '../../../src/screens/sessionDetail/timeInput';

describe('formatTimeInput', () => {
  it('splits an offset past one hour and truncates it to tenths', () => {
    expect(formatTimeInput(3_725_990)).toEqual({
      hours: '1',
      minutes: '02',
      seconds: '05.9',
    });
  });
});

describe('parseTimeInput', () => {
  it.each([
    ['1', '02', '05.9', 3_725_900],
    ['0', '0', '5,25', 5250],
    ['0', '0', '5.', 5000],
    ['0', '0', '90', 90_000],
    ['', '', '', 0],
  ])('reads %j h %j min %j s', (hours, minutes, seconds, expectedMs) => {
    expect(parseTimeInput({ hours, minutes, seconds })).toBe(expectedMs);
  });

  it.each([
    ['-1', '0'],
    ['1.5', '0'],
    ['0', '.'],
    ['0', '1e2'],
  ])('rejects %j min %j s', (minutes, seconds) => {
    expect(parseTimeInput({ hours: '0', minutes, seconds })).toBeNull();
  });
});
