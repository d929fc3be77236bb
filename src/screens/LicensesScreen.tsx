import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import licenses from '../../assets/licenses.json';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScreenScrollView from '../components/ScreenScrollView';
import SettingRow from '../components/SettingRow';
import Sheet from '../components/Sheet';
import Touchable from '../components/Touchable';

export default function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [openLicense, setOpenLicense] = useState<
    (typeof licenses)[number] | null
  >(null);
  return (
    <Screen header={<ScreenHeader title={t('settings.licensesTitle')} />}>
      <ScreenScrollView>
        {licenses.map(license => (
          <Touchable key={license.name} onPress={() => setOpenLicense(license)}>
            <SettingRow label={license.name} description={license.spdxId}>
              <Icon name="chevronRight" size={20} color="onSurfaceVariant" />
            </SettingRow>
          </Touchable>
        ))}
      </ScreenScrollView>
      {openLicense && (
        <Sheet
          isOpen
          onClose={() => setOpenLicense(null)}
          title={openLicense.name}
        >
          <AppText variant="caption" color="onSurfaceVariant">
            {openLicense.text}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}
