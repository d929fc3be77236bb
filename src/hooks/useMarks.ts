import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import {
  addMark,
  deleteMark,
  restoreMark,
  updateMark,
  type MarkChanges,
  type MarkDraft,
  type MarkLocation,
} from '../operations/markOperations';
import type { Mark } from '../sessions/model';
import { listMarks } from '../sessions/store';
import type { Database } from '../storage/Database';
import { queryKeys } from './queryKeys';

function getMarksQuery(
  database: Database,
  sessionId: string,
): UseQueryOptions<Mark[]> {
  return {
    queryKey: queryKeys.sessionMarks(sessionId),
    queryFn: () => database.read(reader => listMarks(reader, sessionId)),
  };
}

/** All marks of a session in time order. For counts and ticks, `useSession` is enough. */
export function useMarks(sessionId: string): UseQueryResult<Mark[]> {
  const { database } = useServices();
  return useQuery(getMarksQuery(database, sessionId));
}

/**
 * Like `useMarks`, but the data is first only the earliest page of marks, with
 * `isPlaceholderData` set. The rest is read once that page has rendered.
 */
export function useTimelineMarks(sessionId: string): UseQueryResult<Mark[]> {
  const { database } = useServices();
  const firstPage = useQuery({
    queryKey: queryKeys.firstMarkPage(sessionId),
    queryFn: () => database.read(reader => listMarks(reader, sessionId, 1)),
  });
  return useQuery({
    ...getMarksQuery(database, sessionId),
    enabled: !firstPage.isPending,
    placeholderData: firstPage.data,
  });
}

export function useAddMark(): UseMutationResult<Mark, Error, MarkDraft> {
  const services = useServices();
  return useMutation({ mutationFn: draft => addMark(services, draft) });
}

export function useUpdateMark(): UseMutationResult<
  void,
  Error,
  MarkLocation & { changes: MarkChanges }
> {
  const services = useServices();
  return useMutation({ mutationFn: input => updateMark(services, input) });
}

/** Resolves to the deleted mark, which `useRestoreMark` takes. */
export function useDeleteMark(): UseMutationResult<Mark, Error, MarkLocation> {
  const services = useServices();
  return useMutation({
    mutationFn: location => deleteMark(services, location),
  });
}

export function useRestoreMark(): UseMutationResult<void, Error, Mark> {
  const services = useServices();
  return useMutation({ mutationFn: mark => restoreMark(services, mark) });
}
