import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createStylesHook, radius, spacing } from '../theme';
import Touchable from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
  onLongPress?: () => void;
  isSelected?: boolean;
}

export default function Card({
  onPress,
  onLongPress,
  isSelected = false,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, isSelected && styles.selected, style];
  return onPress ? (
    <Touchable
      {...viewProps}
      onPress={onPress}
      onLongPress={onLongPress}
      style={cardStyle}
    />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const BORDER_WIDTH = 2;

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.surface,
      borderRadius: radius.card,
      // Always present, so that selection does not shift the content.
      borderWidth: BORDER_WIDTH,
      borderColor: 'transparent',
      padding: spacing.md - BORDER_WIDTH,
    },
    selected: { borderColor: colors.primary },
  }),
);
