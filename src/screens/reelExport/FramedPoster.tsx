import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import SourceFrame from '../../components/SourceFrame';
import VideoThumbnail from '../../components/VideoThumbnail';
import type { ExportFile } from '../../reels/exportFiles';
import { WIDE_ASPECT_RATIO } from './ExportLayout';

/** A frame of `file` in the shape and crop of the export. */
export default function FramedPoster({
  file: { plan, poster },
}: {
  file: ExportFile;
}): ReactElement {
  const aspectRatio = plan.width / plan.height;
  const [firstClip] = plan.clips;
  return (
    <View
      testID="framed-poster"
      style={[
        styles.frame,
        { aspectRatio },
        aspectRatio > WIDE_ASPECT_RATIO ? styles.fullWidth : styles.fullHeight,
      ]}
    >
      {firstClip && (
        <SourceFrame framing={firstClip}>
          <VideoThumbnail {...poster} style={StyleSheet.absoluteFill} />
        </SourceFrame>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  fullWidth: { width: '100%' },
  fullHeight: { height: '100%' },
});
