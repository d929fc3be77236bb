import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { parseKeyName } from '../storage/keyNames';
import { queryKeys } from './queryKeys';

function getAffectedQueryKeys(keyName: string): QueryKey[] {
  const { kind, id } = parseKeyName(keyName);
  switch (kind) {
    case 'backupCount':
      return [queryKeys.storageProblems];
    case 'settings':
      return [queryKeys.settings];
    case 'tags':
      return [queryKeys.tags];
    case 'tagTombstones':
      return [queryKeys.sessions, queryKeys.sessionList, queryKeys.marks];
    case 'sessionOverview':
      return [queryKeys.sessions, queryKeys.sessionList];
    case 'session':
      return [queryKeys.sessions, queryKeys.sessionMarks(id)];
    case 'video':
      return [queryKeys.videos];
    case 'reel':
    case 'deletedSessionIds':
      return [queryKeys.reels];
    default:
      return [];
  }
}

/** Refetches the mounted queries that read the changed keys, and drops the unmounted ones. */
export function refreshQueries(
  queryClient: QueryClient,
  changedKeyNames: string[],
): void {
  const queryKeyByHash = new Map(
    changedKeyNames
      .flatMap(getAffectedQueryKeys)
      .map(queryKey => [JSON.stringify(queryKey), queryKey]),
  );
  for (const queryKey of queryKeyByHash.values()) {
    // A screen that mounts later must not start from outdated data.
    queryClient.removeQueries({
      queryKey,
      fetchStatus: 'idle',
      predicate: query => query.getObserversCount() === 0,
    });
    void queryClient.invalidateQueries({ queryKey });
  }
}
