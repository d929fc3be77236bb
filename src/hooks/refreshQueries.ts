import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { readSessionSummaries, type SessionSummary } from '../sessions/store';
import type { Database } from '../storage/Database';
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
      return [queryKeys.reels, queryKeys.mergePreviews];
    case 'deletedSessionIds':
      return [queryKeys.reels];
    default:
      return [];
  }
}

/** Replaces the changed entries only, so that a tap does not read every session again. */
async function patchSessionList(
  queryClient: QueryClient,
  database: Database,
  sessionIds: string[],
): Promise<void> {
  const queryKey = queryKeys.sessionList;
  try {
    const changedEntries = await database.read(reader =>
      readSessionSummaries(reader, sessionIds),
    );
    const entryById = new Map(
      changedEntries.map(entry => [entry.session.id, entry]),
    );
    if (!queryClient.getQueryState(queryKey)?.isInvalidated) {
      queryClient.setQueryData<SessionSummary[]>(queryKey, entries =>
        entries?.map(entry => entryById.get(entry.session.id) ?? entry),
      );
    }
  } catch {
    await queryClient.invalidateQueries({ queryKey });
  }
}

/** Refetches the mounted queries that read the changed keys, and drops the unmounted ones. */
export function refreshQueries(
  queryClient: QueryClient,
  database: Database,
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

  const changedSessionIds = changedKeyNames
    .map(parseKeyName)
    .filter(({ kind }) => kind === 'session')
    .map(({ id }) => id);
  if (
    changedSessionIds.length > 0 &&
    queryClient.getQueryState(queryKeys.sessionList)
  ) {
    void patchSessionList(queryClient, database, changedSessionIds);
  }
}
