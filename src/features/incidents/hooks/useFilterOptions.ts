import { useInfiniteQuery } from '@tanstack/react-query';

import { getData, useApi, useApiClient, type Schemas } from '../../../api';
import { CURSOR_PAGING, flattenPages } from '../../../utils/pages';

type OptionKind = Schemas['FilterOptionKind'];

export function useFilterOptionSearch(kind: OptionKind, text: string, sourceIds: string[] | undefined) {
  const client = useApiClient();
  const query = { kind, text, sourceIds };
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['get', '/incident-filter-options', 'search', query],
    queryFn: ({ pageParam, signal }) =>
      getData(client.GET('/incident-filter-options', { params: { query: { ...query, cursor: pageParam } }, signal })),
    select: flattenPages<Schemas['FilterOption']>,
    meta: { persist: text === '' },
  });
}

/** Returns the options for `keys` that the server knows; empty while they load. */
export function useFilterOptionsByKey(kind: OptionKind, keys: string[]): Schemas['FilterOption'][] {
  const { data } = useApi().useQuery(
    'get',
    '/incident-filter-options',
    { params: { query: { kind, keys, limit: keys.length } } },
    { enabled: keys.length > 0 },
  );
  return data?.items ?? [];
}
