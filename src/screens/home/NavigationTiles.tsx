import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon, { type IconName } from '../../components/Icon';
import { useSettings } from '../../hooks/useSettings';
import { useTags } from '../../hooks/useTags';
import { spacing } from '../../theme';

export default memo(function NavigationTiles({
  sessionCount,
}: {
  sessionCount: number | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: tags } = useTags();
  const { data: settings } = useSettings();
  return (
    <View style={styles.row}>
      <Tile
        icon="listVideo"
        title={t('home.sessions')}
        detail={
          sessionCount === undefined
            ? undefined
            : t('home.sessionCount', { count: sessionCount })
        }
        onPress={() => navigation.navigate('Sessions')}
      />
      <Tile
        icon="tag"
        title={t('home.tags')}
        detail={
          tags &&
          t('home.watchTagCount', {
            count: tags.filter(tag => tag.onWatch).length,
          })
        }
        onPress={() => navigation.navigate('Tags')}
      />
      <Tile
        icon="settings"
        title={t('home.settings')}
        detail={settings && t('common.clipWindow', settings)}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
});

interface TileProps {
  icon: IconName;
  title: string;
  /** Undefined while it loads. */
  detail: string | undefined;
  onPress: () => void;
}

function Tile({ icon, title, detail, onPress }: TileProps): ReactElement {
  return (
    <Card
      aria-label={title}
      accessibilityHint={detail}
      onPress={onPress}
      style={styles.tile}
    >
      <Icon name={icon} size={22} color="primary" />
      <AppText variant="label" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant" style={styles.detail}>
        {detail}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Tiles wrap onto a second row when large text widens them.
  tile: { flexGrow: 1, minWidth: '31%', padding: 12 },
  title: { marginTop: 10 },
  detail: { minHeight: 18 },
});
