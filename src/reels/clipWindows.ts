import type { Mark, Session } from '../sessions/model';
import type { Tag } from '../tags/model';
import { clamp } from '../utils/clamp';
import { computeVideoOffsetMs } from '../videos/coverage';
import type { VideoRef } from '../videos/model';
import { findPartitionIndex } from './findPartitionIndex';
import {
  MIN_CLIP_DURATION_MS,
  type ClipMark,
  type MarkEdit,
  type Reel,
} from './model';

/** The records from which a reel's clips follow. */
export interface ReelSource {
  reel: Reel;
  session: Session;
  /** In chronological order. */
  marks: Mark[];
  tags: Tag[];
  /** The reel's videos. */
  videos: VideoRef[];
}

/** The part of one video that one mark contributes. */
export interface ClipWindow extends ClipMark {
  /** The mark's index in chronological order. */
  markIndex: number;
  /** `inMs` as an offset in the session, which orders windows across videos too. */
  sessionInMs: number;
  videoRefId: string;
  edit: MarkEdit;
}

/** The part of a session that a video shows. */
export interface VideoSpan {
  id: string;
  /** The session offset of the video's first frame. */
  offsetMs: number;
  durationMs: number;
}

/** What decides the window of each mark, apart from the videos. */
interface WindowSource extends Pick<ReelSource, 'marks' | 'tags'> {
  reel: Pick<Reel, 'preSec' | 'postSec' | 'markEdits'>;
}

interface ClipWindows {
  windows: ClipWindow[];
  uncoveredMarks: Mark[];
}

const NO_EDIT: MarkEdit = {};

/** Clamps a range to the video, then widens it evenly to MIN_CLIP_DURATION_MS if it is shorter. */
export function clampRange(
  startMs: number,
  endMs: number,
  videoDurationMs: number,
): { inMs: number; outMs: number } {
  const inMs = Math.max(0, startMs);
  const outMs = Math.min(videoDurationMs, endMs);
  if (outMs - inMs >= MIN_CLIP_DURATION_MS) {
    return { inMs, outMs };
  }
  const durationMs = Math.min(MIN_CLIP_DURATION_MS, videoDurationMs);
  const centeredInMs = Math.round((inMs + outMs - durationMs) / 2);
  const widenedInMs = clamp(centeredInMs, 0, videoDurationMs - durationMs);
  return { inMs: widenedInMs, outMs: widenedInMs + durationMs };
}

/** A binary search, so that each video visits only the marks that it covers. */
function countMarksBefore(marks: Mark[], offsetMs: number): number {
  return findPartitionIndex(marks, mark => mark.offsetMs < offsetMs);
}

export function getVideoSpan(video: VideoRef, session: Session): VideoSpan {
  return {
    id: video.id,
    offsetMs: computeVideoOffsetMs(video, session),
    durationMs: video.durationMs,
  };
}

/** Gives each mark a window in the span that holds most of it. A mark outside every span has none. */
export function computeSpanWindows(
  { reel, marks, tags }: WindowSource,
  spans: VideoSpan[],
): ClipWindows {
  const tagsById = new Map<string | null, Tag>(tags.map(tag => [tag.id, tag]));
  const windowsByMarkIndex = marks.map((): ClipWindow | null => null);

  for (const span of spans) {
    const endIndex = countMarksBefore(
      marks,
      span.offsetMs + span.durationMs + 1,
    );
    const startIndex = countMarksBefore(marks, span.offsetMs);

    marks.slice(startIndex, endIndex).forEach((mark, index) => {
      const markIndex = startIndex + index;
      const positionMs = mark.offsetMs - span.offsetMs;
      const tag = tagsById.get(mark.tagId);
      const edit = reel.markEdits[mark.id] ?? NO_EDIT;
      const { inMs, outMs } = clampRange(
        positionMs + (edit.inOffsetMs ?? -1000 * (tag?.preSec ?? reel.preSec)),
        positionMs +
          (edit.outOffsetMs ?? 1000 * (tag?.postSec ?? reel.postSec)),
        span.durationMs,
      );
      const previous = windowsByMarkIndex[markIndex];
      if (!previous || outMs - inMs > previous.outMs - previous.inMs) {
        windowsByMarkIndex[markIndex] = {
          markId: mark.id,
          tagId: tag?.id ?? null,
          positionMs,
          inMs,
          outMs,
          markIndex,
          sessionInMs: span.offsetMs + inMs,
          videoRefId: span.id,
          edit,
        };
      }
    });
  }
  return {
    windows: windowsByMarkIndex.filter(clipWindow => clipWindow !== null),
    uncoveredMarks: marks.filter((_, index) => !windowsByMarkIndex[index]),
  };
}

export function computeClipWindows(source: ReelSource): ClipWindows {
  return computeSpanWindows(
    source,
    source.videos.map(video => getVideoSpan(video, source.session)),
  );
}
