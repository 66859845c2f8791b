import type { Conversation, DraftAttachment, OutgoingMessage } from '../types';
import { findMentions } from './mentions';

export const MAX_BODY_LENGTH = 4000;

/** Returns one message per attachment, the first with `text` as its caption, or one text message. */
export function buildOutgoingMessages(
  conversation: Conversation,
  { text, attachments }: { text: string; attachments: DraftAttachment[] },
  canCallTeam: boolean,
): OutgoingMessage[] {
  const body = text.trim();
  const ranges = findMentions(body, conversation.members);
  const caption = {
    body,
    mentions: [...new Set(ranges.flatMap(({ userId }) => userId ?? []))],
    teamCall: canCallTeam && ranges.some(({ userId }) => !userId),
  };
  const conversationId = conversation.id;
  if (attachments.length === 0) return body ? [{ conversationId, kind: 'text', ...caption }] : [];
  return attachments.map((attachment, index) => ({ conversationId, ...attachment, ...(index === 0 && caption) }));
}
