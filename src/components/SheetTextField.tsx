import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { createStylesHook, spacing, typography, useTheme } from '../theme';
import AppText from './AppText';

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
  ...inputProps
}: SheetTextFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { value, maxLength, multiline } = inputProps;
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="labelSmall" color="onSurfaceVariant">
          {label}
        </AppText>
        {maxLength !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant" isTabular>
            {value.length}/{maxLength}
          </AppText>
        )}
      </View>
      <BottomSheetTextInput
        aria-label={label}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          multiline && styles.multiline,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
      />
      {errorMessage !== undefined && (
        <AppText variant="caption" color="error" role="alert">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    field: { gap: 6 },
    labelRow: { flexDirection: 'row', justifyContent: 'space-between' },
    input: {
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      minHeight: 52,
      paddingHorizontal: spacing.md,
      paddingVertical: 12,
      borderRadius: 14,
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
