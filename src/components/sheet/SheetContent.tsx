import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MIN_TARGET_SIZE, spacing } from '../../theme';
import AppText from '../AppText';
import { useIsSheetOpen } from './SheetProvider';

/** Keeps a field's label in view above the field. */
const FIELD_LABEL_CLEARANCE = 40;

interface SheetContentProps {
  sheetId: string;
  title: string;
  titleAction: ReactNode;
  /** VoiceOver's escape gesture. */
  onEscape: (() => void) | undefined;
  shouldScrollToEnd: boolean;
  children: ReactNode;
}

export default function SheetContent({
  sheetId,
  title,
  titleAction,
  onEscape,
  shouldScrollToEnd,
  children,
}: SheetContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isOpen = useIsSheetOpen(sheetId);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const dialogRef = useRef<ComponentRef<typeof View>>(null);
  useAnnouncement(title);

  // The keyboard shortens a tall sheet, and iOS leaves the focused field below its new edge.
  function scrollToFocusedField(): void {
    if (dialogRef.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        dialogRef.current,
        (_left, top) =>
          scrollViewRef.current?.scrollTo({
            y: Math.max(top - FIELD_LABEL_CLEARANCE, 0),
            animated: false,
          }),
      );
    }
  }

  function scrollToEnd(): void {
    if (shouldScrollToEnd) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedField}
    >
      <View
        ref={dialogRef}
        role="dialog"
        aria-modal
        aria-label={title}
        collapsable={false}
        onAccessibilityEscape={onEscape}
        onLayout={scrollToEnd}
        style={[
          styles.dialog,
          !isOpen && styles.closing,
          { paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <View style={styles.titleRow}>
          <AppText variant="title" role="heading" style={styles.title}>
            {title}
          </AppText>
          {titleAction}
        </View>
        <View style={styles.body}>{children}</View>
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  dialog: { paddingHorizontal: spacing.md, gap: spacing.xs },
  // The second tap of a double tap must not repeat the action that closed the sheet.
  closing: { pointerEvents: 'none' },
  titleRow: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
  body: { gap: spacing.md },
});
