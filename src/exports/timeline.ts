import { i18n } from '../i18n';
import { getVideoSpan, type VideoSpan } from '../reels/clipWindows';
import type { ClipMark } from '../reels/model';
import type { Tag } from '../tags/model';
import { sortVideosByStart } from '../videos/arrangeVideos';
import type { VideoRef } from '../videos/model';
import { computeExportWindows, getOriginSpan } from './clipSource';
import { joinMarksWithTags, type ExportSource } from './ExportSource';
import { convertToSingleLine } from './text';

/** A mark with its clip window. `note` is one line that is valid in XML. */
export interface TimelineMark extends ClipMark {
  tag: Tag | undefined;
  note: string;
}

export interface Timeline {
  durationMs: number;
  /** The marks that fall within the origin video or the session, in chronological order. */
  marks: TimelineMark[];
}

/** Returns a function that adds the tag and the note to a clip's mark. */
export function createMarkResolver(
  source: ExportSource,
): (clipMark: ClipMark) => TimelineMark {
  const recordsByMarkId = new Map(
    joinMarksWithTags(source).map(records => [records.mark.id, records]),
  );
  return clipMark => {
    const records = recordsByMarkId.get(clipMark.markId);
    const note = convertToSingleLine(records?.mark.note ?? '');
    return { ...clipMark, tag: records?.tag, note };
  };
}

/** Positions the marks relative to `source.originVideo`, or else to the session start. */
export function createTimeline(source: ExportSource): Timeline {
  const span = getOriginSpan(source);
  const windows = computeExportWindows(source, [span]);
  return {
    durationMs: span.durationMs,
    marks: windows.map(createMarkResolver(source)),
  };
}

/** Counts the marks that fall within at least one of `spans`. */
export function countCoveredMarks(
  source: ExportSource,
  spans: VideoSpan[],
): number {
  return computeExportWindows(source, spans).length;
}

/** Returns "tag: note", or whichever of the two exists, or a generic word. */
export function formatMarkLabel({ tag, note }: TimelineMark): string {
  const parts = [convertToSingleLine(tag?.name ?? ''), note];
  return parts.filter(Boolean).join(': ') || i18n.t('exportSheet.file.mark');
}

/** Drops the videos whose alignment the user has yet to check, and sorts the rest by start time. */
export function selectAlignedVideos(
  videos: VideoRef[],
  sessionStartedAt: string,
): VideoRef[] {
  return sortVideosByStart(
    videos.filter(video => video.alignmentState !== 'unconfirmed'),
    sessionStartedAt,
  );
}

/** Returns the earliest of the videos that hold the most marks, or null when none holds any. */
export function selectDefaultOriginVideo(
  source: ExportSource,
): VideoRef | null {
  let originVideo: VideoRef | null = null;
  let maxMarkCount = 0;
  for (const video of source.videos) {
    const markCount = countCoveredMarks(source, [
      getVideoSpan(video, source.session),
    ]);
    if (markCount > maxMarkCount) {
      originVideo = video;
      maxMarkCount = markCount;
    }
  }
  return originVideo;
}
