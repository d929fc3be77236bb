import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef as Player } from 'react-native-video';
import AppText from '../../components/AppText';
import PlaybackPill from '../../components/PlaybackPill';
import { useServices } from '../../context/ServicesContext';
import type { ReelOutput } from '../../reels/model';
import { spacing } from '../../theme';
import { createPlayerSource } from '../../utils/createPlayerSource';
import { formatDuration } from '../../utils/formatOffset';

/** Plays an exported file. Give it a `key`, so that another file starts from its beginning. */
export default function OutputPlayer({
  output,
}: {
  output: ReelOutput;
}): ReactElement {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const playerRef = useRef<Player>(null);
  const [videoSource] = useState(() =>
    createPlayerSource(fileStore.getFileUri(output.path)),
  );
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionSec, setPositionSec] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  const handleEnd = () => {
    setIsPlaying(false);
    setPositionSec(0);
    playerRef.current?.seek(0);
  };

  if (hasFailed) {
    return (
      <AppText color="onVideo" isCentered style={styles.error}>
        {t('reelExport.done.playbackFailed')}
      </AppText>
    );
  }
  return (
    <>
      <Video
        ref={playerRef}
        source={videoSource}
        paused={!isPlaying}
        resizeMode="contain"
        ignoreSilentSwitch="ignore"
        onProgress={({ currentTime }) =>
          setPositionSec(Math.floor(currentTime))
        }
        onAudioBecomingNoisy={() => setIsPlaying(false)}
        onEnd={handleEnd}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      <PlaybackPill
        isPlaying={isPlaying}
        timeText={t('reelExport.done.playbackTime', {
          position: formatDuration(positionSec * 1000),
          duration: formatDuration(output.durationMs),
        })}
        onPress={() => setIsPlaying(!isPlaying)}
      />
    </>
  );
}

const styles = StyleSheet.create({ error: { padding: spacing.md } });
