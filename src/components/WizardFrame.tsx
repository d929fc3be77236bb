import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStylesHook, radius, spacing } from '../theme';
import AppText from './AppText';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';

const STEPS = [1, 2, 3, 4, 5] as const;

interface WizardFrameProps {
  step: (typeof STEPS)[number];
  headerActions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The screen of one step of the reel wizard, with its title and progress. */
export default function WizardFrame({
  step,
  headerActions,
  footer,
  children,
}: WizardFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const header = (
    <>
      <ScreenHeader title={t(`wizardFrame.step${step}.title`)}>
        {headerActions}
      </ScreenHeader>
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
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  );
}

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
