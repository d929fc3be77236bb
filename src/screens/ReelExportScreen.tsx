import type { ReactElement } from 'react';
import ReelStepFallback from '../components/ReelStepFallback';
import { useReelSource } from '../hooks/useReelSource';
import type { ScreenProps } from '../navigation/types';
import { listUncheckedVideos } from '../videos/coverage';
import ExportBlocked from './reelExport/ExportBlocked';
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
  const { reel, session, marks, videos } = source;
  if (reel.state === 'done') {
    return <ExportDone source={source} />;
  }
  // A reel stays `exporting` without a running export when its outcome could not be stored.
  if (reel.state === 'exporting' && reelExport.isRunning) {
    return (
      <ExportProgress source={source} onCancel={reelExport.cancelExport} />
    );
  }
  if (listUncheckedVideos(videos, session, marks).length > 0) {
    return <ExportBlocked reelId={reelId} reason="unchecked" />;
  }
  return reel.state === 'draft' ? (
    <ExportOptions source={source} reelExport={reelExport} />
  ) : (
    <ExportFailed source={source} reelExport={reelExport} />
  );
}
