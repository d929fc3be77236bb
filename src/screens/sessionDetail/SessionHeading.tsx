import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import TickStrip from '../../components/TickStrip';
import { useSessionTiming } from '../../hooks/useSessionTiming';
import type { SessionSummary } from '../../sessions/store';
import type { Tick } from '../../sessions/summary';
import { spacing } from '../../theme';
import { formatOffset } from '../../utils/formatOffset';

const AXIS_FRACTIONS = [0, 0.5, 1];

interface SessionHeadingProps {
  entry: SessionSummary;
  ticks: Tick[];
}

/** The session's name and facts, over its tick strip. */
export default function SessionHeading({
  entry,
  ticks,
}: SessionHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { session, summary } = entry;
  const { durationMs, timingText } = useSessionTiming(entry);
  return (
    <View style={styles.heading}>
      <AppText variant="display" role="heading">
        {session.name}
      </AppText>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t('sessionDetail.summary', {
          timing: timingText,
          marks: t('common.markCount', { count: summary.markCount }),
        })}
      </AppText>
      {summary.markCount > 0 && (
        <Card aria-hidden style={styles.strip}>
          <TickStrip ticks={ticks} durationMs={durationMs} height={28} />
          <View style={styles.axis}>
            {AXIS_FRACTIONS.map(fraction => (
              <AppText
                key={fraction}
                variant="caption"
                color="onSurfaceVariant"
                isTabular
              >
                {formatOffset(durationMs * fraction)}
              </AppText>
            ))}
          </View>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: spacing.md },
  strip: { gap: 6, marginTop: 10, paddingBottom: 10 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
