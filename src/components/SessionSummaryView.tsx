import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSessionTiming } from '../hooks/useSessionTiming';
import type { SessionSummary } from '../sessions/store';
import { spacing } from '../theme';
import AppText from './AppText';
import TickStrip from './TickStrip';

interface SessionSummaryViewProps {
  entry: SessionSummary;
  /** Shown before the name, such as a selection indicator. */
  leading?: ReactNode;
}

/** A session's name, date, duration, mark count and tick strip: the content of its card. */
export default function SessionSummaryView({
  entry,
  leading,
}: SessionSummaryViewProps): ReactElement {
  const { t } = useTranslation();
  const { session, summary } = entry;
  const { durationMs, timingText } = useSessionTiming(entry);
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {leading}
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={1}>
            {session.name}
          </AppText>
          <AppText
            variant="caption"
            color={session.state === 'recording' ? 'mark' : 'onSurfaceVariant'}
          >
            {timingText}
          </AppText>
        </View>
        <View style={styles.count}>
          <AppText variant="heading" isTabular>
            {t('common.number', { value: summary.markCount })}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {t('common.markUnit', { count: summary.markCount })}
          </AppText>
        </View>
      </View>
      <TickStrip ticks={summary.ticks} durationMs={durationMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm + 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  count: { alignItems: 'flex-end' },
});
