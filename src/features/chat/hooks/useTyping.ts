import { useEffect, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';

import { useConnection, useSocketEvent } from '../../../api';
import { getFirstName } from '../../../utils/getFirstName';
import type { Conversation } from '../types';

const TYPING_SIGNAL_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

/** Returns a function to call on each keystroke. */
export function useTypingSignal(conversationId: string): () => void {
  const { socket } = useConnection();
  return useThrottledCallback(() => socket.send('typing', { conversationId }), TYPING_SIGNAL_INTERVAL_MS, {
    trailing: false,
  });
}

/** Returns "Priya is typing…" while other members write. */
export function useTypingStatus({ id, members }: Conversation): string | undefined {
  const [typists, setTypists] = useState<{ userId: string; expiresAt: number }[]>([]);
  const omitUser = (userId?: string) => (current: typeof typists) => current.filter((other) => other.userId !== userId);

  useSocketEvent('typing', ({ conversationId, userId }) => {
    const expiresAt = Date.now() + TYPING_TIMEOUT_MS;
    if (conversationId === id) setTypists((current) => [...omitUser(userId)(current), { userId, expiresAt }]);
  });
  useSocketEvent('message.new', ({ conversationId, senderId }) => {
    if (conversationId === id) setTypists(omitUser(senderId));
  });
  const [oldest] = typists;
  useEffect(() => {
    if (!oldest) return;
    const timer = setTimeout(() => setTypists((current) => current.slice(1)), oldest.expiresAt - Date.now());
    return () => clearTimeout(timer);
  }, [oldest]);

  const names = members
    .filter((member) => typists.some(({ userId }) => userId === member.userId))
    .map((member) => getFirstName(member.displayName));
  if (names.length === 0) return undefined;
  if (names.length > 2) return `${names.length} people are typing…`;
  return `${names.join(' and ')} ${names.length === 1 ? 'is' : 'are'} typing…`;
}
