import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { useReelEditor } from '../../hooks/useReelEditor';
import type { ReelSource } from '../../reels/clipWindows';
import { setReelFields } from '../../reels/edits';
import { listExportFiles } from '../../reels/exportFiles';
import { spacing } from '../../theme';
import ExportBlocked from './ExportBlocked';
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
    return <ExportBlocked reelId={reelId} reason="empty" />;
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
              editReel(draft => setReelFields(draft, { exportMode }))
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
