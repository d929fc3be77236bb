import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import EmptyState from './EmptyState';

export default function ReadError({
  onRetry,
}: {
  onRetry: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="error"
      iconColor="error"
      title={t('common.readError.title')}
      message={t('common.readError.message')}
    >
      <Button
        label={t('common.retry')}
        icon="retry"
        variant="tonal"
        onPress={() => void onRetry()}
      />
    </EmptyState>
  );
}
