import { useInfiniteQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { getData, useApi, useApiClient, type Schemas } from '../../../api';
import { CURSOR_PAGING, flattenPages } from '../../../utils/pages';
import { normalizeFilter } from '../filter';
import { findListedIncident } from '../incidentCache';
import type { HistoryEntry, Incident, IncidentFilter } from '../types';

const PAGE_SIZE = 50;
const LIST_CACHE_TIME_MS = 24 * 60 * 60 * 1000;
const SEARCH_CACHE_TIME_MS = 60_000;

// An incident whose severity changes between two page requests can be on both pages.
function selectUniqueIncidents(data: InfiniteData<Schemas['IncidentPage']>): Incident[] {
  return [...new Map(flattenPages(data).map((incident) => [incident.id, incident])).values()];
}

/** `data` is the flat list of the loaded pages. */
export function useIncidentList(filter: IncidentFilter) {
  const client = useApiClient();
  const query = normalizeFilter(filter);
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['get', '/incidents', query],
    queryFn: ({ pageParam, signal }) =>
      getData(
        client.GET('/incidents', { params: { query: { ...query, limit: PAGE_SIZE, cursor: pageParam } }, signal }),
      ),
    select: selectUniqueIncidents,
    gcTime: query.text ? SEARCH_CACHE_TIME_MS : LIST_CACHE_TIME_MS,
  });
}

export type IncidentListQuery = ReturnType<typeof useIncidentList>;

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
