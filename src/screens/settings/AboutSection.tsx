import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import SectionLabel from '../../components/SectionLabel';
import SettingRow from '../../components/SettingRow';
import Touchable from '../../components/Touchable';
import { spacing } from '../../theme';

export default function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel label={t('settings.about')} />
      <Card style={styles.card}>
        <SettingRow label={t('settings.version')}>
          <AppText color="onSurfaceVariant">{version}</AppText>
        </SettingRow>
        <Touchable onPress={() => navigation.navigate('Licenses')}>
          <SettingRow label={t('settings.licenses')}>
            <Icon name="chevronRight" size={20} color="onSurfaceVariant" />
          </SettingRow>
        </Touchable>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
