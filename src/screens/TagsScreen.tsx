import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState';
import FloatingButton from '../components/FloatingButton';
import ReadError from '../components/ReadError';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScreenScrollView from '../components/ScreenScrollView';
import Skeleton from '../components/Skeleton';
import { useTagMarkCounts, useTags } from '../hooks/useTags';
import { MAX_WATCH_TAG_COUNT, type Tag } from '../tags/model';
import DeleteTagSheet from './tags/DeleteTagSheet';
import TagEditorSheet from './tags/TagEditorSheet';
import TagList from './tags/TagList';
import { TAG_ROW_HEIGHT } from './tags/TagRow';

/** The summary line and the starter tags. */
const SKELETON_HEIGHTS = [
  24,
  ...Array<number>(MAX_WATCH_TAG_COUNT).fill(TAG_ROW_HEIGHT),
];

type OpenSheet = { type: 'editor'; tag?: Tag } | { type: 'delete'; tag: Tag };

export default function TagsScreen(): ReactElement {
  const { t } = useTranslation();
  const tagsQuery = useTags();
  const { data: markCounts } = useTagMarkCounts();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const tags = tagsQuery.data ?? [];

  const getMarkCount = (tag: Tag) => markCounts && (markCounts[tag.id] ?? 0);
  const closeSheet = () => setSheet(null);

  function renderContent(): ReactElement {
    if (tagsQuery.isError) {
      return <ReadError onRetry={tagsQuery.refetch} />;
    }
    if (tagsQuery.isPending) {
      return (
        <ScreenScrollView>
          <Skeleton heights={SKELETON_HEIGHTS} />
        </ScreenScrollView>
      );
    }
    if (tags.length === 0) {
      return (
        <EmptyState
          icon="tag"
          title={t('tags.empty.title')}
          message={t('tags.empty.message')}
        />
      );
    }
    return (
      <TagList
        tags={tags}
        getMarkCount={getMarkCount}
        onEdit={tag => setSheet({ type: 'editor', tag })}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('tags.title')} />}>
      {renderContent()}
      {tagsQuery.isSuccess && (
        <FloatingButton
          label={t('tags.newTag')}
          icon="plus"
          variant="tonal"
          onPress={() => setSheet({ type: 'editor' })}
        />
      )}
      {sheet?.type === 'editor' && (
        <TagEditorSheet
          tag={sheet.tag}
          tags={tags}
          onDelete={tag => setSheet({ type: 'delete', tag })}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'delete' && (
        <DeleteTagSheet
          tag={sheet.tag}
          tags={tags}
          markCount={getMarkCount(sheet.tag)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
