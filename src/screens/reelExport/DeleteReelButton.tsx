import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../components/ConfirmSheet';
import IconButton from '../../components/IconButton';
import { useDiscardReel } from '../../hooks/useReels';

interface DeleteReelButtonProps {
  reelId: string;
  onDeleted: () => void;
}

export default function DeleteReelButton({
  reelId,
  onDeleted,
}: DeleteReelButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const discardMutation = useDiscardReel();
  // The callbacks of `mutate` would not run, because the deletion unmounts this button.
  const handleConfirm = () =>
    void discardMutation.mutateAsync(reelId).then(onDeleted, () => undefined);
  return (
    <>
      <IconButton
        icon="trash"
        label={t('reelExport.delete.label')}
        color="onSurfaceVariant"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('reelExport.delete.title')}
        message={t('reelExport.delete.message')}
        confirmLabel={t('common.delete')}
        isDestructive
        isBusy={discardMutation.isPending}
        hasWriteFailed={discardMutation.isError}
        onConfirm={handleConfirm}
      />
    </>
  );
}
