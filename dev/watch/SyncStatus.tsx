import type { ReactElement } from 'react';
import type { WatchState } from './WatchState';

interface SyncStatusProps {
  state: WatchState;
  onRetry: () => void;
}

export default function SyncStatus({
  state,
  onRetry,
}: SyncStatusProps): ReactElement {
  const { session, pendingMarkCount, hasStorageError } = state;
  if (hasStorageError) {
    return (
      <button
        type="button"
        className="watch-status watch-error"
        onClick={onRetry}
      >
        Not saved. Retry
      </button>
    );
  }
  return (
    <span role="status" className="watch-status">
      {pendingMarkCount > 0 && (
        <span className="watch-pending">{pendingMarkCount} pending</span>
      )}
      {pendingMarkCount === 0 && session === null && 'All marks sent'}
    </span>
  );
}
