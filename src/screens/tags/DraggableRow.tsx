import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import Icon from '../../components/Icon';
import { createStylesHook, MIN_TARGET_SIZE, radius } from '../../theme';
import { getDraggedTop, type RowDrag } from './rowDrag';

const SETTLE_DURATION_MS = 150;

interface DraggableRowProps {
  id: string;
  index: number;
  /** The ids of all rows in their shown order, which a drag changes before it is stored. */
  shownIds: SharedValue<string[]>;
  /** The list's drag in progress, which may be another row's. */
  drag: SharedValue<RowDrag | null>;
  /** The distance between the tops of two rows. */
  rowPitch: number;
  rowCount: number;
  onDrop: (toIndex: number) => void;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** A card that is positioned by `shownIds` and dragged by its handle. */
export default function DraggableRow({
  id,
  index,
  shownIds,
  drag,
  rowPitch,
  rowCount,
  onDrop,
  onHeightChange,
  children,
}: DraggableRowProps): ReactElement {
  const styles = useStyles();
  const draggedTop = useDerivedValue(() => {
    const rowDrag = drag.get();
    return rowDrag?.id === id
      ? getDraggedTop(rowDrag, rowPitch, rowCount)
      : null;
  });

  function showAtPosition(top: number): void {
    'worklet';
    const toIndex = Math.round(top / rowPitch);
    if (toIndex !== shownIds.get().indexOf(id)) {
      const otherIds = shownIds.get().filter(otherId => otherId !== id);
      shownIds.set([
        ...otherIds.slice(0, toIndex),
        id,
        ...otherIds.slice(toIndex),
      ]);
    }
  }

  // The row also moves under a resting finger, while the list scrolls.
  useAnimatedReaction(
    () => draggedTop.get(),
    top => {
      if (top !== null) {
        showAtPosition(top);
      }
    },
  );

  const panGesture = usePanGesture({
    // Activates before the enclosing scroll view does.
    minDistance: 1,
    onUpdate: ({ translationY }) => {
      const rowDrag = drag.get() ?? {
        id,
        startTop: index * rowPitch,
        scrollDistance: 0,
      };
      // A second finger does not take over the drag.
      if (rowDrag.id === id) {
        drag.set({ ...rowDrag, translationY });
      }
    },
    onDeactivate: () => {
      const rowDrag = drag.get();
      if (rowDrag?.id === id) {
        showAtPosition(getDraggedTop(rowDrag, rowPitch, rowCount));
        drag.set(null);
        scheduleOnRN(onDrop, shownIds.get().indexOf(id));
      }
    },
  });

  const positionStyle = useAnimatedStyle(() => {
    const top = draggedTop.get();
    // A new row is not in shownIds until the list's effect has run.
    const shownIndex = shownIds.get().includes(id)
      ? shownIds.get().indexOf(id)
      : index;
    return {
      zIndex: top === null ? 0 : 1,
      transform: [
        {
          translateY:
            top ??
            withTiming(shownIndex * rowPitch, { duration: SETTLE_DURATION_MS }),
        },
      ],
    };
  });
  const outlineStyle = useAnimatedStyle(() => ({
    opacity: draggedTop.get() === null ? 0 : 1,
  }));

  return (
    <Animated.View
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.row, positionStyle]}
    >
      <GestureDetector gesture={panGesture}>
        <View
          testID="drag-handle"
          aria-hidden
          collapsable={false}
          style={styles.handle}
        >
          <Icon name="gripVertical" size={20} color="onSurfaceVariant" />
        </View>
      </GestureDetector>
      {children}
      <Animated.View style={[styles.outline, outlineStyle]} />
    </Animated.View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: {
      position: 'absolute',
      left: 0,
      right: 0,
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: 12,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
    },
    handle: {
      width: MIN_TARGET_SIZE,
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
    },
    outline: {
      position: 'absolute',
      inset: 0,
      pointerEvents: 'none',
      borderRadius: radius.card,
      borderWidth: 2,
      borderColor: colors.primary,
      boxShadow: '0 4px 16px #00000040',
    },
  }),
);
