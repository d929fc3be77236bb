import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import ClipWindowSteppers from '../../components/ClipWindowSteppers';
import ReadError from '../../components/ReadError';
import SectionLabel from '../../components/SectionLabel';
import SettingRow from '../../components/SettingRow';
import Skeleton from '../../components/Skeleton';
import Toggle from '../../components/Toggle';
import { useRetryableWrite } from '../../hooks/useRetryableWrite';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme';

export default function PreferenceSections(): ReactElement {
  const { t } = useTranslation();
  const { data: settings, isError, refetch } = useSettings();
  const updateSettings = useRetryableWrite(useUpdateSettings().mutateAsync);
  if (isError) {
    return <ReadError onRetry={refetch} />;
  }
  return (
    <>
      <SectionLabel label={t('settings.clips')} />
      {settings ? (
        <Card style={styles.card}>
          <ClipWindowSteppers
            preSec={settings.preSec}
            postSec={settings.postSec}
            onChange={updateSettings}
          />
        </Card>
      ) : (
        <Skeleton heights={[132]} />
      )}
      <SectionLabel label={t('settings.marking')} />
      {settings ? (
        <Card style={styles.card}>
          <SettingRow
            label={t('settings.haptics')}
            description={t('settings.hapticsHint')}
          >
            <Toggle
              label={t('settings.haptics')}
              isOn={settings.haptics}
              onChange={haptics => updateSettings({ haptics })}
            />
          </SettingRow>
        </Card>
      ) : (
        <Skeleton heights={[76]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.sm } });
