import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CardPoster from '../../components/CardPoster';
import ConfirmSheet from '../../components/ConfirmSheet';
import IconButton from '../../components/IconButton';
import Touchable from '../../components/Touchable';
import { useOpenReel } from '../../hooks/useOpenReel';
import { usePauseWhileCovered } from '../../hooks/usePauseWhileCovered';
import { useDiscardReel } from '../../hooks/useReels';
import { useSession } from '../../hooks/useSessions';
import { useSessionVideos } from '../../hooks/useSessionVideos';
import type { Reel } from '../../reels/model';
import { radius, spacing } from '../../theme';
import { getPosterPositionMs } from '../../videos/inspectVideo';

export default function DraftCard({
  reel,
}: {
  reel: Reel;
}): ReactElement | null {
  const { t } = useTranslation();
  const openReel = useOpenReel();
  const discardReel = useDiscardReel();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const session = useSession(reel.sessionId).data?.session;
  const videos = useSessionVideos(reel.sessionId, usePauseWhileCovered());
  const video = videos.data?.find(({ id }) => reel.videoRefIds.includes(id));
  if (!session || !video) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openReel(reel)} style={styles.content}>
        <CardPoster
          frame={{
            assetUri: video.assetUri,
            positionMs: getPosterPositionMs(video),
          }}
        />
        <View style={styles.text}>
          <AppText
            variant="label"
            color={reel.state === 'failed' ? 'error' : 'onSurface'}
          >
            {t(`home.draft.${reel.state}`)}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {t('home.draft.detail', { name: session.name, step: reel.step })}
          </AppText>
        </View>
      </Touchable>
      {reel.state !== 'exporting' && (
        <IconButton
          icon="close"
          label={t('home.draft.discard')}
          color="onSurfaceVariant"
          onPress={() => setIsConfirmingDiscard(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        title={t('home.draft.discardTitle')}
        message={t('home.draft.discardMessage')}
        confirmLabel={t('home.draft.discardConfirm')}
        onConfirm={() =>
          discardReel.mutate(reel.id, {
            onSuccess: () => setIsConfirmingDiscard(false),
          })
        }
        isDestructive
        isBusy={discardReel.isPending}
        hasWriteFailed={discardReel.isError}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: spacing.sm,
    paddingRight: 0,
    borderRadius: radius.card,
  },
  text: { flex: 1 },
});
