import { useMutation } from '@tanstack/react-query';

import { getData, invalidatePaths, useConnection, type Schemas } from '../../../api';
import { showErrorToast } from '../../../components/toast';
import { receiveMessage } from '../transfer/threadCache';
import type { Conversation } from '../types';
import { CONVERSATION_PATHS, getConversationKey } from './useConversations';

/** Runs a request that answers with the conversation, and shows the result everywhere. */
function useConversationMutation<Input>(failureTitle: string, request: (input: Input) => Promise<Conversation>) {
  const { queryClient } = useConnection();
  return useMutation({
    mutationFn: request,
    onSuccess: (conversation) => {
      queryClient.setQueryData(getConversationKey(conversation.id), conversation);
      void invalidatePaths(queryClient, ['/conversations']);
    },
    onError: (error) => showErrorToast(failureTitle, error),
  });
}

export function useCreateConversation() {
  const { client } = useConnection();
  return useConversationMutation('Couldn’t start the conversation', (body: Schemas['ConversationInput']) =>
    getData(client.POST('/conversations', { body })),
  );
}

export function useOpenWarRoom() {
  const { client } = useConnection();
  return useConversationMutation('Couldn’t open the war room', (id: string) =>
    getData(client.POST('/incidents/{id}/war-room', { params: { path: { id } } })),
  );
}

export function useUpdateConversation(id: string) {
  const { client } = useConnection();
  return useConversationMutation('Couldn’t save the change', (body: Schemas['ConversationPatch']) =>
    getData(client.PATCH('/conversations/{id}', { params: { path: { id } }, body })),
  );
}

export function useAddMembers(id: string) {
  const { client } = useConnection();
  return useConversationMutation('Couldn’t add members', (memberIds: string[]) =>
    getData(client.POST('/conversations/{id}/members', { params: { path: { id } }, body: { memberIds } })),
  );
}

export function useRemoveMember(id: string, failureTitle: string) {
  const { client, queryClient } = useConnection();
  return useMutation({
    mutationFn: (userId: string) =>
      client.DELETE('/conversations/{id}/members/{userId}', { params: { path: { id, userId } } }),
    onSuccess: () => void invalidatePaths(queryClient, CONVERSATION_PATHS),
    onError: (error) => showErrorToast(failureTitle, error),
  });
}

export function useDeleteMessage() {
  const { client, queryClient } = useConnection();
  return useMutation({
    mutationFn: (id: string) => getData(client.DELETE('/messages/{id}', { params: { path: { id } } })),
    onSuccess: (message) => receiveMessage(queryClient, message),
    onError: (error) => showErrorToast('Couldn’t delete the message', error),
  });
}
