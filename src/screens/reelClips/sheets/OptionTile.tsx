import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import {
  createStylesHook,
  MIN_TARGET_SIZE,
  radius,
  spacing,
} from '../../../theme';

interface OptionTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A picture above the label. */
  children?: ReactNode;
}

/** A radio button that shares a row's width with its siblings. */
export default function OptionTile({
  label,
  isSelected,
  onPress,
  children,
}: OptionTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      {children}
      <AppText
        variant="label"
        color={isSelected ? 'onPrimaryContainer' : 'onSurface'}
        isTabular
        numberOfLines={1}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      minWidth: 68,
      minHeight: MIN_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.sm,
      borderWidth: 2,
      borderColor: 'transparent',
      borderRadius: radius.video,
      backgroundColor: colors.surfaceVariant,
    },
    selected: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
  }),
);
