import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStylesHook, radius, spacing } from '../theme';
import AppText from './AppText';

const STEPS = [1, 2, 3, 4, 5] as const;

export type WizardStep = (typeof STEPS)[number];

export default memo(function WizardProgress({
  step,
}: {
  step: WizardStep;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.progress}>
      <View style={styles.segments}>
        {STEPS.map(segment => (
          <View
            key={segment}
            style={[styles.segment, segment <= step && styles.reachedSegment]}
          />
        ))}
      </View>
      <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
        {t('wizardFrame.progress', {
          step,
          stepCount: STEPS.length,
          purpose: t(`wizardFrame.step${step}.purpose`),
        })}
      </AppText>
    </View>
  );
});

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    progress: {
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingBottom: 12,
    },
    segments: { flexDirection: 'row', gap: spacing.xs },
    segment: {
      flex: 1,
      height: 4,
      borderRadius: radius.pill,
      backgroundColor: colors.surfaceVariant,
    },
    reachedSegment: { backgroundColor: colors.primary },
  }),
);
