import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from './ConfirmSheet';
import SheetTextField from './SheetTextField';

interface TextEditSheetProps {
  title: string;
  label: string;
  initialText: string;
  placeholder: string;
  maxLength: number;
  isMultiline?: boolean;
  /** A rejection keeps the sheet open with its text, and offers Retry. */
  saveText: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** Edits one text. It is open for as long as it is mounted. */
export default function TextEditSheet({
  title,
  initialText,
  isMultiline = false,
  saveText,
  onClose,
  ...fieldProps
}: TextEditSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const save = useMutation({ mutationFn: saveText });
  const handleSave = (newText: string) =>
    save.mutate(newText, { onSuccess: onClose });
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={title}
      confirmLabel={t('common.save')}
      onConfirm={() => handleSave(text)}
      isBusy={save.isPending}
      hasWriteFailed={save.isError}
      isDismissible={text === initialText}
    >
      <SheetTextField
        {...fieldProps}
        value={text}
        onChangeText={setText}
        multiline={isMultiline}
        autoFocus
        selectTextOnFocus={!isMultiline}
        returnKeyType={isMultiline ? 'default' : 'done'}
        // The sheet's portal delivers this handler late, so `text` can lack the last characters.
        onSubmitEditing={
          isMultiline ? undefined : event => handleSave(event.nativeEvent.text)
        }
      />
    </ConfirmSheet>
  );
}
