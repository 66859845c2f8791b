import { invalidatePaths, useConnection, useInvalidateOnEvent, useSocketEvent } from '../../../api';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { applyReceipt } from '../model/receipts';
import { addAcknowledgment } from '../model/thread';
import { receiveMessage, updateThread } from '../transfer/threadCache';
import type { Conversation } from '../types';
import { CONVERSATION_PATHS, getConversationKey } from './useConversations';

/** Applies socket events to the cache. Counts always come from the server. */
export function useChatEvents(): void {
  const { queryClient } = useConnection();
  const currentUser = useCurrentUser();

  useSocketEvent('message.new', (message) => receiveMessage(queryClient, message));
  useSocketEvent('message.update', (message) => receiveMessage(queryClient, message));
  useSocketEvent('conversation.update', () => void invalidatePaths(queryClient, CONVERSATION_PATHS));
  useSocketEvent('receipt.update', (receipt) => {
    const { conversationId, messageId, userId, state } = receipt;
    queryClient.setQueryData<Conversation>(
      getConversationKey(conversationId),
      (conversation) => conversation && applyReceipt(conversation, receipt),
    );
    if (state === 'acknowledged') {
      updateThread(queryClient, conversationId, (thread) => addAcknowledgment(thread, messageId, userId));
    }
    if (state === 'read' && userId === currentUser.id) void invalidatePaths(queryClient, ['/conversations']);
  });

  useInvalidateOnEvent('message.new', [...CONVERSATION_PATHS, '/conversations/{id}/messages']);
  useInvalidateOnEvent('message.update', [...CONVERSATION_PATHS, '/conversations/{id}/messages']);
  useInvalidateOnEvent('receipt.update', [...CONVERSATION_PATHS, '/messages/{id}/receipts']);
}
