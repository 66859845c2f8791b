import { useConnection } from '../../../api';
import { showErrorToast, showToast } from '../../../components/toast';
import { useServices } from '../../../services/ServicesContext';
import { useHasPermission } from '../../auth/hooks/useCurrentUser';
import { buildOutgoingMessages } from '../model/outgoingMessages';
import { EMPTY_DRAFT, useChatState, useChatStore, type Draft } from '../store/chatStore';
import { MAX_ATTACHMENT_BYTES } from '../transfer/attachmentTransfer';
import type { Conversation, DraftAttachment } from '../types';

function getRejectionReason({ file }: DraftAttachment): string | undefined {
  if (file.sizeBytes === 0) return 'The file is empty.';
  return file.sizeBytes > MAX_ATTACHMENT_BYTES ? 'Files can be up to 25 MB.' : undefined;
}

/** The composer's content, which survives leaving the screen and restarting the app. */
export function useDraft(conversation: Conversation) {
  const { outbox } = useConnection();
  const { media } = useServices();
  const store = useChatStore();
  const draft = useChatState((state) => state.drafts[conversation.id] ?? EMPTY_DRAFT);
  const canCallTeam = useHasPermission('call_team') && conversation.type !== 'direct';
  const updateDraft = (getChanges: (current: Draft) => Partial<Draft>) =>
    store.getState().updateDraft(conversation.id, getChanges);

  function addAttachments(candidates: DraftAttachment[]): void {
    for (const candidate of candidates) {
      const rejectionReason = getRejectionReason(candidate);
      if (rejectionReason) {
        showToast(`Couldn’t attach ${candidate.file.name}`, { kind: 'error', detail: rejectionReason });
        media.deleteFile(candidate.file);
      } else {
        updateDraft(({ attachments }) => ({ attachments: [...attachments, candidate] }));
      }
    }
  }

  function removeAttachment(removed: DraftAttachment): void {
    updateDraft(({ attachments }) => ({ attachments: attachments.filter(({ file }) => file.id !== removed.file.id) }));
    media.deleteFile(removed.file);
  }

  /** Empties the composer at once, so that a second press sends nothing. What cannot be queued returns to it. */
  async function sendDraft(): Promise<void> {
    const content = store.getState().drafts[conversation.id] ?? EMPTY_DRAFT;
    updateDraft(() => EMPTY_DRAFT);
    for (const [index, message] of buildOutgoingMessages(conversation, content, canCallTeam).entries()) {
      try {
        await outbox.enqueue('message', message);
      } catch (error) {
        updateDraft(({ text, attachments }) => ({
          text: index === 0 ? content.text + text : text,
          attachments: [...content.attachments.slice(index), ...attachments],
        }));
        return showErrorToast('Couldn’t send the message', error);
      }
    }
  }

  const setText = (text: string) => updateDraft(() => ({ text }));
  return { draft, canCallTeam, setText, addAttachments, removeAttachment, sendDraft };
}
