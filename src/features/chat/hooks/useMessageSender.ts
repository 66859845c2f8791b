import { useRef } from 'react';

import { ApiError, hasErrorCode, useConnection, useOutboxSender } from '../../../api';
import { showErrorToast, showToast } from '../../../components/toast';
import type { OutgoingFile } from '../../../services/media';
import { useServices } from '../../../services/ServicesContext';
import { useChatStore } from '../store/chatStore';
import { createSendError, uploadAttachment } from '../transfer/attachmentTransfer';
import { receiveMessage } from '../transfer/threadCache';

/** Registers the outbox senders of messages and of call-out confirmations. */
export function useMessageSender(): void {
  const connection = useConnection();
  const { socket, queryClient } = connection;
  const { media } = useServices();
  const store = useChatStore();
  // A retry after a lost socket reuses the finished upload.
  const lastUpload = useRef<{ messageId: string; attachmentId: string }>(undefined);

  async function uploadOnce(messageId: string, conversationId: string, file: OutgoingFile): Promise<string> {
    if (lastUpload.current?.messageId === messageId) return lastUpload.current.attachmentId;

    const controller = new AbortController();
    const onProgress = (fraction: number) =>
      store.setState({ upload: { messageId, fraction, cancel: () => controller.abort() } });
    try {
      const request = { conversationId, file, signal: controller.signal, onProgress };
      const attachment = await uploadAttachment(connection, media, request);
      lastUpload.current = { messageId, attachmentId: attachment.id };
      return attachment.id;
    } finally {
      store.setState({ upload: undefined });
    }
  }

  useOutboxSender('message', async ({ id, payload: { file, ...command } }) => {
    try {
      const attachmentId = file && (await uploadOnce(id, command.conversationId, file));
      receiveMessage(queryClient, await socket.request('message.send', { ...command, id, attachmentId }));
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
      showToast('Message not sent', { kind: 'error', detail: 'You can still copy it from the Chats tab.' });
      throw createSendError('not_member', 'You’re no longer in that conversation.');
    }
    if (file) media.deleteFile(file);
  });

  useOutboxSender('messageConfirmation', async ({ payload }) => {
    try {
      await socket.request('receipt.ack', payload);
    } catch (error) {
      // After a refusal the button returns, so the failure list would hold nothing to act on.
      if (!(error instanceof ApiError) || error.isTransient) throw error;
      showErrorToast('Couldn’t confirm', error);
    }
  });
}
