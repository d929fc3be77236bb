import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Video, { type VideoRef as PlayerRef } from 'react-native-video';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook, radius, spacing } from '../../theme';
import { clamp } from '../../utils/clamp';
import { createPlayerSource } from '../../utils/createPlayerSource';
import { formatPreciseOffset } from '../../utils/formatOffset';
import AppText from '../AppText';
import Icon from '../Icon';
import PlaybackPill from '../PlaybackPill';
import type { PlaybackController } from './PlaybackController';
import { usePlaybackState } from './usePlayback';

const ASPECT_RATIO = 16 / 9;
const PROGRESS_INTERVAL_MS = 50;
/** The screen height that the header, the scrubbers, the nudges and the footer need. */
const RESERVED_HEIGHT = 500;
const MIN_HEIGHT = 120;

export function useScrubPlayerHeight(): number {
  const { width, height } = useSafeAreaFrame();
  return Math.floor(
    clamp(
      height - RESERVED_HEIGHT,
      MIN_HEIGHT,
      (width - 2 * spacing.md) / ASPECT_RATIO,
    ),
  );
}

interface ScrubPlayerProps {
  controller: PlaybackController;
  /** Replaces `controller.play`. */
  onPlay?: () => void;
  /** Drawn over the video. */
  children?: ReactNode;
}

export default function ScrubPlayer({
  controller,
  onPlay = () => controller.play(),
  children,
}: ScrubPlayerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const height = useScrubPlayerHeight();
  const { assetUri } = controller;
  const isFocused = useIsFocused();
  const [failedAssetUri, setFailedAssetUri] = useState<string | null>(null);
  const errorText =
    failedAssetUri === assetUri ? t('reelAlign.player.error') : undefined;
  useAnnouncement(errorText);

  if (errorText !== undefined) {
    return (
      <View role="alert" style={[styles.frame, styles.error, { height }]}>
        <Icon name="error" color="onVideo" />
        <AppText variant="bodySmall" color="onVideo" isCentered>
          {errorText}
        </AppText>
      </View>
    );
  }
  return (
    <View style={[styles.frame, { height }]}>
      {isFocused && (
        <Player
          key={assetUri}
          controller={controller}
          onError={() => setFailedAssetUri(assetUri)}
        />
      )}
      {children}
      <PlayheadPill controller={controller} onPlay={onPlay} />
    </View>
  );
}

function Player({
  controller,
  onError,
}: {
  controller: PlaybackController;
  onError: () => void;
}): ReactElement {
  const { videoLibrary } = useServices();
  const playerRef = useRef<PlayerRef>(null);
  const isPlaying = usePlaybackState(controller, 'isPlaying');
  const rate = usePlaybackState(controller, 'rate');
  const source = useMemo(
    () => createPlayerSource(videoLibrary.getPlaybackUri(controller.assetUri)),
    [controller, videoLibrary],
  );
  useEffect(() => () => controller.detachPlayer(), [controller]);
  return (
    <Video
      ref={playerRef}
      testID="scrub-player"
      source={source}
      paused={!isPlaying}
      rate={rate}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onLoad={() =>
        controller.attachPlayer(positionMs =>
          playerRef.current?.seek(positionMs / 1000),
        )
      }
      onSeek={controller.handleSeek}
      onProgress={({ currentTime }) =>
        controller.handleProgress(Math.round(currentTime * 1000))
      }
      onEnd={controller.handleEnd}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

function PlayheadPill({
  controller,
  onPlay,
}: {
  controller: PlaybackController;
  onPlay: () => void;
}): ReactElement {
  const isPlaying = usePlaybackState(controller, 'isPlaying');
  const positionMs = usePlaybackState(controller, 'positionMs');
  return (
    <PlaybackPill
      isPlaying={isPlaying}
      timeText={formatPreciseOffset(positionMs)}
      onPress={isPlaying ? () => controller.pause() : onPlay}
    />
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    frame: {
      aspectRatio: ASPECT_RATIO,
      alignSelf: 'center',
      overflow: 'hidden',
      borderRadius: radius.video,
      backgroundColor: colors.video,
    },
    error: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.md,
    },
  }),
);
