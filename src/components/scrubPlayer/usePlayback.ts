import { useMemo, useSyncExternalStore } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { VideoRef } from '../../videos/model';
import { PlaybackController, type PlaybackState } from './PlaybackController';

export function usePlaybackController({
  assetUri,
  durationMs,
}: VideoRef): PlaybackController {
  const { clock } = useServices();
  return useMemo(
    () => new PlaybackController(assetUri, durationMs, clock),
    [assetUri, clock, durationMs],
  );
}

/** Re-renders the component only when the field `name` changes. */
export function usePlaybackState<Name extends keyof PlaybackState>(
  controller: PlaybackController,
  name: Name,
): PlaybackState[Name] {
  return useSyncExternalStore(
    controller.subscribe,
    () => controller.getState()[name],
  );
}
