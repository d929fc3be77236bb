import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';

interface SettingRowProps {
  label: string;
  description?: string;
  /** The control. */
  children: ReactNode;
}

export default function SettingRow({
  label,
  description,
  children,
}: SettingRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="heading">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
