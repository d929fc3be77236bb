import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { createStylesHook, MIN_TARGET_SIZE, radius, spacing } from '../theme';
import AppText from './AppText';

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
  children: ReactNode;
}

/** A modal bottom sheet that is as tall as its content and scrolls beyond that. */
export default function Sheet({
  isOpen,
  onClose,
  title,
  titleAction,
  isDismissible = true,
  visibleTopHeight,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    const modal = modalRef.current;
    isPresentedRef.current = true;
    modal?.present();
    return () => {
      // Dismissing a sheet that is not presented makes the library ignore the next present().
      if (isPresentedRef.current) {
        isPresentedRef.current = false;
        modal?.dismiss();
      }
    };
  }, [isOpen]);

  const handleDismiss = () => {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  };

  useAndroidBack(isOpen, () => {
    if (isDismissible) {
      onClose();
    }
  });

  const isDimmed = visibleTopHeight === undefined;
  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={isDismissible ? 'close' : 'none'}
        accessible={isDismissible}
        accessibilityLabel={t('common.close')}
        accessibilityHint=""
        style={[
          backdropProps.style,
          isDimmed ? styles.scrim : styles.clearScrim,
        ]}
      />
    ),
    [isDimmed, isDismissible, styles, t],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enablePanDownToClose={isDismissible}
      enableBlurKeyboardOnGesture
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
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.content,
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
    scrim: { backgroundColor: colors.scrim },
    clearScrim: { backgroundColor: 'transparent' },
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
    content: { paddingHorizontal: spacing.md, gap: spacing.xs },
    titleRow: {
      minHeight: MIN_TARGET_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
    },
    title: { flex: 1 },
    body: { gap: spacing.md },
  }),
);
