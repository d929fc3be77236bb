import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowSnackbar } from '../context/SnackbarContext';

/** Returns a function that reports a failed write in a snackbar whose Retry calls `retryWrite`. */
export function useShowWriteError(): (retryWrite: () => void) => void {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  return useCallback(
    retryWrite =>
      showSnackbar({
        text: t('common.writeError'),
        action: { label: t('common.retry'), onPress: retryWrite },
        isPersistent: true,
      }),
    [showSnackbar, t],
  );
}
