import { z } from 'zod';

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
