import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  MIN_TARGET_SIZE,
  radius,
  spacing,
  useTheme,
  type ColorName,
} from '../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable, { type TouchableProps } from './Touchable';

const variants = {
  primary: { fill: 'primary', content: 'onPrimary' },
  tonal: { fill: 'primaryContainer', content: 'onPrimaryContainer' },
  neutral: { fill: 'surfaceVariant', content: 'onSurface' },
  mark: { fill: 'mark', content: 'onMark' },
  danger: { fill: 'error', content: 'onError' },
  dangerTonal: { fill: 'surfaceVariant', content: 'error' },
  text: { fill: null, content: 'primary' },
  dangerText: { fill: null, content: 'error' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof variants;
  icon?: IconName;
  /** 48 dp high instead of 56, for cards and headers. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export default function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = variants[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      {...touchableProps}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[content]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={isCompact ? 18 : 20} color={content} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'heading'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  compact: { minHeight: MIN_TARGET_SIZE },
  label: { flexShrink: 1 },
});
