import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, TextInput, View, type HostInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook, MIN_TARGET_SIZE, spacing } from '../../theme';
import AppText from '../AppText';
import { ScrollToFieldContext } from './ScrollToFieldContext';
import { useIsSheetOpen } from './SheetProvider';

/** Keeps a field's label in view above the field. */
const FIELD_LABEL_CLEARANCE = 40;

interface SheetContentProps {
  sheetId: string;
  title: string;
  titleAction: ReactNode;
  /** VoiceOver's escape gesture. */
  onEscape: (() => void) | undefined;
  footer: ReactNode;
  children: ReactNode;
}

export default function SheetContent({
  sheetId,
  title,
  titleAction,
  onEscape,
  footer,
  children,
}: SheetContentProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOpen = useIsSheetOpen(sheetId);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const viewportHeightRef = useRef(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = insets.bottom + spacing.md;
  useAnnouncement(title);

  function scrollToField(field: HostInstance | null | undefined): void {
    if (contentRef.current) {
      field?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const visibleHeight = viewportHeightRef.current - footerHeight;
        const offsetToShowBottom = top + height + spacing.sm - visibleHeight;
        const offset = Math.min(
          offsetToShowBottom,
          top - FIELD_LABEL_CLEARANCE,
        );
        scrollViewRef.current?.scrollTo({
          y: Math.max(offset, 0),
          animated: false,
        });
      });
    }
  }

  // The platform scrolls a field neither clear of the footer nor, on iOS, into a sheet that the keyboard has shortened.
  function scrollToFocusedField(): void {
    scrollToField(TextInput.State.currentlyFocusedInput());
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      collapsable={false}
      onAccessibilityEscape={onEscape}
      style={[styles.dialog, !isOpen && styles.closing]}
    >
      <BottomSheetScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onLayout={event => {
          viewportHeightRef.current = event.nativeEvent.layout.height;
          scrollToFocusedField();
        }}
      >
        <View
          ref={contentRef}
          collapsable={false}
          onFocus={scrollToFocusedField}
          style={[
            styles.content,
            // The sheet takes its height from this view, so it reserves the footer's.
            {
              paddingBottom: footer ? footerHeight + spacing.sm : bottomPadding,
            },
          ]}
        >
          <View style={styles.titleRow}>
            <AppText variant="title" role="heading" style={styles.title}>
              {title}
            </AppText>
            {titleAction}
          </View>
          <ScrollToFieldContext value={scrollToField}>
            <View style={styles.body}>{children}</View>
          </ScrollToFieldContext>
        </View>
      </BottomSheetScrollView>
      {/* The library's footerComponent renders outside the dialog, where aria-modal hides it from VoiceOver. */}
      {footer ? (
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomPadding }]}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    dialog: { flex: 1 },
    // The second tap of a double tap must not repeat the action that closed the sheet.
    closing: { pointerEvents: 'none' },
    content: { paddingHorizontal: spacing.md, gap: spacing.xs },
    titleRow: {
      minHeight: MIN_TARGET_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
    },
    title: { flex: 1 },
    body: { gap: spacing.md },
    footer: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingTop: spacing.sm,
      backgroundColor: colors.surface,
      // Fades out the content that continues below the footer.
      boxShadow: `0 0 6px 4px ${colors.surface}`,
    },
  }),
);
