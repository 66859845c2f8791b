import { useInfiniteQuery } from '@tanstack/react-query';

import { getData, useApiClient } from '../../../api';
import { CURSOR_PAGING, flattenPages } from '../../../utils/pages';
import type { Message } from '../types';

/** Pages through the messages of one kind, newest first. */
export function useMessagesOfKind(id: string, kind: Message['kind']) {
  const client = useApiClient();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['get', '/conversations/{id}/messages', { id, kind }],
    queryFn: ({ pageParam: cursor }) =>
      getData(client.GET('/conversations/{id}/messages', { params: { path: { id }, query: { kind, cursor } } })),
    select: flattenPages<Message>,
  });
}
