import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';
import type { IconName } from './Icon';
import IconButton from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  /** Replaces the back button. */
  leading?: { icon: IconName; label: string; onPress: () => void };
  /** Trailing actions. */
  children?: ReactNode;
}

export default function ScreenHeader({
  title,
  leading,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {leading ? (
        <IconButton {...leading} />
      ) : (
        <IconButton
          icon="back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.title}>
        {title !== undefined && (
          <AppText variant="title" role="heading" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, marginHorizontal: spacing.xs },
});
