import MessageCircle from 'lucide-react-native/icons/message-circle';
import SearchX from 'lucide-react-native/icons/search-x';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';

import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { EmptyStateView } from '../../../components/EmptyStateView';
import { HeaderIconButton } from '../../../components/HeaderIconButton';
import { LargeTitleHeader } from '../../../components/LargeTitleHeader';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SearchField } from '../../../components/SearchField';
import type { TabProps } from '../../../navigation/types';
import { ConversationSections } from '../components/list/ConversationSections';
import { OlderConversationsButton } from '../components/list/OlderConversationsButton';
import { UnsentMessages } from '../components/list/UnsentMessages';
import { NewConversationSheet } from '../components/members/NewConversationSheet';
import { useConversationSearch } from '../hooks/useConversations';
import { formatUnreadCount } from '../model/descriptions';

function describeListState({
  query,
  conversations,
  unreadCount,
  isSearching,
}: ReturnType<typeof useConversationSearch>) {
  if (!query.data) return query.isLoading ? 'Loading…' : 'Not loaded';
  if (unreadCount > 0) return `${formatUnreadCount(unreadCount)} unread`;
  return conversations.length > 0 || isSearching ? 'All caught up' : 'No conversations';
}

export function ChatsScreen({ navigation }: TabProps<'Chats'>) {
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const list = useConversationSearch(searchText);
  const { query, conversations, isSearching } = list;
  const hasSearch = !query.data || conversations.length > 0 || searchText !== '';
  const startConversation = () => setIsCreating(true);

  const emptyState = isSearching ? (
    <EmptyStateView
      icon={SearchX}
      title="No matching conversations"
      message="Search by a conversation’s name or by a member."
    />
  ) : (
    <EmptyStateView
      icon={MessageCircle}
      title="No chats yet"
      message="Write to a colleague, or open a war room from an incident."
      action={{ label: 'Start a conversation', icon: SquarePen, onPress: startConversation }}
    />
  );

  return (
    <ScreenLayout>
      <LargeTitleHeader
        title="Chats"
        subtitle={describeListState(list)}
        actions={
          <HeaderIconButton icon={SquarePen} label="New conversation" variant="accent" onPress={startConversation} />
        }
      />
      <ScreenScrollView onRefresh={query.refetch}>
        {hasSearch && (
          <SearchField placeholder="Search conversations" value={searchText} onChangeText={setSearchText} />
        )}
        <ConnectionBanner asOf={query.dataUpdatedAt} />
        {query.data && !isSearching && <UnsentMessages />}
        <QueryStateView query={query} subject="conversations">
          {() =>
            conversations.length === 0 ? (
              emptyState
            ) : (
              <ConversationSections conversations={conversations} isSearching={isSearching} />
            )
          }
        </QueryStateView>
        <OlderConversationsButton query={query} />
      </ScreenScrollView>
      {isCreating && (
        <NewConversationSheet
          onCreated={({ id }) => navigation.navigate('Conversation', { conversationId: id })}
          onClose={() => setIsCreating(false)}
        />
      )}
    </ScreenLayout>
  );
}
