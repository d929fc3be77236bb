import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import type { VideoImport } from '../hooks/useVideoImport';
import { spacing, useTheme } from '../theme';
import AppText from './AppText';
import Card from './Card';
import Notice from './Notice';

interface ImportStatusProps {
  videoImport: VideoImport;
  onRetry: () => void;
}

/** The progress of an import, then its error or the files that it rejected. */
export default function ImportStatus({
  videoImport: { isImporting, progress, errorCode, rejectedVideos },
  onRetry,
}: ImportStatusProps): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  if (isImporting) {
    return <ProgressCard progress={progress} />;
  }
  if (errorCode === 'permissionDenied') {
    return (
      <Notice
        tone="error"
        title={t('reelVideo.denied.title')}
        message={t('reelVideo.denied.message')}
        action={{
          label: t('common.openSettings'),
          onPress: () => void systemSettings.openSettings(),
        }}
      />
    );
  }
  if (errorCode !== null) {
    return (
      <Notice
        tone="error"
        title={t('reelVideo.failed.title')}
        message={t(
          `reelVideo.failed.${errorCode === 'storageFull' ? errorCode : 'other'}`,
        )}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  return (
    <>
      {rejectedVideos.map(({ fileName, reason }, index) => (
        <Notice
          key={index}
          tone={reason === 'duplicate' ? 'info' : 'error'}
          title={t(`reelVideo.rejected.${reason}.title`, { fileName })}
          message={t(`reelVideo.rejected.${reason}.message`)}
        />
      ))}
    </>
  );
}

function ProgressCard({
  progress,
}: Pick<VideoImport, 'progress'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card aria-live="polite" style={styles.progress}>
      <ActivityIndicator color={colors.primary} aria-hidden />
      <View style={styles.text}>
        <AppText variant="label">
          {progress
            ? t('reelVideo.importing.reading', {
                number: progress.fileIndex + 1,
                count: progress.fileCount,
              })
            : t('reelVideo.importing.waiting')}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" numberOfLines={2}>
          {progress?.fileName ?? t('reelVideo.importing.waitingMessage')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
