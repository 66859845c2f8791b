import { queryOptions, type QueryClient } from '@tanstack/react-query';

import { getData } from '../../../api';
import type { Connection } from '../../../api/Connection';
import { getLastSequence, mergeMessages, type Thread } from '../model/thread';
import type { Conversation, Message } from '../types';

export const MESSAGE_PAGE_SIZE = 50;
const MAX_RESUMED_MESSAGE_COUNT = 200;

export function getThreadKey(conversationId: string) {
  return ['chat', 'thread', conversationId] as const;
}

/** Returns one page of history, oldest first. */
export async function fetchMessagePage(
  { client }: Connection,
  id: string,
  query: { cursor?: string; limit: number },
): Promise<Message[]> {
  const params = { path: { id }, query };
  return (await getData(client.GET('/conversations/{id}/messages', { params }))).items.reverse();
}

/** Resumes the cached thread. When there is none, or it is too far behind, starts again from the newest page. */
async function syncThread(connection: Connection, { id, unreadCount }: Conversation): Promise<Thread> {
  const getCachedThread = () => connection.queryClient.getQueryData<Thread>(getThreadKey(id));
  const initialThread = getCachedThread();
  if (initialThread?.resumeMessageId) {
    const params = { path: { id: initialThread.resumeMessageId }, query: { limit: MAX_RESUMED_MESSAGE_COUNT } };
    const { items, updatedItems, nextCursor } = await getData(
      connection.client.GET('/messages/{id}/changes', { params }),
    );
    if (!nextCursor) {
      // Socket events and older pages may have been added during the request.
      const thread = mergeMessages(getCachedThread() ?? initialThread, [...updatedItems, ...items]);
      return { ...thread, resumeMessageId: items.at(-1)?.id ?? initialThread.resumeMessageId };
    }
  }
  // The page reaches back to the first unread message, where the thread opens. `unreadCount` is at most 100.
  const messages = await fetchMessagePage(connection, id, { limit: unreadCount + MESSAGE_PAGE_SIZE });
  return { messages, resumeMessageId: messages.at(-1)?.id };
}

export function getThreadOptions(connection: Connection, conversation: Conversation) {
  return queryOptions({
    queryKey: getThreadKey(conversation.id),
    queryFn: () => syncThread(connection, conversation),
    staleTime: 0,
  });
}

/** Changes a thread that is already loaded. */
export function updateThread(queryClient: QueryClient, conversationId: string, update: (thread: Thread) => Thread) {
  return queryClient.setQueryData<Thread>(getThreadKey(conversationId), (thread) => thread && update(thread));
}

/** Applies a message from the socket. One that arrives ahead of its predecessor starts a sync. */
export function receiveMessage(queryClient: QueryClient, message: Message): void {
  const thread = updateThread(queryClient, message.conversationId, (current) => mergeMessages(current, [message]));
  if (thread && getLastSequence(thread) < message.sequence) {
    void queryClient.invalidateQueries({ queryKey: getThreadKey(message.conversationId) }, { cancelRefetch: false });
  }
}
