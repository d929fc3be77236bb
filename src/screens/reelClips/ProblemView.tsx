import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';

export interface Problem {
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

/** Takes the place of the picture in the player. */
export default function ProblemView({
  title,
  message,
  action,
}: Problem): ReactElement {
  useAnnouncement(title);
  return (
    <View role="alert" style={styles.container}>
      <Icon name="videoOff" color="onSurfaceVariant" />
      <AppText variant="heading" isCentered numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {message}
      </AppText>
      <Button {...action} variant="tonal" isCompact style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs, padding: 12 },
  action: { marginTop: spacing.xs, paddingHorizontal: spacing.lg },
});
