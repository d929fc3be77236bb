import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import {
  computeExportFraction,
  estimateRemainingMs,
  type ProgressSample,
} from '../../reels/exportProgress';
import type { Reel } from '../../reels/model';
import type { RenderProgress } from '../../reels/ReelRenderer';

/** An encoder can report every frame, which is more often than text can be read. */
const UPDATE_INTERVAL_MS = 200;

interface ExportProgress {
  /** Null until the first file reports. */
  fileProgress: RenderProgress | null;
  remainingMs: number | null;
}

export function useExportProgress(reel: Reel): ExportProgress {
  const { reelRenderer, clock } = useServices();
  const [progress, setProgress] = useState<ExportProgress>({
    fileProgress: null,
    remainingMs: null,
  });
  const firstSampleRef = useRef<ProgressSample | null>(null);
  const updateTimeMsRef = useRef(-Infinity);

  const handleProgress = useEffectEvent((fileProgress: RenderProgress) => {
    const timeMs = clock.getMonotonicTimeMs();
    if (
      fileProgress.path === progress.fileProgress?.path &&
      timeMs - updateTimeMsRef.current < UPDATE_INTERVAL_MS
    ) {
      return;
    }
    updateTimeMsRef.current = timeMs;
    const sample = {
      fraction: computeExportFraction(reel, fileProgress),
      timeMs,
    };
    firstSampleRef.current ??= sample;
    setProgress({
      fileProgress,
      remainingMs: estimateRemainingMs(firstSampleRef.current, sample),
    });
  });

  useEffect(
    () => reelRenderer.onProgress(fileProgress => handleProgress(fileProgress)),
    [reelRenderer],
  );
  return progress;
}
