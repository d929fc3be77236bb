import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Toggle from '../../components/Toggle';
import { spacing } from '../../theme';

interface CameraToggleProps {
  videoCount: number;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export default function CameraToggle({
  videoCount,
  ...toggleProps
}: CameraToggleProps): ReactElement {
  const { t } = useTranslation();
  const label = t('reelAlign.applyToCamera', { count: videoCount });
  return (
    <Card style={styles.card}>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      <Toggle label={label} {...toggleProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
});
