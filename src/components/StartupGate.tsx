import type { ReactElement, ReactNode } from 'react';
import { useStartup } from '../hooks/useStartup';
import { useWatchSync } from '../hooks/useWatch';
import ReadError from './ReadError';
import Screen from './Screen';

/** Renders `children`, and starts the watch sync, once the stored data is ready. */
export default function StartupGate({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const startup = useStartup();
  if (!startup.isSuccess) {
    return (
      <Screen header={null}>
        {startup.isError && <ReadError onRetry={startup.refetch} />}
      </Screen>
    );
  }
  return (
    <>
      <WatchSync />
      {children}
    </>
  );
}

function WatchSync(): null {
  useWatchSync();
  return null;
}
