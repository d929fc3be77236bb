import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStylesHook, spacing, type ColorName } from '../theme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import Icon, { type IconName } from './Icon';

const tones = {
  info: { name: 'info', color: 'primary' },
  success: { name: 'checkCircle', color: 'success' },
  warning: { name: 'alert', color: 'warning' },
  error: { name: 'error', color: 'error' },
} satisfies Record<string, { name: IconName; color: ColorName }>;

interface NoticeProps {
  tone: keyof typeof tones;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  /** Set inside a sheet or a card, where the default fill would not show. */
  isOnSurface?: boolean;
  /** Drops the fill and the padding, where height is scarce. */
  isCompact?: boolean;
}

/** An inline status or error, with an optional remedy. */
export default function Notice({
  tone,
  title,
  message,
  action,
  isOnSurface = false,
  isCompact = false,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(tone === 'error' ? title : undefined);
  return (
    <Card
      role={tone === 'error' ? 'alert' : undefined}
      style={[
        styles.notice,
        isOnSurface && styles.onSurface,
        isCompact && styles.compact,
      ]}
    >
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <Icon {...tones[tone]} size={22} />
        <View style={styles.text}>
          <AppText variant="label">{title}</AppText>
          {message !== undefined && (
            <AppText variant="caption" color="onSurfaceVariant">
              {message}
            </AppText>
          )}
        </View>
      </View>
      {action && (
        <Button {...action} variant="text" isCompact style={styles.action} />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingVertical: spacing.xs,
    },
    onSurface: { backgroundColor: colors.surfaceVariant },
    // The action moves to its own line when less than flexBasis is left beside it.
    content: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: 220,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingVertical: spacing.sm,
    },
    compact: {
      paddingVertical: 0,
      paddingHorizontal: 0,
      borderWidth: 0,
      backgroundColor: 'transparent',
    },
    compactContent: { paddingVertical: 0 },
    text: { flex: 1 },
    action: { marginRight: -spacing.sm },
  }),
);
