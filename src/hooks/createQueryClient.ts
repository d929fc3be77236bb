import { QueryClient } from '@tanstack/react-query';
import type { Database } from '../storage/Database';
import { refreshQueries } from './refreshQueries';

/** Creates a client that follows `database` for as long as the database lives. */
export function createQueryClient(database: Database): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The data is local, and becomes outdated only through a commit.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  database.onChange(changedKeyNames =>
    refreshQueries(queryClient, database, changedKeyNames),
  );
  return queryClient;
}
