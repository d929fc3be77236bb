import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { deleteSessions, restoreSessions } from '../operations/deleteSessions';
import {
  mergeSessions,
  previewMerge,
  type MergePreview,
} from '../operations/mergeSessions';
import {
  renameSession,
  startPhoneSession,
} from '../operations/sessionOperations';
import type { Session } from '../sessions/model';
import {
  listSessions,
  readSessionOverview,
  readSessionSummaries,
  type SessionOverview,
  type SessionSummary,
} from '../sessions/store';
import { queryKeys } from './queryKeys';
import { useMarkRecorder } from './useMarkRecorder';
import type { SubscriptionOptions } from './usePauseWhileCovered';

/** The session count, the last three sessions and the recording ones, at a constant cost. */
export function useSessionOverview(
  options?: SubscriptionOptions,
): UseQueryResult<SessionOverview> {
  const { database } = useServices();
  return useQuery({
    ...options,
    queryKey: queryKeys.sessionOverview,
    queryFn: () => database.read(readSessionOverview),
  });
}

/** Every session, latest start first. */
export function useSessions(
  options?: SubscriptionOptions,
): UseQueryResult<SessionSummary[]> {
  const { database } = useServices();
  return useQuery({
    ...options,
    queryKey: queryKeys.sessionList,
    queryFn: () => database.read(listSessions),
  });
}

/** The data is null when the session does not exist. */
export function useSession(
  sessionId: string,
): UseQueryResult<SessionSummary | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: queryKeys.session(sessionId),
    queryFn: async () => {
      const [entry] = await database.read(reader =>
        readSessionSummaries(reader, [sessionId]),
      );
      return entry ?? null;
    },
  });
}

export function useMergePreview(
  sessionIds: string[],
): UseQueryResult<MergePreview> {
  const services = useServices();
  return useQuery({
    queryKey: queryKeys.mergePreview(sessionIds),
    queryFn: () => previewMerge(services, sessionIds),
  });
}

export function useStartSession(): UseMutationResult<Session, Error, void> {
  const services = useServices();
  return useMutation({ mutationFn: () => startPhoneSession(services) });
}

/** Takes a session id. A watch session ends at its last mark. */
export function useEndSession(): UseMutationResult<void, Error, string> {
  const recorder = useMarkRecorder();
  return useMutation({
    mutationFn: sessionId => recorder.endSession(sessionId),
  });
}

export function useRenameSession(): UseMutationResult<
  void,
  Error,
  { sessionId: string; name: string }
> {
  const services = useServices();
  return useMutation({ mutationFn: input => renameSession(services, input) });
}

export function useDeleteSessions(): UseMutationResult<void, Error, string[]> {
  const services = useServices();
  return useMutation({ mutationFn: ids => deleteSessions(services, ids) });
}

export function useRestoreSessions(): UseMutationResult<void, Error, string[]> {
  const services = useServices();
  return useMutation({ mutationFn: ids => restoreSessions(services, ids) });
}

export function useMergeSessions(): UseMutationResult<
  Session,
  Error,
  string[]
> {
  const services = useServices();
  return useMutation({ mutationFn: ids => mergeSessions(services, ids) });
}
