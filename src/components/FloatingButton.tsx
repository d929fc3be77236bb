import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';
import Button, { type ButtonProps } from './Button';

/** Bottom padding that lets a list scroll clear of the floating button, without the safe area. */
export const FLOATING_BUTTON_CLEARANCE = 96;

export default function FloatingButton(props: ButtonProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Button
      {...props}
      style={[styles.button, { bottom: insets.bottom + spacing.md }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.md,
    paddingHorizontal: 20,
    borderRadius: 18,
    boxShadow: '0 2px 8px #00000040',
  },
});
