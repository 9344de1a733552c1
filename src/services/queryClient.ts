import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {
  MutationCache,
  type Query,
  QueryCache,
  QueryClient,
} from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import {ApiError} from './ApiError';

// Change this when a cached response changes shape; older caches are discarded.
const CACHE_VERSION = '1';
// Android cannot read a stored value larger than 2 MB.
const MAX_PERSISTED_QUERY_COUNT = 60;

/** Starts the key of a query that belongs to no user. All other keys start with a user id. */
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

/** Unlike the library's default, this includes a query whose last refetch failed. */
function isPersistedQuery(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.isPersisted !== false;
}

/** Keeps the most recently loaded queries, without the error of a failed refetch. */
function serializeCache(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERY_COUNT)
    .map(query => ({
      ...query,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        // Live updates are missed while the app is closed.
        isInvalidated: true,
      },
    }));
  return JSON.stringify({...client, clientState: {queries, mutations: []}});
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'pennant.queries',
    serialize: serializeCache,
  }),
  buster: CACHE_VERSION,
  maxAge: Infinity,
  dehydrateOptions: {shouldDehydrateQuery: isPersistedQuery},
};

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
