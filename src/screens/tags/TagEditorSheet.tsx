import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../components/ConfirmSheet';
import IconButton from '../../components/IconButton';
import SheetTextField from '../../components/SheetTextField';
import { useAddTag, useUpdateTag } from '../../hooks/useTags';
import type { TagDraft } from '../../operations/tagOperations';
import { MAX_TAG_NAME_LENGTH, type Tag } from '../../tags/model';
import {
  canPutTagOnWatch,
  findTagNameRefusal,
  type TagNameRefusal,
} from '../../tags/rules';
import { TAG_SWATCHES } from '../../tags/swatches';
import SwatchPicker from './SwatchPicker';
import TagOptions from './TagOptions';

interface TagEditorSheetProps {
  /** Undefined adds a tag. */
  tag: Tag | undefined;
  tags: Tag[];
  onDelete: (tag: Tag) => void;
  onClose: () => void;
}

function createInitialDraft(tag: Tag | undefined, tags: Tag[]): TagDraft {
  if (tag) {
    const { name, colorHex, onWatch, preSec, postSec } = tag;
    return { name, colorHex, onWatch, preSec, postSec };
  }
  const unusedColor = Object.values(TAG_SWATCHES).find(swatch =>
    tags.every(({ colorHex }) => colorHex !== swatch),
  );
  return {
    name: '',
    colorHex: unusedColor ?? TAG_SWATCHES.green,
    onWatch: canPutTagOnWatch(tags),
    preSec: null,
    postSec: null,
  };
}

export default function TagEditorSheet({
  tag,
  tags,
  onDelete,
  onClose,
}: TagEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const addTag = useAddTag();
  const updateTag = useUpdateTag();
  const [draft, setDraft] = useState(() => createInitialDraft(tag, tags));
  const [nameRefusal, setNameRefusal] = useState<TagNameRefusal | null>(null);
  const mutation = tag ? updateTag : addTag;

  function changeDraft(changes: Partial<TagDraft>): void {
    setDraft({ ...draft, ...changes });
  }

  function saveDraft(): void {
    const refusal = findTagNameRefusal(draft.name, tags, tag?.id);
    setNameRefusal(refusal);
    if (refusal !== null) {
      return;
    }
    if (tag) {
      updateTag.mutate(
        { tagId: tag.id, changes: draft },
        { onSuccess: onClose },
      );
    } else {
      addTag.mutate(draft, { onSuccess: onClose });
    }
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      isDismissible={draft.name === (tag?.name ?? '')}
      title={tag ? t('tags.editTag') : t('tags.newTag')}
      titleAction={
        tag && (
          <IconButton
            icon="trash"
            label={t('tags.delete.action')}
            color="error"
            onPress={() => onDelete(tag)}
          />
        )
      }
      confirmLabel={t('common.save')}
      onConfirm={saveDraft}
      isBusy={mutation.isPending}
      hasWriteFailed={mutation.isError}
    >
      <SheetTextField
        label={t('tags.name')}
        value={draft.name}
        maxLength={MAX_TAG_NAME_LENGTH}
        errorMessage={
          nameRefusal === null
            ? undefined
            : t(`tags.nameRefusal.${nameRefusal}`)
        }
        autoFocus={tag === undefined}
        returnKeyType="done"
        onChangeText={name => {
          setNameRefusal(null);
          changeDraft({ name });
        }}
      />
      <SwatchPicker
        colorHex={draft.colorHex}
        onChange={colorHex => changeDraft({ colorHex })}
      />
      <TagOptions
        draft={draft}
        canPutOnWatch={canPutTagOnWatch(tags, tag?.id)}
        onChange={changeDraft}
      />
    </ConfirmSheet>
  );
}
