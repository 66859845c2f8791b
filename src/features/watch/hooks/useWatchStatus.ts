import { useSyncExternalStore } from 'react';

import { useApi } from '../../../api';
import { useServices } from '../../../services/ServicesContext';

const PAIRING_POLL_INTERVAL_MS = 1_500;

/** The watch and the pairing of this session. It polls while the watch can move the pairing on. */
export function useWatchStatus() {
  return useApi().useQuery('get', '/watch', undefined, {
    refetchOnMount: 'always',
    refetchInterval: ({ state }) => {
      const pairing = state.data?.pairing;
      return pairing && pairing.state !== 'expired' ? PAIRING_POLL_INTERVAL_MS : false;
    },
  });
}

export function useWatchAvailability() {
  const { watchLink } = useServices();
  return useSyncExternalStore(watchLink.subscribe, watchLink.getAvailability);
}
