import { isPast } from 'date-fns';

import { useApi } from '../../../api';
import type { ChartRange } from '../types';
import { usePollingOptions } from './useInventory';

/** History is large, and would push incidents out of the size-limited stored cache. */
const MEMORY_ONLY = { meta: { persist: false } };

const SPARKLINE_REFRESH_MS = 120_000;

function useRangeOptions(range: ChartRange) {
  const pollingOptions = usePollingOptions();
  const hasEnded = 'from' in range && range.to !== undefined && isPast(range.to);
  return { ...MEMORY_ONLY, ...(!hasEnded && pollingOptions) };
}

export function useItemSeries(serverId: string, itemId: string, range: ChartRange) {
  const params = { path: { id: serverId, itemId }, query: range };
  return useApi().useQuery('get', '/servers/{id}/items/{itemId}/series', { params }, useRangeOptions(range));
}

export function useItemValues(serverId: string, itemId: string, range: ChartRange) {
  const params = { path: { id: serverId, itemId }, query: range };
  return useApi().useQuery('get', '/servers/{id}/items/{itemId}/values', { params }, useRangeOptions(range));
}

export function useItemIncidents(serverId: string, itemId: string, range: ChartRange) {
  const params = { path: { id: serverId, itemId }, query: range };
  return useApi().useQuery('get', '/servers/{id}/items/{itemId}/incidents', { params }, MEMORY_ONLY);
}

/** Rows that pass the same `batchItemIds` share one request. */
export function useSparklineValues(serverId: string, itemId: string, batchItemIds: string[]): number[] | undefined {
  const params = { path: { id: serverId }, query: { itemIds: batchItemIds } };
  const options = {
    ...MEMORY_ONLY,
    ...usePollingOptions(),
    staleTime: SPARKLINE_REFRESH_MS,
    refetchInterval: SPARKLINE_REFRESH_MS,
  };
  const { data } = useApi().useQuery('get', '/servers/{id}/sparklines', { params }, options);
  return data?.items.find((sparkline) => sparkline.itemId === itemId)?.values;
}
