import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CardPoster from '../../components/CardPoster';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import { useSessionTiming } from '../../hooks/useSessionTiming';
import type { SessionSummary } from '../../sessions/store';
import { createStylesHook, spacing, type ColorName } from '../../theme';
import { formatDuration } from '../../utils/formatOffset';
import {
  getAlignmentStatus,
  type AlignmentStatus,
} from '../../videos/coverage';
import { getPosterPositionMs } from '../../videos/inspectVideo';
import type { VideoRef } from '../../videos/model';
import CoverageBar from './CoverageBar';

const COLOR_BY_STATUS: Record<AlignmentStatus | 'missing', ColorName> = {
  automatic: 'success',
  confirmed: 'success',
  unconfirmed: 'warning',
  noStartTime: 'warning',
  anotherTime: 'warning',
  missing: 'error',
};

interface VideoCardProps {
  entry: SessionSummary;
  video: VideoRef;
  isMissing: boolean;
  onRemove: () => void;
}

export default function VideoCard({
  entry,
  video,
  isMissing,
  onRemove,
}: VideoCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { durationMs } = useSessionTiming(entry);
  const status = isMissing
    ? 'missing'
    : getAlignmentStatus(video, entry.session);
  const posterFrame = {
    assetUri: video.assetUri,
    positionMs: getPosterPositionMs(video),
  };
  return (
    <Card style={styles.card}>
      <CardPoster frame={isMissing ? undefined : posterFrame} isLarge>
        {isMissing ? (
          <Icon name="videoOff" color="onSurfaceVariant" />
        ) : (
          <AppText
            variant="labelSmall"
            color="onVideo"
            isTabular
            style={styles.duration}
          >
            {formatDuration(video.durationMs)}
          </AppText>
        )}
      </CardPoster>
      <View style={styles.details}>
        <View>
          <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
            {video.fileName}
          </AppText>
          <AppText variant="caption" color={COLOR_BY_STATUS[status]}>
            {t(`reelVideo.status.${status}`)}
          </AppText>
        </View>
        <CoverageBar
          session={entry.session}
          sessionDurationMs={durationMs}
          videos={status === 'noStartTime' ? [] : [video]}
          height={4}
        />
      </View>
      <IconButton
        icon="close"
        color="onSurfaceVariant"
        label={t('reelVideo.remove', { fileName: video.fileName })}
        onPress={onRemove}
      />
    </Card>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: spacing.sm,
      paddingRight: 0,
    },
    duration: {
      position: 'absolute',
      right: spacing.xs,
      bottom: spacing.xs,
      paddingHorizontal: 5,
      overflow: 'hidden',
      borderRadius: 6,
      backgroundColor: colors.videoOverlay,
    },
    details: { flex: 1, gap: spacing.sm, marginLeft: 12 },
  }),
);
