import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Tag } from '../../tags/model';
import { spacing } from '../../theme';
import TagButton from './TagButton';

interface TagGridProps {
  tags: Tag[];
  markCountByTagId?: Record<string, number>;
  /** Without it, the buttons are disabled. */
  onTap?: (tagId: string) => void;
}

/** A button for every tag. It scrolls only when they do not fit. */
export default function TagGrid({
  tags,
  markCountByTagId,
  onTap,
}: TagGridProps): ReactElement {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = contentHeight - viewportHeight > 1;
  return (
    <ScrollView
      testID="tag-grid"
      scrollEnabled={isScrollable}
      persistentScrollbar
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={styles.grid}
      contentContainerStyle={styles.buttons}
    >
      {tags.map(tag => (
        <TagButton
          key={tag.id}
          tag={tag}
          markCount={markCountByTagId?.[tag.id] ?? 0}
          isInScrollingGrid={isScrollable}
          onTap={onTap}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 0, flexShrink: 1, marginBottom: 12 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
