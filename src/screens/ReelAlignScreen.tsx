import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import ReelStepFallback from '../components/ReelStepFallback';
import { useScrubPlayerHeight } from '../components/scrubPlayer/ScrubPlayer';
import WizardFrame from '../components/WizardFrame';
import { useReelSource } from '../hooks/useReelSource';
import type { ScreenProps } from '../navigation/types';
import { sortVideosByStart } from '../videos/arrangeVideos';
import { listUncheckedVideos } from '../videos/coverage';
import AlignStep from './reelAlign/AlignStep';

export default function ReelAlignScreen({
  navigation,
  route,
}: ScreenProps<'ReelAlign'>): ReactElement {
  const { t } = useTranslation();
  const result = useReelSource(route.params.reelId);
  const playerHeight = useScrubPlayerHeight();
  const [selectedVideoId, setSelectedVideoId] = useState<string | null>(null);
  if (result.status !== 'ready') {
    return (
      <ReelStepFallback
        step={3}
        result={result}
        skeletonHeights={[playerHeight, 103, 64, 112]}
      />
    );
  }

  const { session, marks } = result.source;
  const videos = sortVideosByStart(result.source.videos, session.startedAt);
  const uncheckedVideos = listUncheckedVideos(videos, session, marks);
  const video =
    videos.find(({ id }) => id === selectedVideoId) ??
    uncheckedVideos[0] ??
    videos[0];
  if (video === undefined) {
    return (
      <WizardFrame step={3}>
        <EmptyState icon="video" title={t('reelAlign.noVideos.title')}>
          <Button
            label={t('reelAlign.noVideos.action')}
            variant="tonal"
            onPress={() => navigation.popTo('ReelVideo', route.params)}
          />
        </EmptyState>
      </WizardFrame>
    );
  }
  // The default video depends on the alignment, and must not change under the user.
  if (video.id !== selectedVideoId) {
    setSelectedVideoId(video.id);
  }
  return (
    <AlignStep
      // The first marks that were not made on a video start the check again, from one of them.
      key={String(marks.some(mark => mark.videoRefId === undefined))}
      source={result.source}
      videos={videos}
      uncheckedVideos={uncheckedVideos}
      video={video}
      onSelectVideo={setSelectedVideoId}
    />
  );
}
