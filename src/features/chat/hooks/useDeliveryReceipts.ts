import { useEffect } from 'react';

import { useConnection } from '../../../api';
import type { Connection } from '../../../api/Connection';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { findMember } from '../model/receipts';
import { getThreadOptions } from '../transfer/threadCache';
import type { Conversation } from '../types';
import { useConversationList } from './useConversations';

function hasUndeliveredMessages(conversation: Conversation, userId: string): boolean {
  const deliveredSequence = findMember(conversation, userId)?.deliveredSequence ?? Infinity;
  return conversation.unreadCount > 0 && (conversation.lastMessage?.sequence ?? 0) > deliveredSequence;
}

async function deliverThread(connection: Connection, conversation: Conversation): Promise<void> {
  const options = getThreadOptions(connection, conversation);
  await connection.queryClient.prefetchQuery(options);
  const lastMessage = connection.queryClient.getQueryData(options.queryKey)?.messages.at(-1);
  if (lastMessage) connection.socket.send('receipt.delivered', { messageId: lastMessage.id });
}

/**
 * Downloads new messages in every conversation, then reports them as delivered: they can now be read offline.
 * A receipt that is lost is sent again when the list refetches, as it does on every reconnect.
 */
export function useDeliveryReceipts(): void {
  const connection = useConnection();
  const userId = useCurrentUser().id;
  const { conversations, query } = useConversationList();

  useEffect(() => {
    for (const conversation of conversations) {
      if (hasUndeliveredMessages(conversation, userId)) void deliverThread(connection, conversation);
    }
  }, [connection, conversations, query.dataUpdatedAt, userId]);
}
