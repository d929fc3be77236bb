import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import Card from '../components/Card';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScreenScrollView from '../components/ScreenScrollView';
import SectionLabel from '../components/SectionLabel';
import AboutSection from './settings/AboutSection';
import DeleteAllData from './settings/DeleteAllData';
import InfoRow from './settings/InfoRow';
import PreferenceSections from './settings/PreferenceSections';
import WatchSection from './settings/WatchSection';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const relayNote =
    Platform.OS === 'android' ? ` ${t('settings.privacy.wearOsRelay')}` : '';
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ScreenScrollView>
        <PreferenceSections />
        <WatchSection />
        <SectionLabel label={t('settings.privacy.section')} />
        <Card>
          <InfoRow
            icon="shieldCheck"
            iconColor="success"
            title={t('settings.privacy.title')}
            message={t('settings.privacy.message') + relayNote}
          />
        </Card>
        <AboutSection />
        <DeleteAllData />
      </ScreenScrollView>
    </Screen>
  );
}
