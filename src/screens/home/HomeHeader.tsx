import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Logo from '../../components/Logo';
import Touchable from '../../components/Touchable';
import { watchStatusColors } from '../../components/watchStatusColors';
import { useWatchStatus } from '../../hooks/useWatch';
import {
  createStylesHook,
  MIN_TARGET_SIZE,
  radius,
  spacing,
} from '../../theme';

export default memo(function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: status } = useWatchStatus();
  return (
    <View style={styles.header}>
      <Logo size={34} />
      <AppText
        variant="display"
        role="heading"
        maxFontSizeMultiplier={1.2}
        style={styles.name}
      >
        {t('common.appName')}
      </AppText>
      {status !== undefined && status !== 'unsupported' && (
        <Touchable
          aria-label={t('home.watchStatus', {
            status: t(`common.watchStatus.${status}`),
          })}
          onPress={() => navigation.navigate('Settings')}
          style={styles.statusTarget}
        >
          <View style={styles.status}>
            <Icon name="watch" size={16} color={watchStatusColors[status]} />
            <AppText variant="labelSmall" style={styles.statusText}>
              {t(`common.watchStatus.${status}`)}
            </AppText>
          </View>
        </Touchable>
      )}
    </View>
  );
});

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    header: {
      minHeight: 60,
      flexDirection: 'row',
      // With large text, the status moves to its own line.
      flexWrap: 'wrap',
      alignContent: 'center',
      alignItems: 'center',
      columnGap: spacing.sm,
      paddingHorizontal: spacing.md,
    },
    name: { flexGrow: 1, flexShrink: 0, fontSize: 24 },
    statusTarget: {
      flexShrink: 1,
      minHeight: MIN_TARGET_SIZE,
      justifyContent: 'center',
      borderRadius: radius.pill,
    },
    status: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 12,
      paddingVertical: 7,
      borderRadius: radius.pill,
      backgroundColor: colors.surfaceVariant,
    },
    statusText: { flexShrink: 1 },
  }),
);
