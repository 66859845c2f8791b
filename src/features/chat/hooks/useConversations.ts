import { useInfiniteQuery, useQuery, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { getData, useConnection, type Schemas } from '../../../api';
import { CURSOR_PAGING, flattenPages } from '../../../utils/pages';
import { matchesSearch } from '../../../utils/textSearch';
import type { Conversation } from '../types';

export const CONVERSATION_PATHS = ['/conversations', '/conversations/{id}'] as const;

const LIST_KEY = ['get', '/conversations'];

export function getConversationKey(conversationId: string) {
  return ['get', '/conversations/{id}', conversationId] as const;
}

export function useConversationList() {
  const { client } = useConnection();
  const query = useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: LIST_KEY,
    queryFn: ({ pageParam: cursor }) => getData(client.GET('/conversations', { params: { query: { cursor } } })),
  });
  const conversations = useMemo(() => (query.data ? flattenPages(query.data) : []), [query.data]);
  return { query, conversations, unreadCount: query.data?.pages[0]?.unreadCount ?? 0 };
}

export function useUnreadCount(): number {
  return useConversationList().unreadCount;
}

/** Filters by title and member names on the phone, so that it works offline. A search loads the remaining pages. */
export function useConversationSearch(searchText: string) {
  const list = useConversationList();
  const { hasNextPage, isFetching, isError, fetchNextPage } = list.query;
  const isSearching = searchText.trim() !== '';
  useEffect(() => {
    if (isSearching && hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [isSearching, hasNextPage, isFetching, isError, fetchNextPage]);

  const conversations = list.conversations.filter(({ title, members }) =>
    matchesSearch(searchText, title, ...members.map((member) => member.displayName)),
  );
  return { ...list, conversations, isSearching };
}

function findListedConversation(queryClient: QueryClient, conversationId: string): Conversation | undefined {
  const list = queryClient.getQueryData<InfiniteData<Schemas['ConversationList']>>(LIST_KEY);
  return list && flattenPages(list).find(({ id }) => id === conversationId);
}

/** Starts from the list's copy, so that a conversation opens at once and also offline. */
export function useConversation(id: string) {
  const { client, queryClient } = useConnection();
  return useQuery({
    queryKey: getConversationKey(id),
    queryFn: () => getData(client.GET('/conversations/{id}', { params: { path: { id } } })),
    initialData: () => findListedConversation(queryClient, id),
    staleTime: 0,
  });
}
