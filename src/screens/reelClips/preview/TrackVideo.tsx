import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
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
  const source = useMemo(() => ({ uri: sourceUri }), [sourceUri]);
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
      volume={volume}
      resizeMode="stretch"
      // On Android each player would take the audio focus and pause the other.
      disableFocus
      ignoreSilentSwitch="ignore"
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
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
