import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import Notice from '../../components/Notice';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { useSessionOverview } from '../../hooks/useSessions';
import { useDeleteAllData } from '../../hooks/useSettings';
import { spacing } from '../../theme';

export default function DeleteAllData(): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const deleteAllData = useDeleteAllData();
  const isRecording = Boolean(
    useSessionOverview().data?.recordingSessions.length,
  );
  const [isConfirming, setIsConfirming] = useState(false);

  function closeConfirmation(): void {
    setIsConfirming(false);
    deleteAllData.reset();
  }

  function confirmDeletion(): void {
    deleteAllData.mutate(undefined, {
      onSuccess: () => {
        closeConfirmation();
        showSnackbar({ text: t('settings.deleteAll.done') });
      },
    });
  }

  return (
    <>
      <Button
        label={t('settings.deleteAll.action')}
        icon="trash"
        variant="dangerTonal"
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={closeConfirmation}
        title={t('settings.deleteAll.title')}
        message={t('settings.deleteAll.message')}
        confirmLabel={t('settings.deleteAll.confirm')}
        onConfirm={confirmDeletion}
        isDestructive
        isBusy={deleteAllData.isPending}
        hasWriteFailed={deleteAllData.isError}
      >
        {isRecording && (
          <Notice
            tone="warning"
            title={t('settings.deleteAll.recording')}
            isOnSurface
          />
        )}
      </ConfirmSheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.lg } });
