import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PlayerPill from '../../components/PlayerPill';
import type { PlaybackController } from '../../components/scrubPlayer/PlaybackController';
import { usePlaybackState } from '../../components/scrubPlayer/usePlayback';

/** Switches between 1x and 2x. */
export default function SpeedPill({
  controller,
}: {
  controller: PlaybackController;
}): ReactElement {
  const { t } = useTranslation();
  const rate = usePlaybackState(controller, 'rate');
  return (
    <PlayerPill
      corner="right"
      text={t('videoMarking.speed', { rate })}
      label={t('videoMarking.speedLabel', { rate })}
      onPress={() => controller.setRate(rate === 1 ? 2 : 1)}
    />
  );
}
