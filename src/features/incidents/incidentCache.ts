import type { InfiniteData, QueryClient, QueryFilters, QueryKey } from '@tanstack/react-query';

import type { Schemas } from '../../api';
import type { Incident } from './types';

export type IncidentPatch = Pick<Incident, 'id'> & Partial<Incident>;

const INCIDENT_PATHS = new Set<unknown>([
  '/incidents',
  '/incidents/count',
  '/incidents/{id}',
  '/incidents/{id}/history',
  '/dashboard',
  '/views',
]);

/** Matches every query whose result depends on the state of incidents. */
export const INCIDENT_QUERIES: QueryFilters = { predicate: ({ queryKey }) => INCIDENT_PATHS.has(queryKey[1]) };

/** Applies `patches` to the cached lists and details. Other incidents keep their identity, so their rows do not render. */
export function patchCachedIncidents(queryClient: QueryClient, patches: IncidentPatch[]): void {
  if (patches.length === 0) return;
  const patchesById = new Map(patches.map((patch) => [patch.id, patch]));
  const isPatched = (incident: Incident) => patchesById.has(incident.id);
  const applyPatch = (incident: Incident) =>
    isPatched(incident) ? { ...incident, ...patchesById.get(incident.id) } : incident;

  updateQueries<Incident>(queryClient, { queryKey: ['get', '/incidents/{id}'] }, applyPatch);
  updateQueries<InfiniteData<Schemas['IncidentPage']>>(queryClient, { queryKey: ['get', '/incidents'] }, (list) => {
    if (!list.pages.some((page) => page.items.some(isPatched))) return list;
    return { ...list, pages: list.pages.map((page) => ({ ...page, items: page.items.map(applyPatch) })) };
  });
}

export function trimPages(queryClient: QueryClient, queryKey: QueryKey, pageCount: number): void {
  updateQueries<InfiniteData<unknown>>(queryClient, { queryKey, exact: true }, ({ pages, pageParams }) => ({
    pages: pages.slice(0, pageCount),
    pageParams: pageParams.slice(0, pageCount),
  }));
}

/** Keeps each query's fetch time and staleness: a patch does not make the rest of its data fresh. */
function updateQueries<Data>(queryClient: QueryClient, filters: QueryFilters, update: (data: Data) => Data): void {
  for (const query of queryClient.getQueryCache().findAll(filters)) {
    const data = query.state.data as Data | undefined;
    const nextData = data && update(data);
    if (nextData !== data) query.setState({ data: nextData });
  }
}

/** An absent optional field of `state` clears the cached value. */
export function convertStateToPatch(state: Schemas['IncidentState']): IncidentPatch {
  const { id, name, hostName, severity, status, acknowledged, suppressed, hiddenReason, resolvedAt, warRoomId } = state;
  return { id, name, hostName, severity, status, acknowledged, suppressed, hiddenReason, resolvedAt, warRoomId };
}

/** Returns the copy of incident `id` from the most recently fetched list that has it. */
export function findListedIncident(queryClient: QueryClient, id: string): Incident | undefined {
  const lists = queryClient.getQueryCache().findAll({ queryKey: ['get', '/incidents'] });
  return lists
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap((query) => (query.state.data as InfiniteData<Schemas['IncidentPage']> | undefined)?.pages ?? [])
    .flatMap((page) => page.items)
    .find((incident) => incident.id === id);
}
