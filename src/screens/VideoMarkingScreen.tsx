import { useState, type ReactElement } from 'react';
import ReelStepFallback from '../components/ReelStepFallback';
import { useScrubPlayerHeight } from '../components/scrubPlayer/ScrubPlayer';
import { useReelSource } from '../hooks/useReelSource';
import type { ScreenProps } from '../navigation/types';
import { sortVideosByStart } from '../videos/arrangeVideos';
import VideoMarker from './videoMarking/VideoMarker';

export default function VideoMarkingScreen({
  route,
}: ScreenProps<'VideoMarking'>): ReactElement {
  const result = useReelSource(route.params.reelId);
  const skeletonHeights = [useScrubPlayerHeight(), 103, 176];
  const [selectedVideoId, setSelectedVideoId] = useState<string | null>(null);
  if (result.status !== 'ready') {
    return (
      <ReelStepFallback
        step={2}
        result={result}
        skeletonHeights={skeletonHeights}
      />
    );
  }

  const { source } = result;
  const videos = sortVideosByStart(source.videos, source.session.startedAt);
  const video = videos.find(({ id }) => id === selectedVideoId) ?? videos[0];
  return video ? (
    <VideoMarker
      source={source}
      videos={videos}
      video={video}
      onSelectVideo={setSelectedVideoId}
    />
  ) : (
    <ReelStepFallback
      step={2}
      result={{ status: 'missing' }}
      skeletonHeights={skeletonHeights}
    />
  );
}
