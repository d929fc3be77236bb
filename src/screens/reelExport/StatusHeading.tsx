import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { spacing } from '../../theme';

interface StatusHeadingProps {
  title: string;
  message?: string;
  isSuccess?: boolean;
}

export default function StatusHeading({
  title,
  message,
  isSuccess = false,
}: StatusHeadingProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.titleRow}>
        {isSuccess && <Icon name="checkCircle" size={22} color="success" />}
        <AppText
          variant="heading"
          role="heading"
          aria-live="polite"
          isCentered
          isTabular
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      {message !== undefined && (
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          isCentered
          isTabular
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
