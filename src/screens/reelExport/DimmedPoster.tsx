import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import VideoThumbnail from '../../components/VideoThumbnail';
import type { ReelOutput } from '../../reels/model';
import { createStylesHook } from '../../theme';

interface DimmedPosterProps {
  output: ReelOutput | undefined;
  /** Centered over the frame. */
  children: ReactNode;
}

export default function DimmedPoster({
  output,
  children,
}: DimmedPosterProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {output && (
        <VideoThumbnail {...output.poster} style={StyleSheet.absoluteFill} />
      )}
      <View style={[StyleSheet.absoluteFill, styles.scrim]}>{children}</View>
    </>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    scrim: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.videoOverlay,
    },
  }),
);
