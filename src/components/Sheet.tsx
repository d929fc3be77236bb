import {
  BottomSheetModal,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { createStylesHook, radius, spacing } from '../theme';
import SheetBackdrop from './sheet/SheetBackdrop';
import SheetContent from './sheet/SheetContent';
import { useOpenSheetId } from './sheet/SheetProvider';

/** The library's default spring settles slowly, and the backdrop blocks touches until it has. */
const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet, not when `isOpen` turns false. */
  onClose: () => void;
  title: string;
  titleAction?: ReactNode;
  /** False while the sheet holds unsaved text, so that only its own buttons close it. */
  isDismissible?: boolean;
  /** Distance from the top of the screen that stays uncovered and undimmed, for a player. */
  visibleTopHeight?: number;
  /** Leaves vertical drags on the content to a list that scrolls by itself. */
  hasNestedList?: boolean;
  /** Stays in view at the bottom while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal bottom sheet that is as tall as its content and scrolls beyond that. It shows only over its own screen. */
export default function Sheet({
  isOpen,
  ...sheetProps
}: SheetProps): ReactElement | null {
  const isScreenFocused = useIsFocused();
  return isOpen && isScreenFocused ? <OpenSheet {...sheetProps} /> : null;
}

// One modal per opening: a reused one loses a present() or dismiss() that arrives during an animation.
function OpenSheet({
  onClose,
  title,
  titleAction,
  isDismissible = true,
  visibleTopHeight,
  hasNestedList = false,
  footer,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const insets = useSafeAreaInsets();
  const isDimmed = visibleTopHeight === undefined;
  const sheetId = useOpenSheetId(isDimmed);
  const animationConfigs = useBottomSheetTimingConfigs(SLIDE_TIMING);
  const modalRef = useRef<BottomSheetModal>(null);

  // The modal outlives this component while it slides out, and must not close a later sheet.
  const onCloseRef = useRef<(() => void) | null>(null);
  useLayoutEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);
  const requestClose = useCallback(() => onCloseRef.current?.(), []);
  const dismissSheet = isDismissible ? requestClose : undefined;

  useEffect(() => {
    const modal = modalRef.current;
    // A keyboard that is already open would cover the sheet.
    Keyboard.dismiss();
    modal?.present();
    return () => {
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, []);

  useAndroidBack(true, () => dismissSheet?.());

  const renderBackdrop = useCallback(
    ({ animatedIndex }: BottomSheetBackdropProps) => (
      <SheetBackdrop
        animatedIndex={animatedIndex}
        isDimmed={isDimmed}
        onPress={dismissSheet}
      />
    ),
    [dismissSheet, isDimmed],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={requestClose}
      stackBehavior="push"
      animationConfigs={animationConfigs}
      enablePanDownToClose={isDismissible}
      enableContentPanningGesture={!hasNestedList}
      enableBlurKeyboardOnGesture
      // Edge to edge, Android does not resize the window, so the default "adjustPan" mode applies.
      keyboardBlurBehavior="restore"
      topInset={visibleTopHeight ?? insets.top + spacing.sm}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <SheetContent
        sheetId={sheetId}
        title={title}
        titleAction={titleAction}
        onEscape={dismissSheet}
        footer={footer}
      >
        {children}
      </SheetContent>
    </BottomSheetModal>
  );
}

// The library's own background and handle are announced as sliders with English labels.
function SheetBackground(): ReactElement {
  return <View style={useStyles().background} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    background: {
      position: 'absolute',
      inset: 0,
      pointerEvents: 'none',
      backgroundColor: colors.surface,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      boxShadow: '0 -2px 12px #00000026',
    },
    handle: { alignItems: 'center', paddingTop: 10, paddingBottom: spacing.xs },
    handleIndicator: {
      width: 36,
      height: 4,
      borderRadius: radius.pill,
      backgroundColor: colors.outline,
    },
  }),
);
