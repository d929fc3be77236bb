import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import type { ExportFile } from '../../reels/exportFiles';
import type { ExportMode } from '../../reels/model';
import { formatDuration } from '../../utils/formatOffset';
import { formatFileSize } from './exportText';

interface ModeOptionProps {
  mode: ExportMode;
  /** The files that this mode would write. */
  files: ExportFile[];
  isSelected: boolean;
  onSelect: () => void;
}

export default function ModeOption({
  mode,
  files,
  isSelected,
  onSelect,
}: ModeOptionProps): ReactElement {
  const { t } = useTranslation();
  const sumField = (field: 'clipCount' | 'durationMs' | 'sizeBytes') =>
    files.reduce((total, file) => total + file[field], 0);
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onSelect}
      style={styles.option}
    >
      <Icon
        name={isSelected ? 'checkCircle' : 'circle'}
        color={isSelected ? 'primary' : 'onSurfaceVariant'}
      />
      <View style={styles.text}>
        <AppText variant="heading">{t(`reelExport.modes.${mode}`)}</AppText>
        <AppText variant="caption" color="onSurfaceVariant" isTabular>
          {t('reelExport.summaryWithSize', {
            contents:
              mode === 'single'
                ? t('common.clipCount', { count: sumField('clipCount') })
                : t('reelExport.videoCount', { count: files.length }),
            duration: formatDuration(sumField('durationMs')),
            size: formatFileSize(t, sumField('sizeBytes')),
          })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
});
