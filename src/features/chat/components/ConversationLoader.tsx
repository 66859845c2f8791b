import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, type ReactNode } from 'react';

import { hasErrorCode, useConnection } from '../../../api';
import { EmptyStateView } from '../../../components/EmptyStateView';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { StackHeader } from '../../../components/StackHeader';
import { useConversation } from '../hooks/useConversations';
import { getThreadKey } from '../transfer/threadCache';
import type { Conversation } from '../types';

interface ConversationLoaderProps {
  conversationId: string;
  /** The header's title until the conversation has loaded. */
  title: string;
  skeleton?: ReactNode;
  children: (conversation: Conversation) => ReactNode;
}

/** The root of a screen about one conversation. Once the user loses access, it shows and keeps nothing of it. */
export function ConversationLoader({ conversationId, title, skeleton, children }: ConversationLoaderProps) {
  const { queryClient } = useConnection();
  const query = useConversation(conversationId);
  const hasLostAccess = hasErrorCode(query.error, 'not_found');
  useEffect(() => {
    if (hasLostAccess) queryClient.removeQueries({ queryKey: getThreadKey(conversationId) });
  }, [hasLostAccess, queryClient, conversationId]);

  if (query.data && !hasLostAccess) return <ScreenLayout key={conversationId}>{children(query.data)}</ScreenLayout>;
  return (
    <ScreenLayout>
      <StackHeader title={title} />
      <ScreenScrollView>
        {hasLostAccess ? (
          <EmptyStateView
            icon={LockKeyhole}
            tone="neutral"
            title="You’re not in this conversation"
            message="Ask one of its members to add you."
          />
        ) : (
          <QueryStateView query={query} subject="the conversation" skeleton={skeleton} />
        )}
      </ScreenScrollView>
    </ScreenLayout>
  );
}
