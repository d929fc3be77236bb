import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook, radius } from '../theme';
import VideoThumbnail from './VideoThumbnail';

interface CardPosterProps {
  /** Undefined leaves the poster blank. */
  frame: { assetUri: string; positionMs: number } | undefined;
  isLarge?: boolean;
  /** Centered over the frame. */
  children?: ReactNode;
}

/** The video frame at the start of a card's row. */
export default function CardPoster({
  frame,
  isLarge = false,
  children,
}: CardPosterProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.poster, isLarge && styles.large]}>
      {frame && <VideoThumbnail {...frame} style={StyleSheet.absoluteFill} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    poster: {
      width: 76,
      height: 52,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radius.thumbnail,
      backgroundColor: colors.surfaceVariant,
    },
    large: { width: 100, height: 68 },
  }),
);
