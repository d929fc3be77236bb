import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme, type ColorName } from '../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export default function EmptyState({
  icon,
  iconColor = 'primary',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  // Translucent, so that the circles show on a screen and on a sheet.
  const tintStyle = { backgroundColor: `${colors[iconColor]}12` };
  return (
    <View style={styles.container}>
      <View style={[styles.outerCircle, tintStyle]}>
        <View style={[styles.innerCircle, tintStyle]}>
          <Icon name={icon} size={36} color={iconColor} />
        </View>
      </View>
      <AppText variant="heading" isCentered style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText
          variant="bodySmall"
          color="onSurfaceVariant"
          isCentered
          style={styles.text}
        >
          {message}
        </AppText>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  outerCircle: {
    padding: 12,
    marginBottom: spacing.xs,
    borderRadius: radius.pill,
  },
  innerCircle: { padding: spacing.lg, borderRadius: radius.pill },
  text: { maxWidth: 290 },
  actions: { minWidth: 200, gap: spacing.sm, marginTop: spacing.sm },
});
