import { useMemo } from 'react';

import { useOutboxEntries, useOutboxFailures } from '../../../api';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { convertOutboxEntry } from '../model/threadRows';
import type { ThreadMessage } from '../types';

/** Returns the conversation's failed messages, then its queued ones in the order that they will be sent. */
export function useOutgoingMessages(conversationId: string): ThreadMessage[] {
  const userId = useCurrentUser().id;
  const entries = useOutboxEntries('message');
  const failures = useOutboxFailures('message');
  return useMemo(
    () =>
      [...failures, ...entries]
        .filter(({ payload }) => payload.conversationId === conversationId)
        .map((entry) => convertOutboxEntry(entry, userId)),
    [entries, failures, conversationId, userId],
  );
}
