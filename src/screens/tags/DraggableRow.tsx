import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import Icon from '../../components/Icon';
import { createStylesHook, MIN_TARGET_SIZE, radius } from '../../theme';
import { clamp } from '../../utils/clamp';

const SETTLE_DURATION_MS = 150;

interface DraggableRowProps {
  id: string;
  index: number;
  /** The ids of all rows in their shown order, which a drag changes before it is stored. */
  shownIds: SharedValue<string[]>;
  /** The distance between the tops of two rows. */
  rowPitch: number;
  onDrop: (toIndex: number) => void;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** A card that is positioned by `shownIds` and dragged by its handle. */
export default function DraggableRow({
  id,
  index,
  shownIds,
  rowPitch,
  onDrop,
  onHeightChange,
  children,
}: DraggableRowProps): ReactElement {
  const styles = useStyles();
  const draggedTop = useSharedValue<number | null>(null);

  const panGesture = usePanGesture({
    // Activates before the enclosing scroll view does.
    minDistance: 1,
    onUpdate: ({ translationY }) => {
      const otherIds = shownIds.get().filter(otherId => otherId !== id);
      const top = clamp(
        index * rowPitch + translationY,
        0,
        otherIds.length * rowPitch,
      );
      const toIndex = Math.round(top / rowPitch);
      draggedTop.set(top);
      if (toIndex !== shownIds.get().indexOf(id)) {
        shownIds.set([
          ...otherIds.slice(0, toIndex),
          id,
          ...otherIds.slice(toIndex),
        ]);
      }
    },
    onDeactivate: () => {
      draggedTop.set(null);
      scheduleOnRN(onDrop, shownIds.get().indexOf(id));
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
