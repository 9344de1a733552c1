import {
  MutationCache,
  type Query,
  QueryCache,
  QueryClient,
} from '@tanstack/react-query';

import {ApiError} from '../ApiError';
import {isPersistedQuery, persistOptions} from './queryPersistence';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** False keeps the query out of the stored cache. */
      isPersisted?: boolean;
      /** A full stored cache drops `low` queries first and `high` ones last. */
      storagePriority?: 'low' | 'high';
      /** When the query leaves the stored cache, in milliseconds since the Unix epoch. */
      expiresAt?: number;
      /** The API error code, of any request, that invalidates the query. */
      staleOnErrorCode?: string;
    };
  }
}

/** Starts the key of a query that belongs to no user. A sign-out removes all others. */
export const PUBLIC_SCOPE = 'public';

/** A refusal such as `club_inactive` proves that another query's data is out of date. */
function invalidateContradictedQueries(error: Error): void {
  if (error instanceof ApiError) {
    void queryClient.invalidateQueries(
      {predicate: query => query.meta?.staleOnErrorCode === error.code},
      {cancelRefetch: false},
    );
  }
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({onError: invalidateContradictedQueries}),
  mutationCache: new MutationCache({onError: invalidateContradictedQueries}),
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      gcTime: Infinity,
      // The HTTP client already repeats a read once.
      retry: false,
      // Offline, a query without data fails instead of loading indefinitely.
      networkMode: 'always',
      refetchOnReconnect: true,
      refetchOnWindowFocus: 'always',
    },
    // Writes fail offline instead of being queued, and passwords in their
    // variables leave memory with the screen.
    mutations: {networkMode: 'always', gcTime: 0},
  },
});

function isUserQuery(query: Query): boolean {
  return query.queryKey[0] !== PUBLIC_SCOPE;
}

/** When the user's data was last loaded, in milliseconds since the Unix epoch. */
export function getLastUpdateTime(): number | null {
  const updateTimes = queryClient
    .getQueryCache()
    .findAll({
      predicate: query => isUserQuery(query) && isPersistedQuery(query),
    })
    .map(query => query.state.dataUpdatedAt);
  return updateTimes.length > 0 ? Math.max(...updateTimes) : null;
}

export async function clearUserQueries(): Promise<void> {
  // Removing the stored cache first discards a pending write of the user's data.
  const removal = persistOptions.persister.removeClient();
  queryClient.removeQueries({predicate: isUserQuery});
  await removal;
}
