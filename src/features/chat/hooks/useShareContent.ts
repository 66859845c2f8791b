import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useConnection } from '../../../api';
import { showErrorToast } from '../../../components/toast';
import type { MediaService, OutgoingFile } from '../../../services/media';
import { useServices } from '../../../services/ServicesContext';
import type { OutgoingMessage, SharedContent } from '../types';

const MAX_CARD_LABEL_LENGTH = 200;

async function storePng(media: MediaService, base64Png: string): Promise<OutgoingFile> {
  const content = Uint8Array.from(atob(base64Png.replace(/\s/g, '')), (character) => character.charCodeAt(0));
  const file: OutgoingFile = { area: 'outgoing', id: randomUUID(), name: 'Chart.png', sizeBytes: content.length };
  await media.writeFile(file, content);
  return file;
}

async function buildMessage(
  media: MediaService,
  content: SharedContent,
): Promise<Omit<OutgoingMessage, 'conversationId'>> {
  if ('text' in content) return { kind: 'text', body: content.text };
  if ('card' in content) {
    return {
      kind: 'card',
      cardRef: content.card,
      cardLabel: [...content.label].slice(0, MAX_CARD_LABEL_LENGTH).join(''),
    };
  }
  const { base64Png, width, height } = content.image;
  const file = await storePng(media, base64Png);
  return { kind: 'photo', body: content.label, file, media: { width: Math.round(width), height: Math.round(height) } };
}

/** Queues shared content like any other message, so sharing also works offline. */
export function useShareContent(content: SharedContent) {
  const { outbox } = useConnection();
  const { media } = useServices();
  return useMutation({
    mutationFn: async ({ conversationId, comment }: { conversationId: string; comment: string }) => {
      await outbox.enqueue('message', { ...(await buildMessage(media, content)), conversationId });
      if (comment.trim()) await outbox.enqueue('message', { conversationId, kind: 'text', body: comment.trim() });
    },
    onError: (error) => showErrorToast('Couldn’t share', error),
  });
}
