import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import SessionSummaryView from '../../components/SessionSummaryView';
import type { SessionSummary } from '../../sessions/store';
import { spacing } from '../../theme';

interface SessionOptionProps {
  entry: SessionSummary;
  onPress: () => void;
}

export default function SessionOption({
  entry,
  onPress,
}: SessionOptionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} style={styles.card}>
      <SessionSummaryView entry={entry} />
      {entry.summary.markCount === 0 && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('reelVideo.session.noMarks')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginBottom: spacing.sm },
});
