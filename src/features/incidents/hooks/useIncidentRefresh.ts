import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { INCIDENT_QUERIES } from '../incidentCache';

const REFRESH_INTERVAL_MS = 1500;

function createRefreshRequester(queryClient: QueryClient): () => void {
  let isRunning = false;
  let isRequested = false;

  async function refreshWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      // A request that started before the change may return the older state.
      await queryClient.cancelQueries(INCIDENT_QUERIES);
      await queryClient.invalidateQueries(INCIDENT_QUERIES);
      await new Promise((resolve) => setTimeout(resolve, REFRESH_INTERVAL_MS));
    }
    isRunning = false;
  }

  return () => {
    isRequested = true;
    if (!isRunning) void refreshWhileRequested();
  };
}

/**
 * Returns a function that refetches everything that depends on incidents. Calls during a refetch are merged into one
 * later refetch. A throttle would cancel the running refetch instead, and never finish one on a slow network.
 */
export function useIncidentRefresh(): () => void {
  const queryClient = useQueryClient();
  const [requestRefresh] = useState(() => createRefreshRequester(queryClient));
  return requestRefresh;
}
