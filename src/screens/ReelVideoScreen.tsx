import { useEffect, type ReactElement } from 'react';
import ReelStepFallback from '../components/ReelStepFallback';
import { useServices } from '../context/ServicesContext';
import { useReelSource } from '../hooks/useReelSource';
import type { ScreenProps } from '../navigation/types';
import { discardEmptyDraft } from '../operations/videoOperations';
import VideoStep from './reelVideo/VideoStep';

export default function ReelVideoScreen({
  navigation,
  route,
}: ScreenProps<'ReelVideo'>): ReactElement {
  const { reelId } = route.params;
  const services = useServices();
  const result = useReelSource(reelId);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        // After a failed write the empty draft stays, and the session's next reel reuses it.
        discardEmptyDraft(services, reelId).catch(() => undefined);
      }),
    [navigation, reelId, services],
  );

  return result.status === 'ready' ? (
    <VideoStep source={result.source} />
  ) : (
    <ReelStepFallback step={2} result={result} skeletonHeights={[128, 88]} />
  );
}
