import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ImportStatus from '../../components/ImportStatus';
import Notice from '../../components/Notice';
import WizardFrame from '../../components/WizardFrame';
import { useServices } from '../../context/ServicesContext';
import { useReelEditor } from '../../hooks/useReelEditor';
import { useVideoImport } from '../../hooks/useVideoImport';
import { useMissingVideoIds, useVideoEditor } from '../../hooks/useVideos';
import type { ReelSource } from '../../reels/clipWindows';
import { setReelStep } from '../../reels/edits';
import { spacing } from '../../theme';
import { listUncheckedVideos } from '../../videos/coverage';
import VideoList from './VideoList';

export default function VideoStep({
  source,
}: {
  source: ReelSource;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { systemSettings } = useServices();
  const { reel, session, marks, videos } = source;
  const { editReel } = useReelEditor(reel.id);
  const videoEditor = useVideoEditor(source);
  const videoImport = useVideoImport(reel.id);
  const missingVideoIds = useMissingVideoIds(videos);
  const scrollViewRef = useRef<ScrollView>(null);

  function pickVideos(): void {
    // The progress and any errors appear at the top.
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    videoImport.pickVideos();
  }

  function openNextStep(): void {
    const params = { reelId: reel.id };
    if (marks.length === 0) {
      videoEditor.prepareMarking(() =>
        navigation.navigate('VideoMarking', params),
      );
    } else {
      editReel(current => setReelStep(current, 3));
      navigation.navigate('ReelAlign', params);
    }
  }

  const importStatus = (
    <ImportStatus videoImport={videoImport} onRetry={pickVideos} />
  );
  if (videos.length === 0) {
    return (
      <WizardFrame
        step={2}
        footer={
          <Button
            label={t('reelVideo.chooseVideos')}
            icon="images"
            disabled={videoImport.isImporting}
            onPress={pickVideos}
          />
        }
      >
        <ScrollView contentContainerStyle={styles.content}>
          {videoImport.errorCode === 'permissionDenied' ? (
            <EmptyState
              icon="lock"
              title={t('reelVideo.denied.title')}
              message={t('reelVideo.denied.message')}
            >
              <Button
                label={t('common.openSettings')}
                icon="settings"
                variant="tonal"
                onPress={() => void systemSettings.openSettings()}
              />
            </EmptyState>
          ) : (
            <>
              {importStatus}
              {!videoImport.isImporting && (
                <EmptyState
                  icon="video"
                  title={t('reelVideo.emptyTitle', { name: session.name })}
                  message={t('reelVideo.emptyMessage')}
                />
              )}
            </>
          )}
        </ScrollView>
      </WizardFrame>
    );
  }

  const isBlocked = videoImport.isImporting || missingVideoIds.length > 0;
  // A mark made on an unchecked video would move with that video's later correction.
  const canAddMarks =
    marks.length > 0 &&
    listUncheckedVideos(videos, session, marks).length === 0;
  return (
    <WizardFrame
      step={2}
      footer={
        <Button
          label={
            marks.length === 0
              ? t('reelVideo.markMoments')
              : t('common.continue')
          }
          disabled={isBlocked}
          onPress={openNextStep}
        />
      }
    >
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        {videos
          .filter(({ id }) => missingVideoIds.includes(id))
          .map(({ id, fileName }) => (
            <Notice
              key={id}
              tone="error"
              title={t('reelVideo.missing.title', { fileName })}
              message={t('reelVideo.missing.message')}
              action={{
                label: t('reelVideo.missing.action'),
                onPress: pickVideos,
              }}
            />
          ))}
        {importStatus}
        <VideoList
          source={source}
          missingVideoIds={missingVideoIds}
          onRemove={videoEditor.removeVideo}
        />
        <Button
          label={t('reelVideo.addVideos')}
          icon="plus"
          variant="tonal"
          isCompact
          disabled={videoImport.isImporting}
          onPress={pickVideos}
        />
        {canAddMarks && (
          <Button
            label={t('reelVideo.addMarks')}
            icon="bookmarkPlus"
            variant="text"
            isCompact
            disabled={isBlocked}
            onPress={() =>
              navigation.navigate('VideoMarking', { reelId: reel.id })
            }
          />
        )}
      </ScrollView>
    </WizardFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
});
