import type { TFunction } from 'i18next';
import type { ExportFailure } from '../../reels/model';

export function formatFileSize(t: TFunction, sizeBytes: number): string {
  const megabytes = Math.max(1, Math.round(sizeBytes / 1e6));
  return megabytes < 1000
    ? t('reelExport.megabytes', { value: megabytes })
    : t('reelExport.gigabytes', { value: (sizeBytes / 1e9).toFixed(1) });
}

export function formatPercent(t: TFunction, fraction: number): string {
  return t('common.percent', {
    value: Math.floor(fraction * 100),
  });
}

export function formatRemainingTime(
  t: TFunction,
  remainingMs: number | null,
): string {
  if (remainingMs === null) {
    return t('reelExport.progress.keepOpen');
  }
  const seconds = Math.max(1, Math.ceil(remainingMs / 1000));
  return seconds < 60
    ? t('reelExport.progress.secondsLeft', { count: seconds })
    : t('reelExport.progress.minutesLeft', { count: Math.round(seconds / 60) });
}

export function describeFailure(
  t: TFunction,
  failure: ExportFailure,
): { title: string; message: string } {
  switch (failure.code) {
    case 'sourceMissing':
      return {
        title: t('reelExport.failure.sourceMissing.title', {
          count: failure.fileNames.length,
        }),
        message: t('reelExport.failure.sourceMissing.message', {
          fileNames: failure.fileNames.join(', '),
        }),
      };
    case 'insufficientStorage':
      return {
        title: t('reelExport.failure.insufficientStorage.title'),
        message: t('reelExport.failure.insufficientStorage.message', {
          required: formatFileSize(t, failure.requiredBytes),
          free: formatFileSize(t, failure.freeBytes),
        }),
      };
    default:
      return {
        title: t(`reelExport.failure.${failure.code}.title`),
        message: t(`reelExport.failure.${failure.code}.message`),
      };
  }
}
