import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import SourceFrame from '../../components/SourceFrame';
import VideoThumbnail from '../../components/VideoThumbnail';
import type { ExportFile } from '../../reels/exportFiles';
import { createStylesHook, radius, spacing } from '../../theme';
import { WIDE_ASPECT_RATIO } from './ExportLayout';

/** A frame of `file` in the shape and crop of the export, with the file's format. */
export default function FramedPoster({
  file: { plan, poster },
}: {
  file: ExportFile;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height, frameRate, isMuted } = plan;
  const aspectRatio = width / height;
  const [firstClip] = plan.clips;
  return (
    <>
      <View
        style={[
          styles.frame,
          { aspectRatio },
          aspectRatio > WIDE_ASPECT_RATIO
            ? styles.fullWidth
            : styles.fullHeight,
        ]}
      >
        {firstClip && (
          <SourceFrame framing={firstClip}>
            <VideoThumbnail {...poster} style={StyleSheet.absoluteFill} />
          </SourceFrame>
        )}
      </View>
      <View style={styles.badge}>
        <AppText variant="labelSmall" color="onVideo" isTabular>
          {t(isMuted ? 'reelExport.mutedFormat' : 'reelExport.format', {
            width,
            height,
            frameRate,
          })}
        </AppText>
      </View>
    </>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    frame: { overflow: 'hidden' },
    fullWidth: { width: '100%' },
    fullHeight: { height: '100%' },
    badge: {
      position: 'absolute',
      left: spacing.sm,
      bottom: spacing.sm,
      maxWidth: '95%',
      paddingHorizontal: 12,
      paddingVertical: 7,
      borderRadius: radius.pill,
      backgroundColor: colors.videoOverlay,
    },
  }),
);
