import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../components/ConfirmSheet';
import TagPicker from '../../components/TagPicker';
import { useDeleteTag } from '../../hooks/useTags';
import type { Tag } from '../../tags/model';

interface DeleteTagSheetProps {
  tag: Tag;
  tags: Tag[];
  /** Undefined until the marks are counted. */
  markCount: number | undefined;
  onClose: () => void;
}

export default function DeleteTagSheet({
  tag,
  tags,
  markCount,
  onClose,
}: DeleteTagSheetProps): ReactElement {
  const { t } = useTranslation();
  const deleteTag = useDeleteTag();
  const [replacementTagId, setReplacementTagId] = useState<string | null>(null);
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('tags.delete.title', { name: tag.name })}
      message={
        markCount === undefined
          ? t('tags.delete.uncountedMessage')
          : t('tags.delete.message', { count: markCount })
      }
      confirmLabel={t('common.delete')}
      onConfirm={() =>
        deleteTag.mutate(
          { tagId: tag.id, replacementTagId },
          { onSuccess: onClose },
        )
      }
      isDestructive
      isBusy={deleteTag.isPending}
      hasWriteFailed={deleteTag.isError}
    >
      {markCount !== 0 && (
        <TagPicker
          tags={tags.filter(({ id }) => id !== tag.id)}
          selectedTagId={replacementTagId}
          onChange={setReplacementTagId}
        />
      )}
    </ConfirmSheet>
  );
}
