import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from './AppText';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Notice from './Notice';
import Sheet from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  titleAction?: ReactNode;
  message?: string;
  confirmLabel: string;
  /** For a question to which "Cancel" would be an ambiguous answer. */
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  /** Shows the write error, and turns the confirming button into Retry. */
  hasWriteFailed?: boolean;
  isDismissible?: boolean;
  children?: ReactNode;
}

/** A sheet with Cancel and one confirming action always in view: a question, or a short form. */
export default function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isBusy = false,
  isConfirmDisabled = false,
  hasWriteFailed = false,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      {hasWriteFailed && (
        <Notice tone="error" title={t('common.writeError')} isOnSurface />
      )}
      <ButtonRow>
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="neutral"
          onPress={sheetProps.onClose}
        />
        <Button
          label={hasWriteFailed ? t('common.retry') : confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={isBusy}
          disabled={isConfirmDisabled}
          onPress={onConfirm}
        />
      </ButtonRow>
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      {message !== undefined && (
        <AppText color="onSurfaceVariant">{message}</AppText>
      )}
      {children}
    </Sheet>
  );
}
