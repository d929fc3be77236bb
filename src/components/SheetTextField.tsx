import { BottomSheetTextInput, useBottomSheet } from '@gorhom/bottom-sheet';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePortalText } from '../hooks/usePortalText';
import {
  createStylesHook,
  radius,
  spacing,
  typography,
  useTheme,
} from '../theme';
import AppText from './AppText';
import SheetField from './SheetField';

/** The sheet's index is -1 when closed, and approaches 0 as it opens. */
const OPEN_SHEET_INDEX = -0.05;

interface SheetTextFieldProps extends Omit<
  TextInputProps,
  'onFocus' | 'onBlur' | 'style'
> {
  label: string;
  value: string;
  errorMessage?: string;
}

/** A labelled field that keeps its Sheet above the keyboard. With `maxLength` it shows a counter. */
export default function SheetTextField({
  label,
  errorMessage,
  value,
  onChangeText,
  autoFocus = false,
  ...inputProps
}: SheetTextFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { maxLength, multiline } = inputProps;
  const [text, recordTypedText] = usePortalText(value);

  // Focusing a field that is still off screen scrolls the sheet out of position.
  const inputRef = useRef<ComponentRef<typeof BottomSheetTextInput>>(null);
  const { animatedIndex } = useBottomSheet();
  const focusInput = () => inputRef.current?.focus();
  useAnimatedReaction(
    () => autoFocus && animatedIndex.get() > OPEN_SHEET_INDEX,
    (shouldFocus, previousShouldFocus) => {
      if (shouldFocus && !previousShouldFocus) {
        scheduleOnRN(focusInput);
      }
    },
  );

  return (
    <SheetField errorMessage={errorMessage}>
      <View style={styles.labelRow}>
        <AppText variant="labelSmall" color="onSurfaceVariant">
          {label}
        </AppText>
        {maxLength !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant" isTabular>
            {text.length}/{maxLength}
          </AppText>
        )}
      </View>
      <BottomSheetTextInput
        aria-label={label}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        {...inputProps}
        ref={inputRef}
        value={text}
        onChangeText={newText => {
          recordTypedText(newText);
          onChangeText?.(newText);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          multiline && styles.multiline,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
      />
    </SheetField>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    labelRow: { flexDirection: 'row', justifyContent: 'space-between' },
    input: {
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      minHeight: 52,
      paddingHorizontal: spacing.md,
      paddingVertical: 12,
      borderRadius: radius.control,
      borderWidth: 2,
      borderColor: 'transparent',
      outlineWidth: 0,
      outlineStyle: 'solid',
      color: colors.onSurface,
      backgroundColor: colors.surfaceVariant,
    },
    multiline: { minHeight: 92, textAlignVertical: 'top' },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.error },
  }),
);
