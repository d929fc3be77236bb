import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';

export default function SectionLabel({
  label,
}: {
  label: string;
}): ReactElement {
  return (
    <AppText
      variant="label"
      color="onSurfaceVariant"
      role="heading"
      style={styles.label}
    >
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
