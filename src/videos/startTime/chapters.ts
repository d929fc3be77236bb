import type { Chapter } from '../model';
import { createCameraId, detectCameraFamily } from './cameraFamily';
import type { Evidence } from './Evidence';

const MIN_FULL_CHAPTER_RATIO = 0.95;

interface ChapterFile {
  fileName: string;
  chapter: Chapter | null;
  durationMs: number | null;
}

function getDurationMs({ durationMs }: ChapterFile): number {
  return durationMs ?? 0;
}

/** Android's picker names a file by its media id, which grows as files are copied to the phone. */
function compareMediaIds(first: ChapterFile, second: ChapterFile): number {
  return parseInt(first.fileName, 10) - parseInt(second.fileName, 10) || 0;
}

/** GXccnnnn and GHccnnnn count from 01. GPccnnnn follows GOPRnnnn. */
function parseChapterIndex(fileName: string): number | null {
  const [, prefix, number] = /^(G[HXSP])(\d\d)\d{4}/i.exec(fileName) ?? [];
  if (prefix === undefined) {
    return /^GOPR\d{4}/i.test(fileName) ? 0 : null;
  }
  return Math.max(0, Number(number) - (prefix.toUpperCase() === 'GP' ? 0 : 1));
}

/** Chapters share one mvhd time. `offsetMs` is 0 until `computeChapterOffsetMs` sets it. */
export function identifyChapter(evidence: Evidence): Chapter | null {
  return detectCameraFamily(evidence) === 'goPro'
    ? {
        recordingId: `${createCameraId(evidence)}|${evidence.headerTimeMs}`,
        index: parseChapterIndex(evidence.fileName),
        offsetMs: 0,
      }
    : null;
}

/** Sums the durations of the chapters before `file`. `files` holds it, in pick order. */
export function computeChapterOffsetMs(
  file: ChapterFile,
  files: ChapterFile[],
): number {
  if (file.chapter === null) {
    return 0;
  }
  const { recordingId, index } = file.chapter;
  const siblings = files.filter(
    ({ chapter }) => chapter?.recordingId === recordingId,
  );
  // A chapter that shares its time with no other may hold its own start.
  if (siblings.length === 1) {
    return 0;
  }
  // Every chapter but the last is about equally long, so the longest stands in for an absent one.
  const fullDurationMs = Math.max(...siblings.map(getDurationMs));
  const isShort = (sibling: ChapterFile) =>
    getDurationMs(sibling) < fullDurationMs * MIN_FULL_CHAPTER_RATIO;
  const estimatedOrder = [
    ...siblings.filter(sibling => !isShort(sibling)).sort(compareMediaIds),
    ...siblings.filter(isShort),
  ];
  const earlierChapters =
    index === null
      ? estimatedOrder.slice(0, estimatedOrder.indexOf(file))
      : Array.from({ length: index }, (_, earlierIndex) =>
          siblings.find(({ chapter }) => chapter?.index === earlierIndex),
        );
  return earlierChapters.reduce(
    (totalMs, chapter) => totalMs + (chapter?.durationMs ?? fullDurationMs),
    0,
  );
}
