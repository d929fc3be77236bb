// Jest copies process.env, so a test cannot change its own time zone. This script runs in a
// child process with TZ set. It reads an ExportSource from stdin and prints a PrintedExports.
import { readFileSync } from 'node:fs';
import type { ExportSource } from '../src/exports/ExportSource';
import { createExportFile } from '../src/exports/formats';
import { systemClock } from '../src/utils/Clock';

export interface PrintedExports {
  /** The local zone's offset at each mark. */
  utcOffsetsMinutes: number[];
  txt: string;
  csv: string;
  srt: string;
}

const source = JSON.parse(readFileSync(0, 'utf8')) as ExportSource;
const printedExports: PrintedExports = {
  utcOffsetsMinutes: source.marks.map(mark =>
    systemClock.getUtcOffsetMinutes(Date.parse(mark.timestamp)),
  ),
  txt: createExportFile('txt', source).text,
  csv: createExportFile('csv', source).text,
  srt: createExportFile('srt', source).text,
};
console.log(JSON.stringify(printedExports));
