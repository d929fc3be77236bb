import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE, radius } from '../theme';
import Touchable, { type TouchableProps } from './Touchable';

interface PillButtonProps extends TouchableProps {
  /** Sets the pill's colors. `style` positions the target around it. */
  pillStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A 36 dp pill inside a 48 dp target. */
export default function PillButton({
  style,
  pillStyle,
  children,
  ...touchableProps
}: PillButtonProps): ReactElement {
  return (
    <Touchable {...touchableProps} style={[styles.target, style]}>
      <View style={[styles.pill, pillStyle]}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: radius.pill,
  },
});
