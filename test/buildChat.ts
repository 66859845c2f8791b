import type { Conversation, ConversationMember, Message } from '../src/features/chat/types';
import { CURRENT_USER_ID } from './buildCurrentUser';

export const CONVERSATION_ID = '00000000-0000-4000-8000-0000000000c1';
export const PRIYA_ID = '00000000-0000-4000-8000-0000000000b1';
export const TOMAS_ID = '00000000-0000-4000-8000-0000000000b2';

export function buildMember(userId: string, displayName: string, overrides: Partial<ConversationMember> = {}) {
  return { userId, displayName, joinedSequence: 0, deliveredSequence: 0, readSequence: 0, ...overrides };
}

/** A group of the current user, Priya and Tomás. */
export function buildConversation(overrides: Partial<Conversation> = {}): Conversation {
  const members = overrides.members ?? [
    buildMember(CURRENT_USER_ID, 'Ada Novak'),
    buildMember(PRIYA_ID, 'Priya Nair'),
    buildMember(TOMAS_ID, 'Tomás Reyes'),
  ];
  return {
    id: CONVERSATION_ID,
    type: 'group',
    title: 'Platform on-call',
    memberIds: members.map(({ userId }) => userId),
    members,
    muted: false,
    unreadCount: 0,
    mentionCount: 0,
    lastActivityAt: '2026-01-05T03:00:00Z',
    ...overrides,
  };
}

/** A text from Priya. */
export function buildMessage(sequence: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    conversationId: CONVERSATION_ID,
    sequence,
    senderId: PRIYA_ID,
    senderName: 'Priya Nair',
    kind: 'text',
    body: `Message ${sequence}`,
    mentions: [],
    teamCall: false,
    acknowledgedBy: [],
    deleted: false,
    sentAt: '2026-01-05T03:00:00Z',
    ...overrides,
  };
}
