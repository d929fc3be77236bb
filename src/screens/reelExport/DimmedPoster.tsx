import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReelSource } from '../../reels/clipWindows';
import { listExportFiles } from '../../reels/exportFiles';
import type { ReelOutput } from '../../reels/model';
import { createStylesHook } from '../../theme';
import FramedPoster from './FramedPoster';

interface DimmedPosterProps {
  source: ReelSource;
  output: ReelOutput | undefined;
  /** Centered over the frame. */
  children: ReactNode;
}

export default function DimmedPoster({
  source,
  output,
  children,
}: DimmedPosterProps): ReactElement {
  const styles = useStyles();
  const file = listExportFiles(source, source.reel.exportMode).find(
    ({ tagId }) => tagId === output?.tagId,
  );
  return (
    <>
      {file && <FramedPoster file={file} />}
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
