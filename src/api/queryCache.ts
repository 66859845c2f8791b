import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type DehydratedState, type InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import type { KeyValueStore } from '../services/types';
import { ApiError, hasErrorCode } from './ApiError';
import type { ApiPath } from './types';

const DAY_MS = 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 10_000;

/** AsyncStorage on Android cannot read a value larger than 2 MB. */
export const MAX_CACHE_LENGTH = 900_000;
export const MAX_CACHED_PAGE_COUNT = 4;

type CachedQuery = DehydratedState['queries'][number];

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: DAY_MS,
        // The retry pauses if the probe finds the server unreachable, which gives screens their offline state.
        retry: (failureCount, error) => failureCount < 1 && hasErrorCode(error, 'network_error'),
      },
      // A mutation fails at once while offline. Actions that wait for the network belong in the outbox.
      mutations: { networkMode: 'always' },
    },
  });
}

/** No probe runs while signed out, so these requests ignore the online state. */
export function createSignedOutQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: { ...options, staleTime: Infinity }, mutations: options } });
}

/** Marks every query of `paths` as stale, whatever its parameters, and refetches the active ones. */
export function invalidatePaths(queryClient: QueryClient, paths: readonly ApiPath[]): Promise<void> {
  return queryClient.invalidateQueries({ predicate: ({ queryKey }) => paths.some((path) => path === queryKey[1]) });
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Keeps the last data of `query` without its fetch error, and only the first pages of a paged list. */
function trimQuery(query: CachedQuery): CachedQuery {
  let { data } = query.state;
  if (isInfiniteData(data)) {
    data = {
      pages: data.pages.slice(0, MAX_CACHED_PAGE_COUNT),
      pageParams: data.pageParams.slice(0, MAX_CACHED_PAGE_COUNT),
    };
  }
  return { ...query, state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null } };
}

/** The app cannot open without /me, so it is kept first. Other queries follow from newest to oldest. */
function getCachePriority({ queryKey, state }: CachedQuery): number {
  return queryKey[1] === '/me' ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

export function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries.map(trimQuery);
  candidates.sort((first, second) => getCachePriority(second) - getCachePriority(first));

  const queries: CachedQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of candidates) {
    const queryLength = JSON.stringify(query).length + 1;
    if (queryLength > remainingLength) continue;
    remainingLength -= queryLength;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** The record was deleted or the permission withdrawn, so an offline launch must not bring its data back. */
function isAccessLost(error: unknown): boolean {
  return error instanceof ApiError && error.isFromServer && (error.status === 403 || error.status === 404);
}

/** A query with `meta: { persist: false }` stays in memory only. A new `appVersion` discards the stored cache. */
export function createPersistOptions(
  storage: KeyValueStore,
  appVersion: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'queryCache', serialize: serializeCache }),
    buster: appVersion,
    maxAge: 14 * DAY_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.persist !== false && !isAccessLost(state.error),
    },
  };
}
