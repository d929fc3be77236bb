import { getDefaultSessionName } from '../../src/sessions/rules';

describe('getDefaultSessionName', () => {
  it.each([
    ['2027-01-10T09:00:00.000Z', 0, 'Sunday morning'],
    ['2027-01-10T09:00:00.000Z', 330, 'Sunday afternoon'],
    ['2027-01-10T02:00:00.000Z', -480, 'Saturday evening'],
    ['2027-01-10T22:00:00.000Z', 0, 'Sunday night'],
    ['2027-01-10T01:00:00.000Z', 0, 'Saturday night'],
  ])(
    'names %s at UTC offset %i "%s"',
    (startedAt, utcOffsetMinutes, expectedName) => {
      expect(getDefaultSessionName({ startedAt, utcOffsetMinutes })).toBe(
        expectedName,
      );
    },
  );
});
