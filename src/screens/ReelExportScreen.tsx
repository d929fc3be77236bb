import type { ReactElement } from 'react';
import ReelStepFallback from '../components/ReelStepFallback';
import { useReelSource } from '../hooks/useReelSource';
import type { ScreenProps } from '../navigation/types';
import ExportDone from './reelExport/ExportDone';
import ExportFailed from './reelExport/ExportFailed';
import ExportOptions from './reelExport/ExportOptions';
import ExportProgress from './reelExport/ExportProgress';
import { useReelExport } from './reelExport/useReelExport';

export default function ReelExportScreen({
  route,
}: ScreenProps<'ReelExport'>): ReactElement {
  const { reelId } = route.params;
  const result = useReelSource(reelId);
  const reelExport = useReelExport(reelId);

  if (result.status !== 'ready') {
    return (
      <ReelStepFallback
        step={5}
        result={result}
        skeletonHeights={[184, 72, 72]}
      />
    );
  }
  const { source } = result;
  const { state } = source.reel;
  if (state === 'draft') {
    return <ExportOptions source={source} reelExport={reelExport} />;
  }
  if (state === 'done') {
    return <ExportDone source={source} />;
  }
  // A reel stays `exporting` without a running export when its outcome could not be stored.
  return state === 'exporting' && reelExport.isRunning ? (
    <ExportProgress source={source} onCancel={reelExport.cancelExport} />
  ) : (
    <ExportFailed source={source} reelExport={reelExport} />
  );
}
