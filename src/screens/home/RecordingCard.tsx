import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ColorDot from '../../components/ColorDot';
import ElapsedTime from '../../components/ElapsedTime';
import type { SessionSummary } from '../../sessions/store';
import { useTheme } from '../../theme';

interface RecordingCardProps {
  entry: SessionSummary;
  onPress: () => void;
}

export default function RecordingCard({
  entry: { session, summary },
  onPress,
}: RecordingCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card onPress={onPress} style={[styles.card, { borderColor: colors.mark }]}>
      <View style={styles.text}>
        <View style={styles.status}>
          <ColorDot colorHex={colors.mark} />
          <AppText variant="labelSmall" color="mark" style={styles.text}>
            {t(`home.recordingOn.${session.source}`)}
          </AppText>
        </View>
        <AppText variant="heading" numberOfLines={1}>
          {session.name}
        </AppText>
      </View>
      <View style={styles.counters}>
        <ElapsedTime startedAt={session.startedAt} variant="title" />
        <AppText variant="caption" color="onSurfaceVariant">
          {t('common.markCount', { count: summary.markCount })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  counters: { alignItems: 'flex-end' },
});
