// Prints one JSON line per case or video file, from the app's own resolver.

import { basename } from 'node:path';
import { systemClock } from '../../src/utils/Clock';
import {
  computeChapterOffsetMs,
  identifyChapter,
} from '../../src/videos/startTime/chapters';
import { resolveStartTime } from '../../src/videos/startTime/resolveStartTime';
import { readCases, type ResolverInput } from '../startTime/readCases';
import { readFileContainer } from '../startTime/readFileContainer';

async function readVideoFile(path: string): Promise<ResolverInput> {
  const container = await readFileContainer(path);
  const fileName = basename(path);
  return {
    id: fileName,
    evidence: { ...container, fileName, pickerTimestamp: null },
    context: {
      sessionRange: null,
      utcOffsetMinutes: systemClock.getUtcOffsetMinutes(container.headerTimeMs),
    },
  };
}

async function printStartTimes(paths: string[]): Promise<void> {
  const inputs: ResolverInput[] = [];
  for (const path of paths) {
    try {
      inputs.push(
        ...(path.endsWith('.json')
          ? await readCases(path)
          : [await readVideoFile(path)]),
      );
    } catch (error) {
      console.error(`${path}: ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
  const files = inputs.map(input => ({
    ...input,
    chapter: identifyChapter(input.evidence),
    fileName: input.evidence.fileName,
    durationMs: input.evidence.durationMs,
  }));
  for (const file of files) {
    const { proposal, needsConfirmation } = resolveStartTime(
      file.evidence,
      file.context,
      computeChapterOffsetMs(file, files),
    );
    const startTime = proposal?.startTime ?? null;
    console.log(JSON.stringify({ id: file.id, startTime, needsConfirmation }));
  }
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run resolve-start-time -- CASES.json | VIDEO...');
  process.exitCode = 2;
}
void printStartTimes(paths);
