import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { deleteAllData } from '../operations/deleteAllData';
import type { Settings } from '../settings/model';
import { readSettings, updateSettings } from '../settings/store';
import { queryKeys } from './queryKeys';

export function useSettings(): UseQueryResult<Settings> {
  const { database } = useServices();
  return useQuery({
    queryKey: queryKeys.settings,
    queryFn: () => database.read(readSettings),
  });
}

export function useUpdateSettings(): UseMutationResult<
  void,
  Error,
  Partial<Settings>
> {
  const { database } = useServices();
  return useMutation({
    mutationFn: changes =>
      database.write(transaction => updateSettings(transaction, changes)),
  });
}

export function useDeleteAllData(): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({ mutationFn: () => deleteAllData(services) });
}
