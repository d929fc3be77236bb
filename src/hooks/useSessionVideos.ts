import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import type { VideoRef } from '../videos/model';
import { listVideos } from '../videos/store';
import { queryKeys } from './queryKeys';
import type { SubscriptionOptions } from './usePauseWhileCovered';

export function useSessionVideos(
  sessionId: string,
  options?: SubscriptionOptions,
): UseQueryResult<VideoRef[]> {
  const { database } = useServices();
  return useQuery({
    ...options,
    queryKey: queryKeys.sessionVideos(sessionId),
    queryFn: () => database.read(reader => listVideos(reader, sessionId)),
  });
}
