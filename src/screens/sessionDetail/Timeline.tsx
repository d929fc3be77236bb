import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Mark } from '../../sessions/model';
import type { SessionSummary } from '../../sessions/store';
import type { Tag } from '../../tags/model';
import { spacing } from '../../theme';
import TimelineRow from './TimelineRow';

interface TimelineProps {
  entry: SessionSummary;
  /** The marks that pass the filter. */
  marks: Mark[];
  /** The mark that was added last, which slides in. */
  addedMarkId: string | undefined;
  tags: Tag[];
  header: ReactElement;
  onPressMark: (mark: Mark) => void;
  onScroll: (offsetY: number) => void;
}

export default function Timeline({
  entry: { session, summary },
  marks,
  addedMarkId,
  tags,
  header,
  onPressMark,
  onScroll,
}: TimelineProps): ReactElement {
  const listRef = useRef<FlashListRef<Mark>>(null);
  const isMotionReduced = useReducedMotion();
  const tagById = new Map<string | null, Tag>(tags.map(tag => [tag.id, tag]));

  const scrollToAddedMark = useEffectEvent(() => {
    const index = marks.findIndex(({ id }) => id === addedMarkId);
    // A live session must not move the list under its reader at each tap.
    if (index >= 0 && session.state === 'ended') {
      void listRef.current?.scrollToIndex({
        index,
        viewPosition: 0.5,
        animated: !isMotionReduced,
      });
    }
  });
  useEffect(() => scrollToAddedMark(), [addedMarkId]);

  return (
    <FlashList
      ref={listRef}
      testID="timeline"
      data={marks}
      keyExtractor={mark => mark.id}
      renderItem={({ item: mark, index }) => (
        <TimelineRow
          mark={mark}
          tag={tagById.get(mark.tagId)}
          lastOffsetMs={summary.lastOffsetMs ?? 0}
          isFirst={index === 0}
          isLast={index === marks.length - 1}
          isAdded={mark.id === addedMarkId}
          onPress={onPressMark}
        />
      )}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={event => onScroll(event.nativeEvent.contentOffset.y)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.md } });
