import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import AppText from '../../components/AppText';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { useRetryableWrite } from '../../hooks/useRetryableWrite';
import { useMoveTag, useUpdateTag } from '../../hooks/useTags';
import { MAX_WATCH_TAG_COUNT, type Tag } from '../../tags/model';
import { canPutTagOnWatch } from '../../tags/rules';
import { spacing } from '../../theme';
import DraggableRow from './DraggableRow';
import DragScrollView from './DragScrollView';
import type { RowDrag } from './rowDrag';
import TagRow, { TAG_ROW_HEIGHT } from './TagRow';

interface TagListProps {
  tags: Tag[];
  getMarkCount: (tag: Tag) => number | undefined;
  onEdit: (tag: Tag) => void;
}

export default function TagList({
  tags,
  getMarkCount,
  onEdit,
}: TagListProps): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const { mutateAsync: storeMove, error: moveError } = useMoveTag();
  const moveTag = useRetryableWrite(storeMove);
  const updateTag = useRetryableWrite(useUpdateTag().mutateAsync);
  const [rowHeight, setRowHeight] = useState(TAG_ROW_HEIGHT);
  const rowPitch = rowHeight + spacing.sm;
  const shownIds = useSharedValue(tags.map(tag => tag.id));
  const drag = useSharedValue<RowDrag | null>(null);

  // A failed move also returns the rows to the stored order.
  useEffect(
    () => shownIds.set(tags.map(tag => tag.id)),
    [shownIds, tags, moveError],
  );

  function setOnWatch(tag: Tag, onWatch: boolean): void {
    if (onWatch && !canPutTagOnWatch(tags, tag.id)) {
      showSnackbar({ text: t('tags.watchLimit') });
    } else {
      updateTag({ tagId: tag.id, changes: { onWatch } });
    }
  }

  return (
    <DragScrollView
      drag={drag}
      rowPitch={rowPitch}
      rowCount={tags.length}
      header={
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {t('tags.summary', {
            count: tags.filter(tag => tag.onWatch).length,
            limit: MAX_WATCH_TAG_COUNT,
          })}
        </AppText>
      }
    >
      {tags.map((tag, index) => (
        <DraggableRow
          key={tag.id}
          id={tag.id}
          index={index}
          shownIds={shownIds}
          drag={drag}
          rowPitch={rowPitch}
          rowCount={tags.length}
          onHeightChange={height =>
            setRowHeight(Math.max(height, TAG_ROW_HEIGHT))
          }
          onDrop={toIndex => moveTag({ tagId: tag.id, toIndex })}
        >
          <TagRow
            tag={tag}
            markCount={getMarkCount(tag)}
            onEdit={() => onEdit(tag)}
            onMove={indexDelta =>
              moveTag({ tagId: tag.id, toIndex: index + indexDelta })
            }
            onWatchChange={onWatch => setOnWatch(tag, onWatch)}
          />
        </DraggableRow>
      ))}
    </DragScrollView>
  );
}
