import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import { createPlayerSource } from '../../../utils/createPlayerSource';
import type { TrackPlayer } from './TrackPlayer';
import { usePreviewValue, type Preview } from './usePreview';

const PROGRESS_INTERVAL_MS = 50;

interface TrackVideoProps {
  preview: Preview;
  player: TrackPlayer;
  /** Must not change while mounted, so that every event belongs to this video. */
  sourceUri: string;
  isMuted: boolean;
  onError: () => void;
}

export default function TrackVideo({
  preview,
  player,
  sourceUri,
  isMuted,
  onError,
}: TrackVideoProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => createPlayerSource(sourceUri), [sourceUri]);
  const isPlaying = usePreviewValue(preview, () => player.isPlaying);
  const volume = usePreviewValue(preview, () => player.cue?.volume ?? 0);

  useEffect(() => () => player.handleUnload(), [player]);

  return (
    <Video
      ref={videoRef}
      testID="preview-video"
      source={source}
      paused={!isPlaying}
      muted={isMuted}
      // On Android a change of `volume` overrides `muted`.
      volume={isMuted ? 0 : volume}
      resizeMode="stretch"
      // On Android each player would take the audio focus and pause the other.
      disableFocus
      ignoreSilentSwitch="ignore"
      // AirPlay would take one player's picture out of the preview.
      allowsExternalPlayback={false}
      automaticallyWaitsToMinimizeStalling={false}
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onLoad={() =>
        player.handleLoad(sourceUri, positionMs =>
          videoRef.current?.seek(positionMs / 1000),
        )
      }
      onSeek={() => player.handleSeek()}
      onBuffer={({ isBuffering }) => player.handleBuffer(isBuffering)}
      onProgress={({ currentTime }) =>
        player.handleProgress(currentTime * 1000)
      }
      // iOS stops the player when headphones are removed, and the clock has to stop with it.
      onAudioBecomingNoisy={() => preview.controller.pause()}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
