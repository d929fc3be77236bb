import { execFileSync } from 'node:child_process';
import { parse } from 'csv-parse/sync';
import {
  createExportSourceFixture,
  LATE_OFFSET_MS,
} from '../../test/fixtures/exportSource';
import {
  createMarkFixture,
  createSessionFixture,
} from '../../test/fixtures/records';
import type { PrintedExports } from '../../test/printExports';

// Clocks in Berlin change at 01:00 UTC on both dates, between the two marks.
describe.each([
  {
    timeZone: 'Asia/Kolkata',
    date: '2027-01-10',
    expectedUtcOffsetsMinutes: [330, 330],
  },
  {
    timeZone: 'Europe/Berlin',
    date: '2027-03-28',
    expectedUtcOffsetsMinutes: [60, 120],
  },
  {
    timeZone: 'Europe/Berlin',
    date: '2027-10-31',
    expectedUtcOffsetsMinutes: [120, 60],
  },
])(
  'exports in $timeZone on $date',
  ({ timeZone, date, expectedUtcOffsetsMinutes }) => {
    const timestamps = [`${date}T00:30:20.000Z`, `${date}T01:32:03.400Z`];
    let printed: PrintedExports;

    beforeAll(() => {
      const source = createExportSourceFixture({
        session: createSessionFixture({
          startedAt: `${date}T00:30:00.000Z`,
          endedAt: `${date}T02:30:00.000Z`,
        }),
        marks: [20_000, LATE_OFFSET_MS].map((offsetMs, index) =>
          createMarkFixture({ offsetMs, timestamp: timestamps[index] }),
        ),
      });
      const output = execFileSync(
        process.execPath,
        ['--import', 'tsx', 'test/printExports.ts'],
        {
          input: JSON.stringify(source),
          env: { ...process.env, TZ: timeZone },
          encoding: 'utf8',
        },
      );
      printed = JSON.parse(output) as PrintedExports;
    });

    it('runs with the time zone applied', () => {
      expect(printed.utcOffsetsMinutes).toEqual(expectedUtcOffsetsMinutes);
    });

    it('writes elapsed time in TXT', () => {
      expect(printed.txt).toBe('00:20\n1:02:03\n');
    });

    it('writes UTC timestamps and elapsed seconds in CSV', () => {
      expect(parse(printed.csv, { bom: true, columns: true })).toMatchObject([
        { timestamp: timestamps[0], offset: '20' },
        { timestamp: timestamps[1], offset: '3723.4' },
      ]);
    });

    it('writes elapsed time in SRT', () => {
      expect(printed.srt).toContain('01:01:58,400 --> 01:02:06,400');
    });
  },
);
