import { differenceInMinutes, isSameDay } from 'date-fns';

import type { OutboxEntry, OutboxFailure } from '../../../api';
import type { Message, ThreadMessage } from '../types';

const GROUP_WINDOW_MINUTES = 5;

export interface ThreadRow {
  message: ThreadMessage;
  startsDay: boolean;
  isFirstUnread: boolean;
  /** Consecutive messages of one sender show the name on the first and the avatar on the last. */
  startsGroup: boolean;
  endsGroup: boolean;
}

/** Presents an outbox entry as a message, with a sequence that no receipt has reached. */
export function convertOutboxEntry(
  entry: OutboxEntry<'message'> | OutboxFailure<'message'>,
  senderId: string,
): ThreadMessage {
  const { file, body = '', mentions = [], teamCall = false, ...content } = entry.payload;
  return {
    ...content,
    id: entry.id,
    sequence: Number.MAX_SAFE_INTEGER,
    senderId,
    senderName: '',
    body,
    mentions,
    teamCall,
    acknowledgedBy: [],
    deleted: false,
    sentAt: entry.createdAt,
    outgoing: { file, failureReason: 'reason' in entry ? entry.reason : undefined },
  };
}

export function findFirstUnread(messages: Message[], readSequence: number, userId: string): Message | undefined {
  // Until the last read message is loaded, the first unread one may be on an older page.
  if ((messages[0]?.sequence ?? 0) > readSequence + 1) return undefined;
  return messages.find(
    ({ sequence, senderId, deleted }) => sequence > readSequence && senderId && senderId !== userId && !deleted,
  );
}

function isSameGroup(earlier?: ThreadMessage, later?: ThreadMessage): boolean {
  if (!earlier?.senderId || earlier.senderId !== later?.senderId) return false;
  return (
    isSameDay(earlier.sentAt, later.sentAt) && differenceInMinutes(later.sentAt, earlier.sentAt) < GROUP_WINDOW_MINUTES
  );
}

/** Returns the rows newest first. An outgoing message that the server has already stored appears once. */
export function buildThreadRows(stored: Message[], outgoing: ThreadMessage[], firstUnreadId?: string): ThreadRow[] {
  const storedIds = new Set(stored.map(({ id }) => id));
  const messages: ThreadMessage[] = [...stored, ...outgoing.filter(({ id }) => !storedIds.has(id))];
  return messages
    .map((message, index) => {
      const previous = messages[index - 1];
      const next = messages[index + 1];
      return {
        message,
        startsDay: !previous || !isSameDay(previous.sentAt, message.sentAt),
        isFirstUnread: message.id === firstUnreadId,
        startsGroup: message.id === firstUnreadId || !isSameGroup(previous, message),
        endsGroup: next?.id === firstUnreadId || !isSameGroup(message, next),
      };
    })
    .reverse();
}
