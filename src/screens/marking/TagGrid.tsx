import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Tag } from '../../tags/model';
import { spacing } from '../../theme';
import TagButton from './TagButton';
import { useIsScreenTall } from '../../hooks/useIsScreenTall';

const COLUMN_COUNT = 2;
const MAX_LARGE_BUTTON_COUNT = 8;
const GAP = spacing.sm;
const ROUNDING_TOLERANCE = 1;

/** Returns the largest height up to `availableHeight` that cuts a row in half, which shows that the grid scrolls. */
function getScrollingHeight(availableHeight: number, rowPitch: number): number {
  const halfRowHeight = (rowPitch - GAP) / 2;
  const fullRowCount = Math.floor(
    (availableHeight + ROUNDING_TOLERANCE - halfRowHeight) / rowPitch,
  );
  return Math.max(fullRowCount, 1) * rowPitch + halfRowHeight;
}

interface TagGridProps {
  tags: Tag[];
  markCountByTagId?: Record<string, number>;
  /** Without it, the buttons are disabled. */
  onTap?: (tagId: string, touchDownMs: number) => void;
}

/** A button for every tag. It scrolls only when they do not fit. */
export default function TagGrid({
  tags,
  markCountByTagId,
  onTap,
}: TagGridProps): ReactElement {
  const hasLargeButtons =
    useIsScreenTall() && tags.length <= MAX_LARGE_BUTTON_COUNT;
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable =
    viewportHeight > 0 && contentHeight - viewportHeight > ROUNDING_TOLERANCE;
  const rowPitch =
    (contentHeight + GAP) / Math.ceil(tags.length / COLUMN_COUNT);
  return (
    <ScrollView
      testID="tag-grid"
      scrollEnabled={isScrollable}
      persistentScrollbar
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={[
        styles.grid,
        isScrollable && {
          maxHeight: getScrollingHeight(viewportHeight, rowPitch),
        },
      ]}
      contentContainerStyle={styles.buttons}
    >
      {tags.map(tag => (
        <TagButton
          key={tag.id}
          tag={tag}
          markCount={markCountByTagId?.[tag.id] ?? 0}
          isLarge={hasLargeButtons}
          isInScrollingGrid={isScrollable}
          onTap={onTap}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 0, flexShrink: 1, marginBottom: 12 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});
