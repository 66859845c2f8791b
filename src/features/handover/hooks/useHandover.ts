import { keepPreviousData } from '@tanstack/react-query';

import { useApi } from '../../../api';
import type { TimeRange } from '../../explore/types';

/** `range.period` is in seconds. */
export function useHandoverSummary(range: TimeRange<number>) {
  const query = 'period' in range ? { periodSeconds: range.period } : range;
  return useApi().useQuery('get', '/handover', { params: { query } });
}

export function useIncidentTimeline(incidentId: string, includeWarRoom: boolean) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const params = { path: { id: incidentId }, query: { timeZone, includeWarRoom } };
  // The export is never reused from the cache, which could lack the latest messages.
  const options = { gcTime: 0, meta: { persist: false }, placeholderData: keepPreviousData };
  return useApi().useQuery('get', '/incidents/{id}/timeline', { params }, options);
}
