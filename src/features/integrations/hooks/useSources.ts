import { useApi, type Schemas } from '../../../api';

/** The server announces a change of status, but not each successful poll. */
export const STATUS_REFRESH_INTERVAL_MS = 15_000;

export type Source = Schemas['Source'];

/** The monitoring servers and webhook sources that the user may view. */
export function useSources() {
  return useApi().useQuery('get', '/sources', undefined, {
    refetchInterval: STATUS_REFRESH_INTERVAL_MS,
    select: (list) => list.items,
  });
}
