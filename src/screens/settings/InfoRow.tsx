import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon, { type IconName } from '../../components/Icon';
import type { ColorName } from '../../theme';

interface InfoRowProps {
  icon: IconName;
  iconColor: ColorName;
  title: string;
  message: string;
}

export default function InfoRow({
  icon,
  iconColor,
  title,
  message,
}: InfoRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={22} color={iconColor} />
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  text: { flex: 1, gap: 2 },
});
