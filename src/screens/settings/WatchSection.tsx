import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import Card from '../../components/Card';
import SectionLabel from '../../components/SectionLabel';
import { watchStatusColors } from '../../components/watchStatusColors';
import { useHasNewerWatchMessage, useWatchStatus } from '../../hooks/useWatch';
import { spacing } from '../../theme';
import InfoRow from './InfoRow';

export default function WatchSection(): ReactElement {
  const { t } = useTranslation();
  const { data: status = 'unreachable' } = useWatchStatus();
  const hasNewerMessage = useHasNewerWatchMessage();
  const hasWatchApp = status === 'connected' || status === 'unreachable';
  return (
    <>
      <SectionLabel label={t('settings.watch.title')} />
      <Card style={styles.card}>
        <InfoRow
          icon="watch"
          iconColor={watchStatusColors[status]}
          title={t(`common.watchStatus.${status}`)}
          message={t(`settings.watch.advice.${status}`)}
        />
        {hasNewerMessage && (
          <InfoRow
            icon="alert"
            iconColor="warning"
            title={t('settings.watch.updateTitle')}
            message={t('settings.watch.updateMessage')}
          />
        )}
        {hasWatchApp && (
          <InfoRow
            icon="info"
            iconColor="primary"
            title={t('settings.watch.keepOnScreen')}
            message={
              Platform.OS === 'android'
                ? t('settings.watch.keepOnScreenAndroid')
                : t('settings.watch.keepOnScreenIos')
            }
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
