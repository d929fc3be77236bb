import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import ImportStatus from '../components/ImportStatus';
import ReadError from '../components/ReadError';
import SectionLabel from '../components/SectionLabel';
import { SESSION_CARD_HEIGHT } from '../components/SessionCard';
import Skeleton from '../components/Skeleton';
import WizardFrame from '../components/WizardFrame';
import { useShowSnackbar } from '../context/SnackbarContext';
import { useOpenReel } from '../hooks/useOpenReel';
import { useOpenReelDraft } from '../hooks/useReels';
import { useSessions } from '../hooks/useSessions';
import { useShowWriteError } from '../hooks/useShowWriteError';
import { useVideoImport } from '../hooks/useVideoImport';
import type { ScreenProps } from '../navigation/types';
import { spacing } from '../theme';
import FromVideoCard from './reelSession/FromVideoCard';
import SessionOption from './reelSession/SessionOption';

export default function ReelSessionScreen({
  navigation,
}: ScreenProps<'ReelSession'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sessionsQuery = useSessions();
  const openDraft = useOpenReelDraft();
  const openReel = useOpenReel();
  const videoImport = useVideoImport(null);
  const showSnackbar = useShowSnackbar();
  const showWriteError = useShowWriteError();

  function chooseSession(sessionId: string): void {
    openDraft.mutate(sessionId, {
      onSuccess: openReel,
      onError: () => showWriteError(() => chooseSession(sessionId)),
    });
  }

  function startFromVideos(): void {
    videoImport.pickVideos(({ reel, rejectedVideos }) => {
      if (reel === null) {
        return;
      }
      openReel(reel);
      navigation.navigate('VideoMarking', { reelId: reel.id });
      if (rejectedVideos.length > 0) {
        const titles = rejectedVideos.map(({ fileName, reason }) =>
          t(`reelVideo.rejected.${reason}.title`, { fileName }),
        );
        showSnackbar({ text: titles.join('\n'), isPersistent: true });
      }
    });
  }

  if (sessionsQuery.isError) {
    return (
      <WizardFrame step={1}>
        <ReadError onRetry={sessionsQuery.refetch} />
      </WizardFrame>
    );
  }

  const importStatus = (
    <ImportStatus videoImport={videoImport} onRetry={startFromVideos} />
  );
  const padding = [
    styles.content,
    { paddingBottom: insets.bottom + spacing.md },
  ];
  if (sessionsQuery.data?.length === 0) {
    return (
      <WizardFrame step={1}>
        <ScrollView contentContainerStyle={[padding, styles.emptyContent]}>
          {importStatus}
          <EmptyState
            icon="clapperboard"
            title={t('reelVideo.session.emptyTitle')}
            message={t('reelVideo.session.emptyMessage')}
          >
            <Button
              label={t('reelVideo.session.fromVideo')}
              icon="images"
              onPress={startFromVideos}
            />
            <Button
              label={t('reelVideo.session.startSession')}
              variant="text"
              onPress={() => navigation.navigate('Marking')}
            />
          </EmptyState>
        </ScrollView>
      </WizardFrame>
    );
  }

  return (
    <WizardFrame step={1}>
      <FlashList
        data={sessionsQuery.data}
        keyExtractor={({ session }) => session.id}
        renderItem={({ item }) => (
          <SessionOption
            entry={item}
            onPress={() => chooseSession(item.session.id)}
          />
        )}
        ListHeaderComponent={
          <>
            <View style={styles.header}>
              <FromVideoCard onPress={startFromVideos} />
              {importStatus}
            </View>
            <SectionLabel label={t('reelVideo.session.listLabel')} />
          </>
        }
        ListEmptyComponent={
          <Skeleton heights={new Array<number>(3).fill(SESSION_CARD_HEIGHT)} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={StyleSheet.flatten(padding)}
      />
    </WizardFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md },
  emptyContent: { flexGrow: 1, gap: spacing.sm },
  header: { gap: spacing.sm },
});
