import { useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type ScrollView as NativeScrollView,
} from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import {
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingButton';
import { spacing } from '../../theme';
import { clamp } from '../../utils/clamp';
import { computeScrollSpeed, type RowDrag } from './rowDrag';

interface DragScrollViewProps {
  drag: SharedValue<RowDrag | null>;
  rowPitch: number;
  rowCount: number;
  header: ReactNode;
  /** The rows, which position themselves. */
  children: ReactNode;
}

/** Scrolls while a row is dragged near its top or bottom, and adds the distance to `drag`. */
export default function DragScrollView({
  drag,
  rowPitch,
  rowCount,
  header,
  children,
}: DragScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useAnimatedRef<NativeScrollView>();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const scrollOffset = useScrollOffset(scrollViewRef);
  // `scrollOffset` lags behind scrollTo, so a drag reads it only once.
  const dragStartOffset = useSharedValue(0);
  const rowsHeight = rowCount * rowPitch;
  const paddingBottom = insets.bottom + FLOATING_BUTTON_CLEARANCE;
  const maxOffset = Math.max(
    headerHeight + rowsHeight + paddingBottom - viewportHeight,
    0,
  );

  const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const rowDrag = drag.get();
    if (rowDrag === null || timeSincePreviousFrame === null) {
      return;
    }
    const { startTop, translationY, scrollDistance } = rowDrag;
    const startOffset = dragStartOffset.get();
    const topGap = headerHeight + startTop + translationY - startOffset;
    const bottomGap = viewportHeight - insets.bottom - topGap - rowPitch;
    const speed = computeScrollSpeed(translationY, topGap, bottomGap);
    if (speed !== 0) {
      const offset = clamp(
        startOffset + scrollDistance + speed * timeSincePreviousFrame,
        0,
        maxOffset,
      );
      scrollTo(scrollViewRef, 0, offset, false);
      drag.set({ ...rowDrag, scrollDistance: offset - startOffset });
    }
  }, false);

  useAnimatedReaction(
    () => drag.get() !== null,
    (isDragging, wasDragging) => {
      if (isDragging !== wasDragging) {
        dragStartOffset.set(scrollOffset.get());
        scheduleOnRN(setActive, isDragging);
      }
    },
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <View
        onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
        style={styles.header}
      >
        {header}
      </View>
      <View style={{ height: rowsHeight }}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md },
  header: { paddingBottom: 12 },
});
