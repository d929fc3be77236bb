import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import TickStrip from '../../components/TickStrip';
import { useSessionTiming } from '../../hooks/useSessionTiming';
import type { SessionSummary } from '../../sessions/store';
import { spacing } from '../../theme';
import { formatDuration } from '../../utils/formatOffset';
import type { VideoRef } from '../../videos/model';
import CoverageBar from './CoverageBar';

interface CoverageCardProps {
  entry: SessionSummary;
  videos: VideoRef[];
  coveredCount: number;
  hasUnconfirmedVideo: boolean;
}

/** The session's marks above the parts of it that the videos show. */
export default function CoverageCard({
  entry,
  videos,
  coveredCount,
  hasUnconfirmedVideo,
}: CoverageCardProps): ReactElement {
  const { t } = useTranslation();
  const { session, summary } = entry;
  const { durationMs } = useSessionTiming(entry);
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="heading" numberOfLines={1}>
          {session.name}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {summary.markCount === 0
            ? t('reelVideo.noMarks')
            : t('reelVideo.coverage', {
                coveredCount,
                count: summary.markCount,
              })}
        </AppText>
        {hasUnconfirmedVideo && coveredCount < summary.markCount && (
          <AppText variant="caption" color="onSurfaceVariant">
            {t('reelVideo.coverageHint')}
          </AppText>
        )}
      </View>
      <View style={styles.timeline}>
        <TickStrip ticks={summary.ticks} durationMs={durationMs} />
        <CoverageBar
          session={session}
          sessionDurationMs={durationMs}
          videos={videos}
          height={8}
        />
        <View style={styles.scale}>
          {[0, durationMs].map((offsetMs, index) => (
            <AppText
              key={index}
              variant="caption"
              color="onSurfaceVariant"
              isTabular
            >
              {formatDuration(offsetMs)}
            </AppText>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  timeline: { gap: spacing.xs },
  scale: { flexDirection: 'row', justifyContent: 'space-between' },
});
