import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Button, { type ButtonProps } from '../../../components/Button';
import { spacing } from '../../../theme';

/** A text button whose label ends at the sheet's margin. */
export default function TitleAction(buttonProps: ButtonProps): ReactElement {
  return (
    <Button {...buttonProps} variant="text" isCompact style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -spacing.sm, paddingHorizontal: spacing.sm },
});
