import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { createStylesHook } from '../theme';
import AppText from './AppText';
import ColorDot from './ColorDot';
import Icon, { type IconName } from './Icon';
import PillButton from './PillButton';

interface ChoiceChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  colorHex?: string;
  icon?: IconName;
  accessibilityLabel?: string;
}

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
    <PillButton
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
      pillStyle={[styles.chip, isSelected && styles.selectedChip]}
    >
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
    </PillButton>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    target: { maxWidth: '100%' },
    chip: {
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
