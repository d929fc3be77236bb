import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Notice from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { saveReelOutputs } from '../../operations/saveReelOutputs';

export default function SavingDeniedNotice({
  reelId,
}: {
  reelId: string;
}): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const showSnackbar = useShowSnackbar();
  const saveMutation = useMutation({
    mutationFn: () => saveReelOutputs(services, reelId),
    // Mutations of one scope run in turn, so a double tap cannot save a file twice.
    scope: { id: reelId },
    onSuccess: areAllSaved => {
      if (!areAllSaved) {
        showSnackbar({ text: t('reelExport.done.stillDenied') });
      }
    },
    onError: () => showSnackbar({ text: t('reelExport.done.saveFailed') }),
  });
  return (
    <>
      <Notice
        tone="warning"
        title={t('reelExport.done.deniedTitle')}
        message={t('reelExport.done.deniedMessage')}
      />
      <ButtonRow>
        <Button
          label={t('common.openSettings')}
          variant="tonal"
          isCompact
          onPress={() => void services.systemSettings.openSettings()}
        />
        <Button
          label={t('reelExport.done.saveAgain')}
          variant="tonal"
          isCompact
          isBusy={saveMutation.isPending}
          onPress={() => saveMutation.mutate()}
        />
      </ButtonRow>
    </>
  );
}
