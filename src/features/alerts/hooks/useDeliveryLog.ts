import { useInfiniteQuery } from '@tanstack/react-query';

import { getData, useApiClient, type Schemas } from '../../../api';
import { CURSOR_PAGING, flattenPages } from '../../../utils/pages';

/** A colleague's notification reaches this phone as no event. */
const REFRESH_INTERVAL_MS = 15_000;

function isInProgress({ nextFollowUpAt, items }: Schemas['DeliveryLog']): boolean {
  return nextFollowUpAt !== undefined || items.some(({ status }) => status === 'pending');
}

/** `data` has the totals of the whole log, and the items of the loaded pages. */
export function useDeliveryLog(id: string) {
  const client = useApiClient();
  return useInfiniteQuery({
    initialPageParam: CURSOR_PAGING.initialPageParam,
    getNextPageParam: (page: Schemas['DeliveryLog']) => CURSOR_PAGING.getNextPageParam(page),
    queryKey: ['get', '/incidents/{id}/deliveries', id],
    queryFn: ({ pageParam, signal }) =>
      getData(
        client.GET('/incidents/{id}/deliveries', { params: { path: { id }, query: { cursor: pageParam } }, signal }),
      ),
    select: (data): Schemas['DeliveryLog'] => ({
      notifiedUserCount: 0,
      nextCursor: null,
      ...data.pages[0],
      items: flattenPages(data),
    }),
    refetchInterval: ({ state }) => state.data?.pages.some(isInProgress) === true && REFRESH_INTERVAL_MS,
  });
}
