import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import { useReelEditor } from '../../hooks/useReelEditor';
import type { ReelSource } from '../../reels/clipWindows';
import { setReelStep } from '../../reels/edits';
import DimmedPoster from './DimmedPoster';
import ExportLayout from './ExportLayout';
import { describeFailure } from './exportText';
import FileRow from './FileRow';
import type { ReelExport } from './useReelExport';

interface ExportFailedProps {
  source: ReelSource;
  reelExport: ReelExport;
}

export default function ExportFailed({
  source,
  reelExport,
}: ExportFailedProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: reelId, outputs } = source.reel;
  const { editReel } = useReelEditor(reelId);
  const failure = source.reel.failure ?? { code: 'interrupted' };
  const isSourceMissing = failure.code === 'sourceMissing';

  const remedyButton = isSourceMissing ? (
    <Button
      label={t('reelExport.failure.sourceMissing.action')}
      onPress={() =>
        navigation.dispatch(StackActions.popTo('ReelVideo', { reelId }))
      }
    />
  ) : (
    <Button
      label={t('reelExport.failure.changeOptions')}
      variant="neutral"
      onPress={() => editReel(reel => setReelStep(reel, 5))}
    />
  );

  return (
    <ExportLayout
      source={source}
      video={
        <DimmedPoster
          source={source}
          output={outputs.find(output => !output.isSaved)}
        >
          <Icon name="error" size={48} color="onVideo" />
        </DimmedPoster>
      }
      footer={
        <ButtonRow>
          {remedyButton}
          <Button
            label={t('common.retry')}
            icon="retry"
            variant={isSourceMissing ? 'neutral' : 'primary'}
            isBusy={reelExport.isRunning}
            onPress={reelExport.startExport}
          />
        </ButtonRow>
      }
    >
      <Notice tone="error" {...describeFailure(t, failure)} />
      {outputs.length > 1 &&
        outputs.map(output => (
          <FileRow
            key={output.path}
            source={source}
            file={output}
            status={
              output.isSaved
                ? 'finished'
                : { text: t('reelExport.fileStatus.unsaved') }
            }
          />
        ))}
    </ExportLayout>
  );
}
