import type { Message } from '../types';

/** The loaded part of a conversation: consecutive messages, oldest first. */
export interface Thread {
  messages: Message[];
  /** The last message of the last HTTP sync. Socket events never move it, because an earlier event may be lost. */
  resumeMessageId?: string;
}

export function getLastSequence(thread: Thread): number {
  return thread.messages.at(-1)?.sequence ?? 0;
}

export function hasOlderMessages(thread: Thread): boolean {
  return (thread.messages[0]?.sequence ?? 1) > 1;
}

/** A deletion and an acknowledgment are final, so a copy that was read earlier cannot undo them. */
function mergeCopies(known: Message, incoming: Message): Message {
  if (known.deleted) return known;
  return { ...incoming, acknowledgedBy: [...new Set([...known.acknowledgedBy, ...incoming.acknowledgedBy])] };
}

/** Adds or updates messages, in any order. It drops those that would leave a gap in the sequence. */
export function mergeMessages(thread: Thread, incomingMessages: Message[]): Thread {
  const messagesBySequence = new Map(thread.messages.map((message) => [message.sequence, message]));
  for (const incoming of incomingMessages) {
    const known = messagesBySequence.get(incoming.sequence);
    messagesBySequence.set(incoming.sequence, known ? mergeCopies(known, incoming) : incoming);
  }

  let sequence = thread.messages[0]?.sequence ?? 1;
  while (messagesBySequence.has(sequence - 1)) sequence--;
  const messages: Message[] = [];
  for (let message = messagesBySequence.get(sequence); message; message = messagesBySequence.get(++sequence)) {
    messages.push(message);
  }
  return { ...thread, messages };
}

export function addAcknowledgment(thread: Thread, messageId: string, userId: string): Thread {
  const message = thread.messages.find(({ id }) => id === messageId);
  return message ? mergeMessages(thread, [{ ...message, acknowledgedBy: [userId] }]) : thread;
}
