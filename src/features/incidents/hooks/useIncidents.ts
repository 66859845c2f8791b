import { infiniteQueryOptions, useInfiniteQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getData, useApi, useApiClient, useIsOnline, type ApiClient, type Schemas } from '../../../api';
import { CURSOR_PAGING, flattenPages } from '../../../utils/pages';
import { normalizeFilter } from '../filter';
import { findListedIncident, trimPages } from '../incidentCache';
import type { HistoryEntry, Incident, IncidentFilter } from '../types';

const PAGE_SIZE = 50;
const RETAINED_PAGE_COUNT = 4;
const LIST_CACHE_TIME_MS = 24 * 60 * 60 * 1000;
const SEARCH_CACHE_TIME_MS = 60_000;

// An incident whose severity changes between two page requests can be on both pages.
function selectUniqueIncidents(data: InfiniteData<Schemas['IncidentPage']>): Incident[] {
  return [...new Map(flattenPages(data).map((incident) => [incident.id, incident])).values()];
}

function getListKey(filter: IncidentFilter) {
  return ['get', '/incidents', normalizeFilter(filter)];
}

function getListOptions(client: ApiClient, filter: IncidentFilter) {
  const query = normalizeFilter(filter);
  return infiniteQueryOptions({
    ...CURSOR_PAGING,
    queryKey: getListKey(filter),
    queryFn: ({ pageParam, signal }) =>
      getData(
        client.GET('/incidents', { params: { query: { ...query, limit: PAGE_SIZE, cursor: pageParam } }, signal }),
      ),
    select: selectUniqueIncidents,
    gcTime: query.text ? SEARCH_CACHE_TIME_MS : LIST_CACHE_TIME_MS,
  });
}

/** `data` is the flat list of the loaded pages. */
export function useIncidentList(filter: IncidentFilter) {
  return useInfiniteQuery(getListOptions(useApiClient(), filter));
}

/** Caches the first page of `filter` whenever `updatedAt` changes, so that the list opens at once, and also offline. */
export function useListPrefetch(filter: IncidentFilter, updatedAt: number): void {
  const client = useApiClient();
  const queryClient = useQueryClient();
  useEffect(() => {
    const options = getListOptions(client, filter);
    const isDisplayed = queryClient.getQueryCache().find({ queryKey: options.queryKey })?.isActive();
    if (updatedAt > 0 && !isDisplayed) void queryClient.prefetchInfiniteQuery({ ...options, pages: 1 });
  }, [client, queryClient, filter, updatedAt]);
}

export type IncidentListQuery = ReturnType<typeof useIncidentList>;

/** A refetch requests every loaded page in turn, so the later pages are dropped once the list is back at its top. */
export function usePageTrimming(filter: IncidentFilter, { data = [] }: IncidentListQuery, isAtTop: boolean): void {
  const queryClient = useQueryClient();
  const shouldTrim = useIsOnline() && isAtTop && data.length > RETAINED_PAGE_COUNT * PAGE_SIZE;
  useEffect(() => {
    if (shouldTrim) trimPages(queryClient, getListKey(filter), RETAINED_PAGE_COUNT);
  });
}

export function useIncidentCount(filter: IncidentFilter) {
  return useApi().useQuery('get', '/incidents/count', { params: { query: normalizeFilter(filter) } });
}

/** Starts from the copy in a cached list, so an incident opens at once, and also offline. */
export function useIncident(id: string) {
  const queryClient = useQueryClient();
  return useApi().useQuery(
    'get',
    '/incidents/{id}',
    { params: { path: { id } } },
    { initialData: () => findListedIncident(queryClient, id), initialDataUpdatedAt: 0 },
  );
}

export function useIncidentHistory(id: string) {
  const client = useApiClient();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['get', '/incidents/{id}/history', id],
    queryFn: ({ pageParam, signal }) =>
      getData(
        client.GET('/incidents/{id}/history', { params: { path: { id }, query: { cursor: pageParam } }, signal }),
      ),
    select: flattenPages<HistoryEntry>,
  });
}
