import type { ReactElement } from 'react';
import ReelStepFallback from '../components/ReelStepFallback';
import { useReelSource } from '../hooks/useReelSource';
import type { ScreenProps } from '../navigation/types';
import ClipsStep from './reelClips/ClipsStep';

const SKELETON_HEIGHTS = [184, 96, 76, 76];

export default function ReelClipsScreen({
  route,
}: ScreenProps<'ReelClips'>): ReactElement {
  const result = useReelSource(route.params.reelId);
  return result.status === 'ready' ? (
    <ClipsStep source={result.source} />
  ) : (
    <ReelStepFallback
      step={4}
      result={result}
      skeletonHeights={SKELETON_HEIGHTS}
    />
  );
}
