import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PlayerPill from './PlayerPill';

interface PlaybackPillProps {
  isPlaying: boolean;
  timeText: string;
  onPress: () => void;
}

/** The play and pause control, in the bottom left corner of the player that contains it. */
export default function PlaybackPill({
  isPlaying,
  timeText,
  onPress,
}: PlaybackPillProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PlayerPill
      corner="left"
      icon={isPlaying ? 'pause' : 'play'}
      text={timeText}
      label={isPlaying ? t('common.pause') : t('common.play')}
      onPress={onPress}
    />
  );
}
