import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PlayerPill from '../../components/PlayerPill';
import type { VideoRef } from '../../videos/model';

interface VideoPillProps {
  videos: VideoRef[];
  video: VideoRef;
  onSelect: (videoId: string) => void;
}

/** Numbers the video in the player, and switches to the next. Nothing for a single video. */
export default function VideoPill({
  videos,
  video,
  onSelect,
}: VideoPillProps): ReactElement | null {
  const { t } = useTranslation();
  const values = { number: videos.indexOf(video) + 1, count: videos.length };
  const nextVideo = videos[values.number % values.count];
  if (nextVideo === undefined || nextVideo === video) {
    return null;
  }
  return (
    <PlayerPill
      corner="right"
      icon="video"
      text={t('reelAlign.player.videoNumber', values)}
      label={t('reelAlign.player.nextVideo', values)}
      onPress={() => onSelect(nextVideo.id)}
    />
  );
}
