import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import type { ReelSource } from '../../reels/clipWindows';
import { computeExportFraction } from '../../reels/exportProgress';
import type { Reel, ReelOutput } from '../../reels/model';
import DimmedPoster from './DimmedPoster';
import ExportLayout from './ExportLayout';
import { formatPercent, formatRemainingTime } from './exportText';
import FileRow, { type FileStatus } from './FileRow';
import LeaveGuard from './LeaveGuard';
import ProgressRing from './ProgressRing';
import StatusHeading from './StatusHeading';
import { useExportProgress } from './useExportProgress';

interface ExportProgressProps {
  source: ReelSource;
  onCancel: () => void;
}

function findCurrentOutput({
  outputs,
  outputUris,
}: Reel): ReelOutput | undefined {
  return (
    outputs.find(({ path }) => !outputUris.includes(path)) ??
    outputs[outputs.length - 1]
  );
}

/** Only the ring and the details subscribe to the progress, because rendering the poster derives every clip. */
export default function ExportProgress({
  source,
  onCancel,
}: ExportProgressProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ExportLayout
        source={source}
        video={
          <DimmedPoster source={source} output={findCurrentOutput(source.reel)}>
            <LiveProgressRing reel={source.reel} />
          </DimmedPoster>
        }
        footer={
          <Button
            label={t('common.cancel')}
            variant="tonal"
            onPress={onCancel}
          />
        }
      >
        <ProgressDetails source={source} />
      </ExportLayout>
      <LeaveGuard />
    </>
  );
}

function LiveProgressRing({ reel }: { reel: Reel }): ReactElement {
  const { fileProgress } = useExportProgress(reel);
  return <ProgressRing fraction={computeExportFraction(reel, fileProgress)} />;
}

function ProgressDetails({ source }: { source: ReelSource }): ReactElement {
  const { t } = useTranslation();
  const { reel } = source;
  const { outputs, outputUris } = reel;
  const { fileProgress, remainingMs } = useExportProgress(reel);

  function getFileStatus(output: ReelOutput): FileStatus {
    if (outputUris.includes(output.path)) {
      return 'finished';
    }
    if (output !== findCurrentOutput(reel)) {
      return { text: t('reelExport.fileStatus.waiting') };
    }
    const fraction =
      fileProgress?.path === output.path ? fileProgress.fraction : 0;
    return { text: formatPercent(t, fraction), isActive: true };
  }

  return (
    <>
      <StatusHeading
        title={
          outputs.length === 1
            ? t('reelExport.progress.single')
            : t('reelExport.progress.several', {
                number: Math.min(outputUris.length + 1, outputs.length),
                total: outputs.length,
              })
        }
        message={formatRemainingTime(t, remainingMs)}
      />
      {outputs.map(output => (
        <FileRow
          key={output.path}
          source={source}
          file={output}
          status={getFileStatus(output)}
        />
      ))}
    </>
  );
}
