import { z } from 'zod';
import type { TagIdResolver } from '../tags/store';
import type { Mark } from './model';

export const MAX_TICK_COUNT = 64;
const MIN_BUCKET_DURATION_MS = 250;

const tickSchema = z.object({
  offsetMs: z.int(),
  tagId: z.string().nullable(),
});
export type Tick = z.infer<typeof tickSchema>;

/** What a list shows of a session's marks. Its size does not grow with their number. */
export const markSummarySchema = z.object({
  markCount: z.int().nonnegative(),
  untaggedCount: z.int().nonnegative(),
  /** Has no entry for a tag without marks. */
  markCountByTagId: z.record(z.string(), z.int()),
  /** Null without marks. */
  lastOffsetMs: z.int().nullable(),
  /** The first mark of each of at most MAX_TICK_COUNT equal time buckets. */
  ticks: z.array(tickSchema),
});
export type MarkSummary = z.infer<typeof markSummarySchema>;

export const EMPTY_MARK_SUMMARY: MarkSummary = {
  markCount: 0,
  untaggedCount: 0,
  markCountByTagId: {},
  lastOffsetMs: null,
  ticks: [],
};

/** Durations double, so a wider bucket's first mark is always among the existing ticks. */
function getBucketDurationMs(lastOffsetMs: number): number {
  let bucketDurationMs = MIN_BUCKET_DURATION_MS;
  while (bucketDurationMs * MAX_TICK_COUNT <= lastOffsetMs) {
    bucketDurationMs *= 2;
  }
  return bucketDurationMs;
}

function selectTicks(candidates: Tick[], lastOffsetMs: number): Tick[] {
  const bucketDurationMs = getBucketDurationMs(lastOffsetMs);
  const ticks: Tick[] = [];
  let bucketEndMs = -Infinity;
  for (const { offsetMs, tagId } of candidates) {
    if (offsetMs >= bucketEndMs) {
      ticks.push({ offsetMs, tagId });
      bucketEndMs =
        (Math.floor(offsetMs / bucketDurationMs) + 1) * bucketDurationMs;
    }
  }
  return ticks;
}

/** Mutates `summary`. */
function addTagCount(
  summary: MarkSummary,
  tagId: string | null,
  count: number,
): void {
  if (tagId === null) {
    summary.untaggedCount += count;
  } else {
    summary.markCountByTagId[tagId] =
      (summary.markCountByTagId[tagId] ?? 0) + count;
  }
}

/** `marks` must be sorted, and none may precede a mark that `summary` already covers. */
export function appendToSummary(
  summary: MarkSummary,
  marks: readonly Mark[],
): MarkSummary {
  const lastMark = marks.at(-1);
  if (lastMark === undefined) {
    return summary;
  }
  const newSummary: MarkSummary = {
    markCount: summary.markCount + marks.length,
    untaggedCount: summary.untaggedCount,
    markCountByTagId: { ...summary.markCountByTagId },
    lastOffsetMs: lastMark.offsetMs,
    ticks: selectTicks(summary.ticks.concat(marks), lastMark.offsetMs),
  };
  marks.forEach(mark => addTagCount(newSummary, mark.tagId, 1));
  return newSummary;
}

/** Moves the counts and ticks of deleted tags to their replacements. */
export function resolveSummaryTags(
  summary: MarkSummary,
  resolveTagId: TagIdResolver,
): MarkSummary {
  const tagCounts = Object.entries(summary.markCountByTagId);
  if (tagCounts.every(([tagId]) => resolveTagId(tagId) === tagId)) {
    return summary;
  }
  const newSummary: MarkSummary = {
    ...summary,
    markCountByTagId: {},
    ticks: summary.ticks.map(tick => ({
      ...tick,
      tagId: resolveTagId(tick.tagId),
    })),
  };
  tagCounts.forEach(([tagId, count]) =>
    addTagCount(newSummary, resolveTagId(tagId), count),
  );
  return newSummary;
}
