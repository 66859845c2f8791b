import { useMutation } from '@tanstack/react-query';

import { getData, useApiClient } from '../../../api';
import { showErrorToast, showToast } from '../../../components/toast';
import { describeFilter, normalizeFilter } from '../../incidents/filter';
import type { IncidentFilter } from '../../incidents/types';

/** Returns a mutation that fixes the unacknowledged ids of a filter, so that no later incident is acknowledged unseen. */
export function useMatchingIds() {
  const client = useApiClient();
  return useMutation({
    mutationFn: async (filter: IncidentFilter) => {
      const query = normalizeFilter({ ...filter, status: 'problem', acknowledged: false });
      const matches = await getData(client.GET('/incidents/ids', { params: { query } }));
      return { ...matches, filterName: describeFilter({ ...query, acknowledged: undefined }) };
    },
    onError: (error) => showErrorToast('Couldn’t find the matching incidents', error),
    onSuccess: ({ ids }) => {
      if (ids.length === 0) showToast('Nothing left to acknowledge', { kind: 'info' });
    },
  });
}
