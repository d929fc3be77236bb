import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import type { VideoRef } from '../videos/model';
import { listVideos } from '../videos/store';
import { queryKeys } from './queryKeys';

export function useSessionVideos(
  sessionId: string,
): UseQueryResult<VideoRef[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: queryKeys.sessionVideos(sessionId),
    queryFn: () => database.read(reader => listVideos(reader, sessionId)),
  });
}
