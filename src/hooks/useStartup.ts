import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { startCleanupSchedule } from '../operations/cleanup';
import { runStartup } from '../operations/runStartup';
import { queryKeys } from './queryKeys';

/** Prepares the data, and schedules the cleanup from then on. Mount it once, above every screen. */
export function useStartup(): UseQueryResult<null> {
  const services = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () => startCleanupSchedule(services, () => queryClient.isMutating() > 0),
    [services, queryClient],
  );
  return useQuery({
    queryKey: queryKeys.startup,
    queryFn: async () => {
      await runStartup(services);
      return null;
    },
    staleTime: 'static',
  });
}
