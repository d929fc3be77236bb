import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook, MIN_TARGET_SIZE, radius } from '../theme';
import AppText from './AppText';
import ColorDot from './ColorDot';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface ChoiceChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  colorHex?: string;
  icon?: IconName;
  accessibilityLabel?: string;
}

/** A 36 dp pill inside a 48 dp target. */
export default function ChoiceChip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  colorHex,
  icon,
  accessibilityLabel = label,
}: ChoiceChipProps): ReactElement {
  const styles = useStyles();
  const contentColor = isSelected ? 'onPrimaryContainer' : 'onSurface';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {colorHex !== undefined && <ColorDot colorHex={colorHex} />}
        {icon && <Icon name={icon} size={16} color="primary" />}
        <AppText
          variant="labelSmall"
          color={contentColor}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    target: {
      minHeight: MIN_TARGET_SIZE,
      minWidth: MIN_TARGET_SIZE,
      maxWidth: '100%',
      justifyContent: 'center',
      borderRadius: radius.pill,
    },
    chip: {
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: 12,
      borderRadius: radius.pill,
      borderWidth: 1.5,
      borderColor: 'transparent',
      backgroundColor: colors.surfaceVariant,
    },
    selectedChip: {
      backgroundColor: colors.primaryContainer,
      borderColor: colors.primary,
    },
    label: { flexShrink: 1 },
  }),
);
