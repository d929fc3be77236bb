import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../components/ConfirmSheet';
import IconButton from '../../components/IconButton';
import SheetTextField from '../../components/SheetTextField';
import TagPicker from '../../components/TagPicker';
import { useAddMark, useUpdateMark } from '../../hooks/useMarks';
import { useSessionTiming } from '../../hooks/useSessionTiming';
import { MAX_NOTE_LENGTH, type Mark } from '../../sessions/model';
import type { SessionSummary } from '../../sessions/store';
import type { Tag } from '../../tags/model';
import OffsetField from './OffsetField';
import { useDeleteMarkWithUndo } from './useDeleteMarkWithUndo';

interface MarkSheetProps {
  entry: SessionSummary;
  tags: Tag[];
  /** Null adds a mark. */
  mark: Mark | null;
  /** The tag that a new mark starts with. */
  defaultTagId: string | null;
  onClose: () => void;
}

/** Adds or edits a mark. It is open for as long as it is mounted. */
export default function MarkSheet({
  entry,
  tags,
  mark,
  defaultTagId,
  onClose,
}: MarkSheetProps): ReactElement {
  const { t } = useTranslation();
  const { durationMs } = useSessionTiming(entry);
  const addMark = useAddMark();
  const updateMark = useUpdateMark();
  const deleteMark = useDeleteMarkWithUndo();
  const [initialValues] = useState(
    mark ?? {
      offsetMs: entry.session.state === 'recording' ? durationMs : 0,
      tagId: defaultTagId,
      note: '',
    },
  );
  const [offsetMs, setOffsetMs] = useState<number | null>(
    initialValues.offsetMs,
  );
  const [tagId, setTagId] = useState(initialValues.tagId);
  const [note, setNote] = useState(initialValues.note);
  const save = mark ? updateMark : addMark;

  function handleSave(): void {
    if (offsetMs === null) {
      return;
    }
    const sessionId = entry.session.id;
    const changes = { offsetMs, tagId, note };
    if (mark) {
      updateMark.mutate(
        { sessionId, markId: mark.id, changes },
        { onSuccess: onClose },
      );
    } else {
      addMark.mutate({ sessionId, ...changes }, { onSuccess: onClose });
    }
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t(`sessionDetail.mark.${mark ? 'editTitle' : 'newTitle'}`)}
      titleAction={
        mark && (
          <IconButton
            icon="trash"
            label={t('sessionDetail.mark.delete')}
            color="error"
            onPress={() => {
              onClose();
              deleteMark(mark);
            }}
          />
        )
      }
      confirmLabel={t('common.save')}
      onConfirm={handleSave}
      isConfirmDisabled={offsetMs === null}
      isBusy={save.isPending}
      hasWriteFailed={save.isError}
      isDismissible={
        offsetMs === initialValues.offsetMs &&
        tagId === initialValues.tagId &&
        note === initialValues.note
      }
    >
      <OffsetField
        offsetMs={offsetMs}
        durationMs={durationMs}
        onChange={setOffsetMs}
      />
      <TagPicker tags={tags} selectedTagId={tagId} onChange={setTagId} />
      <SheetTextField
        label={t('sessionDetail.mark.note')}
        placeholder={t('sessionDetail.mark.notePlaceholder')}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </ConfirmSheet>
  );
}
