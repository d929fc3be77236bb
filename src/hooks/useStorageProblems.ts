import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import type { StorageProblems } from '../storage/Database';
import { queryKeys } from './queryKeys';

export function useStorageProblems(): UseQueryResult<StorageProblems> {
  const { database } = useServices();
  return useQuery({
    queryKey: queryKeys.storageProblems,
    queryFn: () => database.getProblems(),
  });
}
