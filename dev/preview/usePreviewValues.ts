import { useSyncExternalStore } from 'react';
import type { PreviewState, PreviewValues } from '../services/PreviewState';

export function usePreviewValues(previewState: PreviewState): PreviewValues {
  return useSyncExternalStore(
    previewState.subscribe,
    () => previewState.values,
  );
}
