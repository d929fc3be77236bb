import { padDigits, splitDuration } from '../utils/formatOffset';
import type { ExportSource } from './ExportSource';
import { replaceAngleBrackets } from './text';
import { createTimeline, formatMarkLabel, type TimelineMark } from './timeline';

/** A mark that follows a cue's first mark sooner would leave too little time to read that cue. */
const MIN_CUE_INTERVAL_MS = 1000;

interface Cue {
  firstPositionMs: number;
  startMs: number;
  endMs: number;
  lines: string[];
}

/** A cue spans its mark's clip window, shortened so that cues never overlap and each is showing at its mark. */
function createCues(marks: TimelineMark[]): Cue[] {
  const cues: Cue[] = [];
  for (const mark of marks) {
    const { positionMs, inMs, outMs } = mark;
    const line = replaceAngleBrackets(formatMarkLabel(mark));
    const previous = cues[cues.length - 1];
    if (previous !== undefined) {
      const boundaryMs = Math.min(previous.endMs, positionMs);
      const isTooClose =
        positionMs - previous.firstPositionMs < MIN_CUE_INTERVAL_MS;
      if (isTooClose || boundaryMs === outMs) {
        previous.lines.push(line);
        previous.endMs = Math.max(previous.endMs, outMs);
        continue;
      }
      previous.endMs = boundaryMs;
    }
    cues.push({
      firstPositionMs: positionMs,
      startMs: Math.max(inMs, previous?.endMs ?? 0),
      endMs: outMs,
      lines: [line],
    });
  }
  return cues;
}

function formatCueTime(timeMs: number): string {
  const { hours, minutes, seconds, milliseconds } = splitDuration(timeMs);
  return `${padDigits(hours)}:${padDigits(minutes)}:${padDigits(seconds)},${padDigits(milliseconds, 3)}`;
}

export function formatSrt(source: ExportSource): string {
  return createCues(createTimeline(source).marks)
    .map(
      ({ startMs, endMs, lines }, index) =>
        `${index + 1}\n${formatCueTime(startMs)} --> ${formatCueTime(endMs)}\n${lines.join('\n')}\n\n`,
    )
    .join('');
}
