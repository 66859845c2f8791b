import { useState, type ComponentProps } from 'react';

import { ListCard } from '../../../../components/ListCard';
import { SectionHeader } from '../../../../components/SectionHeader';
import type { Conversation } from '../../types';
import { ConversationRow } from './ConversationRow';

/** Older war rooms are collapsed, so that they do not push people and groups off the screen. */
const RECENT_WAR_ROOM_COUNT = 4;

interface ConversationSectionsProps {
  conversations: Conversation[];
  isSearching: boolean;
}

export function ConversationSections({ conversations, isSearching }: ConversationSectionsProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const warRooms = conversations.filter(({ type }) => type === 'warroom');
  const currentWarRooms = warRooms.filter(
    ({ unreadCount, incidentState }, index) =>
      index < RECENT_WAR_ROOM_COUNT || unreadCount > 0 || incidentState?.resolved === false,
  );
  const canCollapse = !isSearching && currentWarRooms.length < warRooms.length;
  const collapseAction = { label: isExpanded ? 'Show fewer' : 'See all', onPress: () => setIsExpanded(!isExpanded) };

  return (
    <>
      <Section
        title="War rooms"
        action={canCollapse ? collapseAction : undefined}
        conversations={canCollapse && !isExpanded ? currentWarRooms : warRooms}
      />
      <Section title="People and groups" conversations={conversations.filter(({ type }) => type !== 'warroom')} />
    </>
  );
}

function Section({
  conversations,
  ...headerProps
}: ComponentProps<typeof SectionHeader> & { conversations: Conversation[] }) {
  if (conversations.length === 0) return null;
  return (
    <>
      <SectionHeader {...headerProps} />
      <ListCard inset="avatar">
        {conversations.map((conversation) => (
          <ConversationRow key={conversation.id} conversation={conversation} />
        ))}
      </ListCard>
    </>
  );
}
