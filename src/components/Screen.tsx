import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, spacing } from '../theme';

interface ScreenProps {
  header: ReactNode;
  /** Pinned above the bottom safe area. Without one, the content extends under that area. */
  footer?: ReactNode;
  children: ReactNode;
}

export default function Screen({
  header,
  footer,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header}
      <View style={styles.content}>{children}</View>
      {footer ? (
        <View
          style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    content: { flex: 1 },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingTop: spacing.sm,
    },
  }),
);
