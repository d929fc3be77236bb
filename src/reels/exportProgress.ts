import type { Reel } from './model';
import type { RenderProgress } from './ReelRenderer';

/** Encoders start slowly, so an earlier estimate would be far too high. */
const MIN_MEASURING_TIME_MS = 1000;

export interface ProgressSample {
  /** Completed fraction of the whole export. */
  fraction: number;
  timeMs: number;
}

/** Returns the completed fraction of all of the reel's files, weighted by their durations. */
export function computeExportFraction(
  { outputs, outputUris }: Pick<Reel, 'outputs' | 'outputUris'>,
  progress: RenderProgress | null,
): number {
  let completedMs = 0;
  let totalMs = 0;
  for (const { path, durationMs } of outputs) {
    totalMs += durationMs;
    if (outputUris.includes(path)) {
      completedMs += durationMs;
    } else if (path === progress?.path) {
      completedMs += durationMs * progress.fraction;
    }
  }
  return totalMs > 0 ? completedMs / totalMs : 0;
}

/** Extrapolates the mean speed between two samples. Returns null while that is unknown. */
export function estimateRemainingMs(
  first: ProgressSample,
  latest: ProgressSample,
): number | null {
  const elapsedMs = latest.timeMs - first.timeMs;
  const gainedFraction = latest.fraction - first.fraction;
  if (elapsedMs < MIN_MEASURING_TIME_MS || gainedFraction <= 0) {
    return null;
  }
  return ((1 - latest.fraction) * elapsedMs) / gainedFraction;
}
