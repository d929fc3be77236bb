import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../theme';
import VideoThumbnail from './VideoThumbnail';

const FRAME_COUNT = 7;

interface FilmstripProps {
  assetUri: string;
  startMs: number;
  endMs: number;
  height: number;
}

/** Evenly spaced frames of `startMs`..`endMs`, across the parent's width. */
export default function Filmstrip({
  assetUri,
  startMs,
  endMs,
  height,
}: FilmstripProps): ReactElement {
  const intervalMs = (endMs - startMs) / FRAME_COUNT;
  return (
    <View style={[styles.strip, { height }]}>
      {Array.from({ length: FRAME_COUNT }, (_, frameIndex) => (
        <VideoThumbnail
          key={frameIndex}
          assetUri={assetUri}
          positionMs={startMs + (frameIndex + 0.5) * intervalMs}
          style={styles.frame}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: 1,
    overflow: 'hidden',
    borderRadius: radius.chip,
  },
  frame: { flex: 1 },
});
