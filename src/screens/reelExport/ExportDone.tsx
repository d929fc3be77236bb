import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import { useServices } from '../../context/ServicesContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { useReelEditor } from '../../hooks/useReelEditor';
import type { ReelSource } from '../../reels/clipWindows';
import { setReelStep } from '../../reels/edits';
import { getOutputFileName } from '../../reels/exportFiles';
import type { ReelOutput } from '../../reels/model';
import { spacing } from '../../theme';
import DeleteReelButton from './DeleteReelButton';
import ExportLayout from './ExportLayout';
import FileSummary from './FileSummary';
import OutputPlayer from './OutputPlayer';
import SavingDeniedNotice from './SavingDeniedNotice';
import StatusHeading from './StatusHeading';

/** The finished files. The player and Share act on the selected one. */
export default function ExportDone({
  source,
}: {
  source: ReelSource;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileStore, shareSheet } = useServices();
  const showSnackbar = useShowSnackbar();
  const { id: reelId, outputs } = source.reel;
  const { editReel } = useReelEditor(reelId);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedOutput = outputs[selectedIndex];
  const hasChoice = outputs.length > 1;

  const closeWizard = () => navigation.dispatch(StackActions.popToTop());

  const shareOutput = (output: ReelOutput) =>
    shareSheet
      .shareFile({
        uri: fileStore.getFileUri(output.path),
        fileName: getOutputFileName(output),
        mimeType: 'video/mp4',
      })
      .catch(() => showSnackbar({ text: t('reelExport.done.shareFailed') }));

  return (
    <ExportLayout
      source={source}
      video={
        selectedOutput && (
          <OutputPlayer key={selectedOutput.path} output={selectedOutput} />
        )
      }
      headerActions={
        <DeleteReelButton reelId={reelId} onDeleted={closeWizard} />
      }
      footer={
        <ButtonRow>
          <Button
            label={t('common.done')}
            variant="neutral"
            onPress={closeWizard}
          />
          <Button
            label={t('common.share')}
            icon="share"
            onPress={() => selectedOutput && void shareOutput(selectedOutput)}
          />
        </ButtonRow>
      }
    >
      {outputs.every(output => output.isSaved) ? (
        <StatusHeading
          isSuccess
          title={t('reelExport.done.saved', { count: outputs.length })}
        />
      ) : (
        <SavingDeniedNotice reelId={reelId} />
      )}
      {outputs.map((output, index) => (
        <Card
          key={output.path}
          style={styles.row}
          {...(hasChoice && {
            role: 'radio',
            'aria-checked': index === selectedIndex,
            isSelected: index === selectedIndex,
            onPress: () => setSelectedIndex(index),
          })}
        >
          <FileSummary source={source} file={output} />
        </Card>
      ))}
      <Button
        label={t('reelExport.done.exportAgain')}
        variant="text"
        isCompact
        onPress={() => editReel(reel => setReelStep(reel, 5))}
      />
    </ExportLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', padding: spacing.sm },
});
