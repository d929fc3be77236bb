import type { Mark, Session } from '../sessions/model';
import type { Tag } from '../tags/model';
import { clamp } from '../utils/clamp';
import { computeAlignedStartMs, type VideoRef } from '../videos/model';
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
  videoRefId: string;
  edit: MarkEdit;
}

const NO_EDIT: MarkEdit = {};

/** Clamps a range to the video, then widens it evenly to MIN_CLIP_DURATION_MS if it is shorter. */
export function clampRange(
  startMs: number,
  endMs: number,
  videoDurationMs: number,
): { inMs: number; outMs: number } {
  const inMs = clamp(startMs, 0, videoDurationMs);
  const outMs = clamp(endMs, 0, videoDurationMs);
  if (outMs - inMs >= MIN_CLIP_DURATION_MS) {
    return { inMs, outMs };
  }
  const durationMs = Math.min(MIN_CLIP_DURATION_MS, videoDurationMs);
  const centeredInMs = Math.round((inMs + outMs - durationMs) / 2);
  const widenedInMs = clamp(centeredInMs, 0, videoDurationMs - durationMs);
  return { inMs: widenedInMs, outMs: widenedInMs + durationMs };
}

/** Gives each mark a window in the video that holds most of it. A mark outside every video has none. */
export function computeClipWindows({
  reel,
  session,
  marks,
  tags,
  videos,
}: ReelSource): { windows: ClipWindow[]; uncoveredMarks: Mark[] } {
  const tagsById = new Map<string | null, Tag>(tags.map(tag => [tag.id, tag]));
  const alignedVideos = videos.map(video => ({
    video,
    startMs: computeAlignedStartMs(video, session.startedAt),
  }));
  const windows: ClipWindow[] = [];
  const uncoveredMarks: Mark[] = [];

  marks.forEach((mark, markIndex) => {
    const timeMs = Date.parse(mark.timestamp);
    const tag = tagsById.get(mark.tagId);
    const edit = reel.markEdits[mark.id] ?? NO_EDIT;
    const inOffsetMs = edit.inOffsetMs ?? -1000 * (tag?.preSec ?? reel.preSec);
    const outOffsetMs =
      edit.outOffsetMs ?? 1000 * (tag?.postSec ?? reel.postSec);

    let longest: ClipWindow | undefined;
    for (const { video, startMs } of alignedVideos) {
      const positionMs = timeMs - startMs;
      if (positionMs < 0 || positionMs > video.durationMs) {
        continue;
      }
      const { inMs, outMs } = clampRange(
        positionMs + inOffsetMs,
        positionMs + outOffsetMs,
        video.durationMs,
      );
      if (!longest || outMs - inMs > longest.outMs - longest.inMs) {
        longest = {
          markId: mark.id,
          tagId: tag?.id ?? null,
          positionMs,
          inMs,
          outMs,
          markIndex,
          videoRefId: video.id,
          edit,
        };
      }
    }

    if (longest) {
      windows.push(longest);
    } else {
      uncoveredMarks.push(mark);
    }
  });
  return { windows, uncoveredMarks };
}
