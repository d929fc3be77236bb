import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { startPurgeSchedule } from '../operations/deleteSessions';
import { runStartup } from '../operations/runStartup';
import { queryKeys } from './queryKeys';

/** Prepares the data, and purges deleted sessions from then on. Mount it once, above every screen. */
export function useStartup(): UseQueryResult<null> {
  const services = useServices();
  useEffect(() => startPurgeSchedule(services), [services]);
  return useQuery({
    queryKey: queryKeys.startup,
    queryFn: async () => {
      await runStartup(services);
      return null;
    },
    staleTime: 'static',
  });
}
