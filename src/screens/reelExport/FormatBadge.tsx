import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import type { RenderPlan } from '../../reels/RenderPlan';
import { createStylesHook, radius, spacing } from '../../theme';

/** The size and frame rate of the export, in a corner of the video area. */
export default function FormatBadge({
  plan: { width, height, frameRate, isMuted },
}: {
  plan: RenderPlan;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText variant="labelSmall" color="onVideo" isTabular>
        {t(isMuted ? 'reelExport.mutedFormat' : 'reelExport.format', {
          width,
          height,
          frameRate,
        })}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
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
