import {
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { startWatchSync } from '../operations/watchSync';
import type { WatchStatus } from '../watch/WatchLink';
import { queryKeys } from './queryKeys';

/** Runs the watch sync and keeps the hooks below current. Mount it once, after startup. */
export function useWatchSync(): void {
  const services = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      startWatchSync(services, () =>
        queryClient.setQueryData(queryKeys.hasNewerWatchMessage, true),
      ),
    [services, queryClient],
  );
  useEffect(
    () =>
      services.watchLink.onStatusChange(status => {
        // A status read that is still in flight is older than this event.
        void queryClient.cancelQueries({ queryKey: queryKeys.watchStatus });
        queryClient.setQueryData(queryKeys.watchStatus, status);
      }),
    [services, queryClient],
  );
}

export function useWatchStatus(): UseQueryResult<WatchStatus> {
  const { watchLink } = useServices();
  return useQuery({
    queryKey: queryKeys.watchStatus,
    queryFn: () => watchLink.getStatus(),
  });
}

/** Whether the watch has sent messages that only a newer version of this app can read. */
export function useHasNewerWatchMessage(): boolean {
  return (
    useQuery<boolean>({
      queryKey: queryKeys.hasNewerWatchMessage,
      queryFn: skipToken,
    }).data ?? false
  );
}
