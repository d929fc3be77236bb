import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { createStylesHook, radius, spacing } from '../../theme';

const DRAG_OFFSET = 10;

/** Wider than any screen, which leaves a drag to the right to the iOS back swipe. */
const UNREACHABLE_DRAG_OFFSET = 4000;

interface SwipeToDeleteProps {
  itemId: string;
  isEnabled: boolean;
  /** Whether this is the row that was swiped last. Every other row closes. */
  isSwiped: boolean;
  onSwipeStart: () => void;
  onClose: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** Reveals a Delete button when its row is swiped to the left. */
export default function SwipeToDelete({
  itemId,
  isEnabled,
  isSwiped,
  onSwipeStart,
  onClose,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isSwiped ? () => swipeable?.close() : undefined;
  }, [isSwiped]);

  // The list recycles this view for other items, which must not appear swiped.
  useEffect(() => swipeableRef.current?.reset(), [itemId]);

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={isEnabled}
      dragOffsetFromLeft={isSwiped ? DRAG_OFFSET : UNREACHABLE_DRAG_OFFSET}
      overshootFriction={6}
      onSwipeableOpenStartDrag={onSwipeStart}
      onSwipeableClose={onClose}
      containerStyle={styles.container}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <Touchable
          aria-hidden={!isSwiped}
          disabled={!isSwiped}
          onPress={() => {
            onClose();
            onDelete();
          }}
          style={styles.action}
        >
          <Icon name="trash" size={22} color="onError" />
          <AppText variant="labelSmall" color="onError">
            {t('common.delete')}
          </AppText>
        </Touchable>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    container: { marginBottom: spacing.sm },
    // Opaque, so that the action does not show through a pressed row or its corners.
    row: { paddingHorizontal: spacing.md, backgroundColor: colors.background },
    action: {
      minWidth: 88,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      marginRight: spacing.md,
      paddingHorizontal: spacing.sm,
      borderRadius: radius.card,
      backgroundColor: colors.error,
    },
  }),
);
