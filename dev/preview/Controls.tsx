import { useState, type ReactElement } from 'react';
import { WATCH_STATUSES, type WatchStatus } from '../../src/watch/WatchLink';
import type { Faults, PreviewState } from '../services/PreviewState';
import { usePreviewValues } from './usePreviewValues';

const watchStatusLabels: Record<WatchStatus, string> = {
  connected: 'Connected',
  unreachable: 'Disconnected',
  appNotInstalled: 'App not installed',
  notPaired: 'Not paired',
  unsupported: 'Unsupported',
};

const faultLabels: [keyof Faults, string][] = [
  ['isLibraryDenied', 'Deny library access'],
  ['shouldFailNextWrite', 'Fail the next write'],
  ['shouldFailNextExport', 'Fail the next export'],
  ['isStorageFull', 'Fill the storage'],
  ['shouldFailReads', 'Fail reads'],
  ['shouldSuspendReads', 'Suspend reads'],
];

interface ControlsProps {
  previewState: PreviewState;
  onLoadSampleData: () => Promise<void>;
  onDeletePickedVideos: () => Promise<void>;
  onWatchStatusChange: (status: WatchStatus) => void;
}

export default function Controls({
  previewState,
  onLoadSampleData,
  onDeletePickedVideos,
  onWatchStatusChange,
}: ControlsProps): ReactElement {
  const values = usePreviewValues(previewState);
  const [isLoading, setIsLoading] = useState(false);
  const handleLoadSampleData = () => {
    setIsLoading(true);
    void onLoadSampleData().finally(() => setIsLoading(false));
  };
  return (
    <section className="panel" aria-label="Preview controls">
      <button disabled={isLoading} onClick={handleLoadSampleData}>
        Load sample data
      </button>
      <label>
        Watch
        <select
          defaultValue="connected"
          onChange={event =>
            onWatchStatusChange(event.target.value as WatchStatus)
          }
        >
          {WATCH_STATUSES.map(status => (
            <option key={status} value={status}>
              {watchStatusLabels[status]}
            </option>
          ))}
        </select>
      </label>
      {faultLabels.map(([fault, label]) => (
        <label key={fault}>
          {label}
          <input
            type="checkbox"
            checked={values[fault]}
            onChange={event =>
              previewState.updateValues({ [fault]: event.target.checked })
            }
          />
        </label>
      ))}
      <button onClick={() => void onDeletePickedVideos()}>
        Delete picked videos
      </button>
    </section>
  );
}
