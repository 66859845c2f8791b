import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';

import { EmptyStateView } from '../../../components/EmptyStateView';
import { ListCard } from '../../../components/ListCard';
import { QueryStateView } from '../../../components/QueryStateView';
import { SearchField } from '../../../components/SearchField';
import { SelectableRow } from '../../../components/SelectableRow';
import { Column } from '../../../components/Stack';
import { sizes } from '../../../theme';
import { useConversationSearch } from '../hooks/useConversations';
import { describeConversation, isPeerRemoved } from '../model/descriptions';
import type { Conversation } from '../types';
import { ConversationAvatar } from './list/ConversationAvatar';
import { OlderConversationsButton } from './list/OlderConversationsButton';

interface ShareTargetListProps {
  target?: Conversation;
  onSelect: (conversation: Conversation) => void;
  onCreate: () => void;
}

export function ShareTargetList({ target, onSelect, onCreate }: ShareTargetListProps) {
  const [searchText, setSearchText] = useState('');
  const { query, conversations, isSearching } = useConversationSearch(searchText);
  // A new direct conversation is not listed until its first message.
  const unlisted = target && !conversations.some(({ id }) => id === target.id) ? [target] : [];
  const choices = [...unlisted, ...conversations].filter((conversation) => !isPeerRemoved(conversation));

  const emptyState = (
    <EmptyStateView
      icon={MessageCircle}
      title={isSearching ? 'No matching conversations' : 'No chats yet'}
      message="Start a conversation to share this in."
      action={{ label: 'Start a conversation', icon: SquarePen, onPress: onCreate }}
      isCompact
    />
  );
  const choiceList = (
    <ListCard>
      {choices.map((conversation) => (
        <SelectableRow
          key={conversation.id}
          role="radio"
          leading={<ConversationAvatar conversation={conversation} size={sizes.tile} />}
          title={conversation.title}
          subtitle={describeConversation(conversation)}
          isSelected={conversation.id === target?.id}
          onPress={() => onSelect(conversation)}
        />
      ))}
    </ListCard>
  );
  return (
    <Column gap="lg">
      <SearchField placeholder="Search conversations" value={searchText} onChangeText={setSearchText} />
      <QueryStateView query={query} subject="conversations" isCompact>
        {() => (choices.length === 0 ? emptyState : choiceList)}
      </QueryStateView>
      <OlderConversationsButton query={query} />
    </Column>
  );
}
