import { useTranslation } from 'react-i18next';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { useDeleteMark, useRestoreMark } from '../../hooks/useMarks';
import { useRetryableWrite } from '../../hooks/useRetryableWrite';
import type { Mark } from '../../sessions/model';
import { formatPreciseOffset } from '../../utils/formatOffset';

export function useDeleteMarkWithUndo(): (mark: Mark) => void {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const deleteMark = useDeleteMark().mutateAsync;
  const restoreMark = useRetryableWrite(useRestoreMark().mutateAsync);
  return useRetryableWrite(async ({ sessionId, id }: Mark) => {
    const deletedMark = await deleteMark({ sessionId, markId: id });
    showSnackbar({
      text: t('sessionDetail.mark.deleted', {
        offset: formatPreciseOffset(deletedMark.offsetMs),
      }),
      action: {
        label: t('common.undo'),
        onPress: () => restoreMark(deletedMark),
      },
    });
  });
}
