import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {Query} from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

type StoredQuery = PersistedClient['clientState']['queries'][number];

// Android cannot read a stored value above 2 MB, and a character takes up to 3 bytes.
const MAX_CACHE_LENGTH = 650_000;
const PRIORITIES = {low: 0, normal: 1, high: 2};

/** Unlike the library's default, this includes a query whose last refetch failed. */
export function isPersistedQuery(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.isPersisted !== false;
}

function getPriority(query: StoredQuery): number {
  return PRIORITIES[query.meta?.storagePriority ?? 'normal'];
}

function isUnexpired(query: StoredQuery): boolean {
  return Date.now() < (query.meta?.expiresAt ?? Infinity);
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

/** Keeps the queries that fit into `MAX_CACHE_LENGTH`: by priority, then the newest first. */
export function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .filter(isUnexpired)
    .map(resetFetchState)
    .sort(
      (left, right) =>
        getPriority(right) - getPriority(left) ||
        right.state.dataUpdatedAt - left.state.dataUpdatedAt,
    );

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
  maxAge: Infinity,
  dehydrateOptions: {shouldDehydrateQuery: isPersistedQuery},
};
