import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { getData, useApiClient, type ApiError } from '../../../api';
import { CURSOR_PAGING } from '../../../utils/pages';
import type { Host, Item, Trigger } from '../types';
import { REFRESH_INTERVAL_MS } from './useInventory';

export interface SearchScope {
  serverId: string;
  /** Restricts triggers and items to one host. */
  hostId?: string;
  text: string;
  pageSize?: number;
}

interface SearchPage<Row> {
  items: Row[];
  nextCursor: string | null;
  totalCount: number;
  isTruncated: boolean;
}

export interface SearchResults<Row> {
  /** `pageIds` holds the ids of the page that the row came with. */
  rows: { row: Row; pageIds: string[] }[];
  totalCount: number;
  isTruncated: boolean;
}

export type Search<Row extends { id: string }> = ReturnType<typeof useSearch<Row>>;

type FetchPage<Row> = (
  query: { query: string; limit: number; cursor?: string },
  signal: AbortSignal,
) => Promise<{ data?: SearchPage<Row>; response: Response }>;

const DEFAULT_PAGE_SIZE = 50;
const DEBOUNCE_MS = 300;
/** A refetch repeats every loaded page, so a list that is scrolled further is not polled. */
const MAX_POLLED_PAGE_COUNT = 2;

/** Returns the text to search for once typing pauses. Clearing the field takes effect at once. */
export function useSearchText(typedText: string): string {
  const text = typedText.trim();
  const [debouncedText] = useDebounce(text, DEBOUNCE_MS);
  return text === '' ? '' : debouncedText;
}

/** A row can come with two pages when the order changes between their requests. */
function joinPages<Row extends { id: string }>({ pages }: InfiniteData<SearchPage<Row>>): SearchResults<Row> {
  const rowsById = new Map<string, SearchResults<Row>['rows'][number]>();
  for (const { items } of pages) {
    const pageIds = items.map(({ id }) => id);
    for (const row of items) rowsById.set(row.id, { row, pageIds });
  }
  return {
    rows: [...rowsById.values()],
    totalCount: pages[0]?.totalCount ?? 0,
    isTruncated: pages[0]?.isTruncated ?? false,
  };
}

function useSearch<Row extends { id: string }>(path: string, scope: SearchScope, fetchPage: FetchPage<Row>) {
  const { text, pageSize = DEFAULT_PAGE_SIZE } = scope;
  const query = useInfiniteQuery<SearchPage<Row>, ApiError, SearchResults<Row>, unknown[], string | undefined>({
    ...CURSOR_PAGING,
    queryKey: ['get', path, scope],
    queryFn: ({ pageParam, signal }) => getData(fetchPage({ query: text, limit: pageSize, cursor: pageParam }, signal)),
    select: joinPages,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => (state.data?.pages.length ?? 0) <= MAX_POLLED_PAGE_COUNT && REFRESH_INTERVAL_MS,
    meta: { persist: text === '' },
  });
  // Offline, the previous results would stay on screen as if they matched the new text.
  return { ...query, data: query.isPlaceholderData && query.isPaused ? undefined : query.data };
}

export function useHostSearch(scope: SearchScope): Search<Host> {
  const client = useApiClient();
  return useSearch('/servers/{id}/hosts', scope, (query, signal) =>
    client.GET('/servers/{id}/hosts', { params: { path: { id: scope.serverId }, query }, signal }),
  );
}

export function useTriggerSearch(scope: SearchScope): Search<Trigger> {
  const client = useApiClient();
  const { serverId: id, hostId } = scope;
  return useSearch('/servers/{id}/triggers', scope, (query, signal) =>
    hostId === undefined
      ? client.GET('/servers/{id}/triggers', { params: { path: { id }, query }, signal })
      : client.GET('/servers/{id}/hosts/{hostId}/triggers', { params: { path: { id, hostId }, query }, signal }),
  );
}

export function useItemSearch(scope: SearchScope): Search<Item> {
  const client = useApiClient();
  const { serverId: id, hostId } = scope;
  return useSearch('/servers/{id}/items', scope, (query, signal) =>
    hostId === undefined
      ? client.GET('/servers/{id}/items', { params: { path: { id }, query }, signal })
      : client.GET('/servers/{id}/hosts/{hostId}/items', { params: { path: { id, hostId }, query }, signal }),
  );
}
