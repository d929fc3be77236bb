import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import WizardFrame from '../../components/WizardFrame';
import { useReelEditor } from '../../hooks/useReelEditor';
import type { ReelSource } from '../../reels/clipWindows';
import { setReelFields } from '../../reels/edits';
import { listExportFiles } from '../../reels/exportFiles';
import { spacing } from '../../theme';
import ExportLayout from './ExportLayout';
import { formatFileSize } from './exportText';
import FileRow from './FileRow';
import FormatBadge from './FormatBadge';
import FramedPoster from './FramedPoster';
import ModeOption from './ModeOption';
import type { ReelExport } from './useReelExport';

const EXPORT_MODES = ['single', 'byCategory'] as const;

interface ExportOptionsProps {
  source: ReelSource;
  reelExport: ReelExport;
}

export default function ExportOptions({
  source,
  reelExport,
}: ExportOptionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: reelId, exportMode: selectedMode } = source.reel;
  const { editReel } = useReelEditor(reelId);
  const filesByMode = useMemo(
    () => ({
      single: listExportFiles(source, 'single'),
      byCategory: listExportFiles(source, 'byCategory'),
    }),
    [source],
  );
  const files = filesByMode[selectedMode];
  const [firstFile] = files;

  if (firstFile === undefined) {
    return (
      <WizardFrame step={5}>
        <EmptyState
          icon="film"
          title={t('reelExport.empty.title')}
          message={t('reelExport.empty.message')}
        >
          <Button
            label={t('reelExport.empty.action')}
            variant="tonal"
            onPress={() =>
              navigation.dispatch(StackActions.popTo('ReelClips', { reelId }))
            }
          />
        </EmptyState>
      </WizardFrame>
    );
  }

  return (
    <ExportLayout
      source={source}
      video={
        <>
          <FramedPoster file={firstFile} />
          <FormatBadge plan={firstFile.plan} />
        </>
      }
      footer={
        <Button
          label={t('reelExport.export')}
          isBusy={reelExport.isRunning}
          onPress={reelExport.startExport}
        />
      }
    >
      <View
        role="radiogroup"
        aria-label={t('reelExport.modeLabel')}
        style={styles.modes}
      >
        {EXPORT_MODES.map(exportMode => (
          <ModeOption
            key={exportMode}
            mode={exportMode}
            files={filesByMode[exportMode]}
            isSelected={exportMode === selectedMode}
            onSelect={() =>
              editReel(reel => setReelFields(reel, { exportMode }))
            }
          />
        ))}
      </View>
      {selectedMode === 'byCategory' &&
        files.map(file => (
          <FileRow
            key={file.tagId ?? ''}
            source={source}
            file={file}
            status={{ text: formatFileSize(t, file.sizeBytes) }}
          />
        ))}
    </ExportLayout>
  );
}

const styles = StyleSheet.create({
  modes: { gap: spacing.sm, marginBottom: spacing.sm },
});
