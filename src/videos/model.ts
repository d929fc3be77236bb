import { z } from 'zod';

/** The evidence behind a start time. `header…` are the readings of the `mvhd` creation time. */
const startTimeSourceSchema = z.enum([
  'gps',
  'fileName',
  'captureDate',
  'exifLocal',
  'headerStartUtc',
  'headerStartLocal',
  'headerEndUtc',
  'headerEndLocal',
  'photoLibrary',
]);
export type StartTimeSource = z.infer<typeof startTimeSourceSchema>;

const startTimeCandidateSchema = z.object({
  startTime: z.iso.datetime(),
  source: startTimeSourceSchema,
});
export type StartTimeCandidate = z.infer<typeof startTimeCandidateSchema>;

/** One of the files into which a GoPro splits a recording. */
const chapterSchema = z.object({
  /** Equal for all chapters of one recording. */
  recordingId: z.string(),
  /** Zero-based. Null when the system picker replaced the file name. */
  index: z.int().nonnegative().nullable(),
  /** Duration of the earlier chapters, already included in the header candidates. */
  offsetMs: z.int().nonnegative(),
});
export type Chapter = z.infer<typeof chapterSchema>;

export const videoRefSchema = z.object({
  id: z.string().min(1),
  sessionId: z.string().min(1),
  /** Durable reference that only VideoLibrary interprets. */
  assetUri: z.string().min(1),
  fileName: z.string(),
  /** Resolved time of the first frame. Null when the file has no usable start time. */
  createdAt: z.iso.datetime().nullable(),
  durationMs: z.int().positive(),
  /** Positive values move marks later in the video. */
  alignOffsetMs: z.int(),
  /** Display size in pixels, with rotation applied. */
  width: z.int().positive(),
  height: z.int().positive(),
  frameRate: z.number().positive(),
  hasAudio: z.boolean(),
  /** Equal for two picks of one file, whose `assetUri` and `fileName` can differ. */
  fingerprint: z.string(),
  /** Source of `createdAt`. Null when `createdAt` is null or was set by `arrangeVideos`. */
  startTimeSource: startTimeSourceSchema.nullable(),
  /** Every reading of the file's times, best evidence first. */
  startTimeCandidates: z.array(startTimeCandidateSchema),
  /** `automatic` needs no check. `unconfirmed` becomes `confirmed` when the user checks or aligns it. */
  alignmentState: z.enum(['automatic', 'unconfirmed', 'confirmed']),
  /** True when the video was confirmed without a check, which holds only for marks made while watching it. */
  isAlignmentAssumed: z.boolean().default(false),
  /** True when the container shows trimming, pausing, slow motion or time-lapse. */
  isEdited: z.boolean(),
  /** Equal for videos that one clock stamped. Null when a correction applies to this video alone. */
  cameraId: z.string().nullable(),
  chapter: chapterSchema.nullable(),
});
export type VideoRef = z.infer<typeof videoRefSchema>;

/**
 * Returns the epoch time, on the marks' clock, of the video's first frame, so that
 * a mark's video position is its timestamp minus this value. A video without
 * `createdAt` is taken to start with the session.
 */
export function computeAlignedStartMs(
  video: VideoRef,
  sessionStartedAt: string,
): number {
  return Date.parse(video.createdAt ?? sessionStartedAt) - video.alignOffsetMs;
}
