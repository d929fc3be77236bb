import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Clip } from '../../../reels/model';
import { spacing } from '../../../theme';
import { clamp } from '../../../utils/clamp';
import { findMarkClipIndex } from '../preview/timeline';
import type { ClipEditor } from '../useClipEditor';
import ClipCard from './ClipCard';
import JoinButton from './JoinButton';
import { buildListItems, type ListItem } from './listItems';
import { UncoveredHeader, UncoveredMarkRow } from './UncoveredRows';

// Otherwise the list scrolls after its first visible clip when that clip is moved.
const KEEP_SCROLL_OFFSET = { disabled: true };

interface ClipListProps {
  editor: ClipEditor;
  header: ReactElement | null;
  onOpenJoin: (clip: Clip) => void;
}

export default function ClipList({
  editor,
  header,
  onOpenJoin,
}: ClipListProps): ReactElement {
  const { clips, uncoveredMarks } = editor;
  const listRef = useRef<FlashListRef<ListItem>>(null);
  // A mark identifies the open clip, whose own id changes when it merges with an earlier clip.
  const [selectedMarkId, setSelectedMarkId] = useState<string | null>(null);
  const unrevealedIndexRef = useRef<number | null>(null);
  const isMotionReduced = useReducedMotion();
  const items = useMemo(
    () => buildListItems(clips, uncoveredMarks),
    [clips, uncoveredMarks],
  );
  const selectedIndex =
    selectedMarkId === null ? -1 : findMarkClipIndex(clips, selectedMarkId);

  const selectClip = (clip: Clip, index: number) => {
    setSelectedMarkId(clip.markId);
    unrevealedIndexRef.current = index;
    if (clip.included) {
      editor.preview.controller.seekToPosition({
        markId: clip.markId,
        positionMs: clip.inMs,
      });
    } else {
      editor.showClipFrame(clip, clip.marks[0].positionMs);
    }
  };

  // Scrolls just far enough to show the trim controls, once the opened card has its height.
  const revealClip = (index: number, cardHeight: number) => {
    const list = listRef.current;
    const layout = list?.getLayout(index);
    if (list && layout && index === unrevealedIndexRef.current) {
      unrevealedIndexRef.current = null;
      const top = layout.y + list.getFirstItemOffset();
      const offset = clamp(
        list.getAbsoluteLastScrollOffset(),
        top + cardHeight - list.getWindowSize().height,
        top,
      );
      list.scrollToOffset({ offset, animated: !isMotionReduced });
    }
  };

  const renderItem = ({ item, index }: { item: ListItem; index: number }) => {
    if (item.type === 'uncoveredHeader') {
      return <UncoveredHeader markCount={uncoveredMarks.length} />;
    }
    if (item.type === 'uncoveredMark') {
      return (
        <UncoveredMarkRow
          mark={item.mark}
          tag={editor.getTag(item.mark.tagId)}
        />
      );
    }
    const { clip, hasJoin } = item;
    const isSelected = index === selectedIndex;
    return (
      <View style={!hasJoin && styles.withoutJoin}>
        <ClipCard
          editor={editor}
          clip={clip}
          isSelected={isSelected}
          onPress={() =>
            isSelected ? setSelectedMarkId(null) : selectClip(clip, index)
          }
          onHeightChange={cardHeight => revealClip(index, cardHeight)}
        />
        {hasJoin && (
          <JoinButton
            transitionId={clip.transitionId}
            clipLabel={editor.getClipLabel(clip)}
            onPress={() => onOpenJoin(clip)}
          />
        )}
      </View>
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
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md },
  withoutJoin: { paddingBottom: spacing.sm },
});
