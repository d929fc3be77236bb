import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmSheet from '../../components/ConfirmSheet';
import Notice from '../../components/Notice';
import ReadError from '../../components/ReadError';
import SessionSummaryView from '../../components/SessionSummaryView';
import Sheet from '../../components/Sheet';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { useMergePreview, useMergeSessions } from '../../hooks/useSessions';
import type {
  MergePreview,
  MergeRefusal,
} from '../../operations/mergeSessions';
import { MAX_MARKS_PER_SESSION, type Session } from '../../sessions/model';
import { createStylesHook } from '../../theme';

interface MergeSheetProps {
  sessionIds: string[];
  onMerged: () => void;
  onClose: () => void;
}

function describeRefusal(refusal: MergeRefusal, t: TFunction): string {
  switch (refusal.reason) {
    case 'recording':
    case 'exporting':
      return t(`sessions.merge.${refusal.reason}.title`, refusal);
    case 'tooManyMarks':
      return t('sessions.merge.tooManyMarks.title', refusal);
    case 'sessionMissing':
      return t('sessions.merge.sessionMissing.title');
  }
}

/** Shows the session that a merge would give, or why it is refused. It is open for as long as it is mounted. */
export default function MergeSheet({
  sessionIds,
  onMerged,
  onClose,
}: MergeSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const previewQuery = useMergePreview(sessionIds);
  const merge = useMergeSessions();
  // The query reports the sources as missing as soon as the merge commits.
  const [confirmedPreview, setConfirmedPreview] = useState<MergePreview>();
  const preview = confirmedPreview ?? previewQuery.data;
  const title = t('sessions.merge.title', { count: sessionIds.length });

  function handleMerged({ id, name }: Session): void {
    onMerged();
    showSnackbar({
      text: t('sessions.merge.done', { name }),
      action: {
        label: t('sessions.merge.open'),
        onPress: () => navigation.navigate('SessionDetail', { sessionId: id }),
      },
    });
  }

  function handleConfirm(): void {
    setConfirmedPreview(preview);
    merge.mutate(sessionIds, {
      onSuccess: handleMerged,
      onError: () => setConfirmedPreview(undefined),
    });
  }

  if (preview === undefined) {
    return previewQuery.isError ? (
      <Sheet isOpen onClose={onClose} title={title}>
        <ReadError onRetry={previewQuery.refetch} />
      </Sheet>
    ) : null;
  }
  if (preview.refusal) {
    const { reason } = preview.refusal;
    return (
      <Sheet isOpen onClose={onClose} title={t('sessions.merge.refusedTitle')}>
        <Notice
          tone="warning"
          title={describeRefusal(preview.refusal, t)}
          message={t(`sessions.merge.${reason}.message`, {
            limit: MAX_MARKS_PER_SESSION,
          })}
          isOnSurface
        />
        <Button label={t('common.done')} variant="neutral" onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={title}
      message={t('sessions.merge.message')}
      confirmLabel={t('sessions.merge.confirm')}
      onConfirm={handleConfirm}
      isBusy={merge.isPending}
      hasWriteFailed={merge.isError}
    >
      <Card style={styles.result}>
        <SessionSummaryView entry={preview.merged} />
      </Card>
    </ConfirmSheet>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({ result: { backgroundColor: colors.surfaceVariant } }),
);
