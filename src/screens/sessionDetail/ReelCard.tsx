import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CardPoster from '../../components/CardPoster';
import Icon from '../../components/Icon';
import { useServices } from '../../context/ServicesContext';
import { useOpenReel } from '../../hooks/useOpenReel';
import { useSessionVideos } from '../../hooks/useSessionVideos';
import type { Reel } from '../../reels/model';
import { createStylesHook, radius, spacing } from '../../theme';
import { formatDateTime } from '../../utils/formatDate';
import { getPosterPositionMs } from '../../videos/inspectVideo';
import { formatDuration } from '../../utils/formatOffset';

interface ReelCardProps {
  reel: Reel;
  style: ViewStyle;
}

/** Opens a finished reel to play and share it, or a draft at its step. */
export default function ReelCard({ reel, style }: ReelCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock } = useServices();
  const openReel = useOpenReel();
  const { state, outputs } = reel;
  const video = useSessionVideos(reel.sessionId).data?.find(({ id }) =>
    reel.videoRefIds.includes(id),
  );
  const poster =
    outputs[0]?.poster ??
    (video && {
      assetUri: video.assetUri,
      positionMs: getPosterPositionMs(video),
    });
  const isDone = state === 'done';
  return (
    <Card onPress={() => openReel(reel)} style={[styles.card, style]}>
      <CardPoster frame={poster}>
        <View style={styles.badge}>
          <Icon name={isDone ? 'play' : 'edit'} size={14} color="onVideo" />
        </View>
      </CardPoster>
      <View style={styles.text}>
        <AppText
          variant="label"
          color={state === 'failed' ? 'error' : 'onSurface'}
        >
          {isDone
            ? t('sessionDetail.reels.done', { count: outputs.length })
            : t(`home.draft.${state}`)}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {isDone
            ? t('sessionDetail.reels.doneDetail', {
                duration: formatDuration(
                  outputs.reduce((sum, { durationMs }) => sum + durationMs, 0),
                ),
                date: formatDateTime(reel.updatedAt, clock),
              })
            : t('sessionDetail.reels.step', { step: reel.step })}
        </AppText>
      </View>
      <Icon name="chevronRight" size={18} color="onSurfaceVariant" />
    </Card>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: spacing.sm,
    },
    badge: {
      padding: 7,
      borderRadius: radius.pill,
      backgroundColor: colors.videoOverlay,
    },
    text: { flex: 1, marginLeft: 12 },
  }),
);
