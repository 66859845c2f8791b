import { useMemo, useState } from 'react';

import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { findMember } from '../model/receipts';
import { buildThreadRows, findFirstUnread, type ThreadRow } from '../model/threadRows';
import type { Conversation, Message } from '../types';
import { useOutgoingMessages } from './useOutgoingMessages';

/** The unread marker stays where it was when the screen opened; messages that arrive later get none. */
export function useThreadRows(conversation: Conversation, messages: Message[], hasSynced: boolean): ThreadRow[] {
  const userId = useCurrentUser().id;
  const outgoing = useOutgoingMessages(conversation.id);
  const [initialReadSequence] = useState(findMember(conversation, userId)?.readSequence ?? Infinity);
  const [initialLastSequence, setInitialLastSequence] = useState(Infinity);
  if (hasSynced && initialLastSequence === Infinity) setInitialLastSequence(messages.at(-1)?.sequence ?? 0);

  return useMemo(() => {
    const firstUnread = findFirstUnread(messages, initialReadSequence, userId);
    const firstUnreadId = firstUnread && firstUnread.sequence <= initialLastSequence ? firstUnread.id : undefined;
    return buildThreadRows(messages, outgoing, firstUnreadId);
  }, [messages, outgoing, initialReadSequence, initialLastSequence, userId]);
}
