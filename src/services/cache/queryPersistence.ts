import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {Query} from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

type StoredQuery = PersistedClient['clientState']['queries'][number];

// Change this when a cached response changes shape; older caches are discarded.
const CACHE_VERSION = '1';
// Android cannot read a stored value above 2 MB, and a character takes up to 3 bytes.
const MAX_CACHE_LENGTH = 650_000;

/** Unlike the library's default, this includes a query whose last refetch failed. */
export function isPersistedQuery(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.isPersisted !== false;
}

function getPriority(query: StoredQuery): number {
  return query.meta?.isRequiredAtStart
    ? Number.MAX_SAFE_INTEGER
    : query.state.dataUpdatedAt;
}

function resetFetchState(query: StoredQuery): StoredQuery {
  return {
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      // Live updates are missed while the app is closed.
      isInvalidated: true,
    },
  };
}

/** Keeps the most recently loaded queries that fit into `MAX_CACHE_LENGTH`. */
export function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .map(resetFetchState)
    .sort((left, right) => getPriority(right) - getPriority(left));

  const queries: StoredQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of candidates) {
    const {length} = JSON.stringify(query);
    if (length <= remainingLength) {
      queries.push(query);
      remainingLength -= length;
    }
  }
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
