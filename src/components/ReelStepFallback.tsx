import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReelSourceResult } from '../hooks/useReelSource';
import type { ReelStep } from '../reels/model';
import { spacing } from '../theme';
import Button from './Button';
import EmptyState from './EmptyState';
import ReadError from './ReadError';
import Skeleton from './Skeleton';
import WizardFrame from './WizardFrame';

interface ReelStepFallbackProps {
  step: ReelStep;
  result: Exclude<ReelSourceResult, { status: 'ready' }>;
  skeletonHeights: number[];
}

/** A wizard step whose reel is loading, unreadable or gone. */
export default function ReelStepFallback({
  step,
  result,
  skeletonHeights,
}: ReelStepFallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <WizardFrame step={step}>
      {result.status === 'loading' && (
        <View style={styles.skeleton}>
          <Skeleton heights={skeletonHeights} />
        </View>
      )}
      {result.status === 'error' && <ReadError onRetry={result.refetch} />}
      {result.status === 'missing' && (
        <EmptyState
          icon="film"
          title={t('reelExport.missing.title')}
          message={t('reelExport.missing.message')}
        >
          <Button
            label={t('reelExport.missing.action')}
            variant="tonal"
            onPress={() => navigation.dispatch(StackActions.popToTop())}
          />
        </EmptyState>
      )}
    </WizardFrame>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.md },
});
