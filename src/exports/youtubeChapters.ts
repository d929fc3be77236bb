import { i18n } from '../i18n';
import { formatDuration } from '../utils/formatOffset';
import { getUtf8ByteCount } from '../utils/getUtf8ByteCount';
import type { ExportSource, UnavailableReason } from './ExportSource';
import { replaceAngleBrackets } from './text';
import { createTimeline, formatMarkLabel } from './timeline';

// YouTube ignores a chapter list that breaks either of these rules or does not begin at 0:00.
const MIN_CHAPTER_COUNT = 3;
const MIN_CHAPTER_DURATION_SEC = 10;
/** The limit of the video description, which holds the list. */
const MAX_DESCRIPTION_BYTES = 5000;

interface Chapter {
  startSec: number;
  /** Empty only in an opening chapter without a mark. */
  labels: Set<string>;
}

/** A chapter starts with a mark's clip window. A mark too close to it shares the chapter. */
function createChapters(source: ExportSource): Chapter[] {
  const { marks, durationMs } = createTimeline(source);
  const maxStartSec = Math.floor(durationMs / 1000) - MIN_CHAPTER_DURATION_SEC;
  let chapter: Chapter = { startSec: 0, labels: new Set() };
  const chapters = [chapter];
  // Per-tag windows can make a later mark's window start first.
  for (const mark of marks.sort((a, b) => a.inMs - b.inMs)) {
    const startSec = Math.min(Math.floor(mark.inMs / 1000), maxStartSec);
    if (startSec - chapter.startSec >= MIN_CHAPTER_DURATION_SEC) {
      chapter = { startSec, labels: new Set() };
      chapters.push(chapter);
    }
    chapter.labels.add(formatMarkLabel(mark));
  }
  return chapters;
}

function formatChapters(chapters: Chapter[]): string {
  const lines = chapters.map(({ startSec, labels }) => {
    const title =
      [...labels].join(' / ') || i18n.t('exportSheet.file.openingChapter');
    return `${formatDuration(startSec * 1000)} ${title}\n`;
  });
  // A description cannot contain angle brackets.
  return replaceAngleBrackets(lines.join(''));
}

export function findChaptersUnavailableReason(
  source: ExportSource,
): UnavailableReason | null {
  const chapters = createChapters(source);
  if (chapters.length < MIN_CHAPTER_COUNT) {
    return 'tooFewChapters';
  }
  return getUtf8ByteCount(formatChapters(chapters)) > MAX_DESCRIPTION_BYTES
    ? 'chaptersTooLong'
    : null;
}

export function formatYoutubeChapters(source: ExportSource): string {
  return formatChapters(createChapters(source));
}
