import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import type { Clip, Reel } from '../../../reels/model';
import { spacing } from '../../../theme';
import { findMarkClipIndex } from '../preview/timeline';
import type { ClipActions } from '../useClipActions';
import type { ClipEditor } from '../useClipEditor';
import ClipRow from './ClipRow';
import { buildListItems, KEEP_SCROLL_OFFSET, type ListItem } from './listItems';
import { UncoveredHeader, UncoveredMarkRow } from './UncoveredRows';
import { useClipSelection } from './useClipSelection';

interface ClipListProps {
  editor: ClipEditor;
  actions: ClipActions;
  header: ReactElement | null;
  /** The height of the safe area that the list extends under. */
  bottomInset: number;
  onOpenJoin: (clip: Clip) => void;
}

function isClipTrimmed({ markEdits }: Reel, clip: Clip): boolean {
  return clip.marks.some(({ markId }) => {
    const edit = markEdits[markId];
    return (edit?.inOffsetMs ?? edit?.outOffsetMs) !== undefined;
  });
}

export default function ClipList({
  editor: { reel, clips, uncoveredMarks, videos },
  actions,
  header,
  bottomInset,
  onOpenJoin,
}: ClipListProps): ReactElement {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const { selectedMarkId, selectClip, revealClip } = useClipSelection(
    actions,
    listRef,
    bottomInset,
  );
  const items = useMemo(
    () => buildListItems(clips, uncoveredMarks),
    [clips, uncoveredMarks],
  );
  const selectedIndex =
    selectedMarkId === null ? -1 : findMarkClipIndex(clips, selectedMarkId);

  const renderItem = ({ item, index }: { item: ListItem; index: number }) => {
    if (item.type === 'uncoveredHeader') {
      return <UncoveredHeader markCount={uncoveredMarks.length} />;
    }
    if (item.type === 'uncoveredMark') {
      return (
        <UncoveredMarkRow
          mark={item.mark}
          tag={actions.getTag(item.mark.tagId)}
        />
      );
    }
    return (
      <ClipRow
        actions={actions}
        clip={item.clip}
        hasJoin={item.hasJoin}
        isSelected={index === selectedIndex}
        isTrimmed={isClipTrimmed(reel, item.clip)}
        isVideoNamed={videos.length > 1}
        onSelect={selectClip}
        onHeightChange={revealClip}
        onOpenJoin={onOpenJoin}
      />
    );
  };

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={{
        paddingHorizontal: spacing.md,
        paddingBottom: bottomInset,
      }}
    />
  );
}
