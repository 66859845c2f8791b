import type { Schemas } from '../../api';
import type { OutgoingFile } from '../../services/media';

export type Conversation = Schemas['Conversation'];
export type ConversationMember = Schemas['ConversationMember'];
export type Message = Schemas['Message'];
export type Attachment = Schemas['Attachment'];
export type CardRef = Schemas['CardRef'];

/** A message that waits in the outbox. Its id is the outbox entry's, and its file is not uploaded yet. */
export interface OutgoingMessage extends Omit<Schemas['MessageSendCommand'], 'id' | 'attachmentId'> {
  file?: OutgoingFile;
}

/** A file that is attached in the composer. */
export interface DraftAttachment {
  kind: 'photo' | 'document' | 'voice';
  file: OutgoingFile;
  media?: Schemas['MediaDetails'];
}

/** A stored message, or one that is still in the outbox. */
export interface ThreadMessage extends Message {
  outgoing?: { file?: OutgoingFile; failureReason?: string };
}

/** What another feature shares. `label` names a card in the conversation list, and is an image's caption. */
export type SharedContent =
  | { card: CardRef; label: string }
  | { image: { base64Png: string; width: number; height: number }; label: string }
  /** With `reviewNotice`, the user confirms the whole text and its readers before it is sent. */
  | { text: string; reviewNotice?: string };

declare module '../../api/outboxEntries' {
  interface OutboxActions {
    message: OutgoingMessage;
    messageConfirmation: Schemas['ReceiptCommand'];
  }
}

declare module '../../api/socketEvents' {
  interface SocketEvents {
    'message.new': Message;
    'message.update': Message;
    'receipt.update': Schemas['ReceiptUpdateEvent'];
    'conversation.update': Schemas['ConversationUpdateEvent'];
    typing: Schemas['TypingEvent'];
  }
  interface SocketRequests {
    'message.send': { data: Schemas['MessageSendCommand']; reply: Message };
    'receipt.delivered': { data: Schemas['ReceiptCommand'] };
    'receipt.read': { data: Schemas['ReceiptCommand'] };
    'receipt.ack': { data: Schemas['ReceiptCommand'] };
    typing: { data: Schemas['TypingCommand'] };
  }
}
