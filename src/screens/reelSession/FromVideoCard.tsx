import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import { createStylesHook, radius } from '../../theme';

export default function FromVideoCard({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card
      aria-label={t('reelVideo.session.fromVideo')}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.icon}>
        <Icon name="images" size={22} color="onPrimaryContainer" />
      </View>
      <View style={styles.text}>
        <AppText variant="heading">{t('reelVideo.session.fromVideo')}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('reelVideo.session.fromVideoMessage')}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    icon: {
      padding: 11,
      borderRadius: radius.pill,
      backgroundColor: colors.primaryContainer,
    },
    text: { flex: 1 },
  }),
);
