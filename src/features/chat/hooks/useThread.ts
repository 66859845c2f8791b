import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useConnection } from '../../../api';
import { getLastSequence, mergeMessages } from '../model/thread';
import { fetchMessagePage, getThreadOptions, MESSAGE_PAGE_SIZE, updateThread } from '../transfer/threadCache';
import type { Conversation } from '../types';

/** What stays cached for offline reading after the screen closes. */
const RETAINED_MESSAGE_COUNT = 2 * MESSAGE_PAGE_SIZE;

export function useThread(conversation: Conversation) {
  const { id, lastMessage } = conversation;
  const connection = useConnection();
  const { queryClient } = connection;
  const query = useQuery(getThreadOptions(connection, conversation));
  const { data: thread, fetchStatus, isError, refetch } = query;

  // Covers a socket event that was lost, or that arrived during the first load.
  const isBehind = thread !== undefined && getLastSequence(thread) < (lastMessage?.sequence ?? 0);
  useEffect(() => {
    if (isBehind && fetchStatus === 'idle' && !isError) void refetch();
  }, [isBehind, fetchStatus, isError, refetch]);

  useEffect(() => {
    return () => {
      updateThread(queryClient, id, (current) => ({
        ...current,
        messages: current.messages.slice(-RETAINED_MESSAGE_COUNT),
      }));
    };
  }, [queryClient, id]);

  const olderPage = useMutation({
    mutationFn: () => fetchMessagePage(connection, id, { cursor: thread?.messages[0]?.id, limit: MESSAGE_PAGE_SIZE }),
    onSuccess: (messages) => updateThread(queryClient, id, (current) => mergeMessages(current, messages)),
  });

  return { query, olderPage };
}
