import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ViewToken } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CountBadge } from '../../../../components/CountBadge';
import { HeaderIconButton } from '../../../../components/HeaderIconButton';
import { Column } from '../../../../components/Stack';
import { spacing } from '../../../../theme';
import { useCurrentUser } from '../../../auth/hooks/useCurrentUser';
import { useReadReceipt } from '../../hooks/useReadReceipt';
import { useUnreadReveal } from '../../hooks/useUnreadReveal';
import { findMember } from '../../model/receipts';
import type { ThreadRow } from '../../model/threadRows';
import type { Conversation, Message } from '../../types';
import type { MessageHandlers } from './MessageBubble';
import { MessageRow } from './MessageRow';

const INITIAL_ROW_COUNT = 15;
const AUTO_SCROLL_THRESHOLD = 120;
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 5, minimumViewTime: 200 };

/** New rows do not move what the user reads, unless the list is at its newest message. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: AUTO_SCROLL_THRESHOLD };

interface MessageListProps extends MessageHandlers {
  conversation: Conversation;
  /** Newest first: the list is inverted, so offset 0 is the bottom. */
  rows: ThreadRow[];
  historyStatus: ReactNode;
  onReachOldest: () => void;
}

export function MessageList({ conversation, rows, historyStatus, onReachOldest, ...handlers }: MessageListProps) {
  const list = useRef<FlatList<ThreadRow>>(null);
  const isMotionReduced = useReducedMotion();
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const [newestSeenMessage, setNewestSeenMessage] = useState<Message>();
  const readSequence = findMember(conversation, useCurrentUser().id)?.readSequence ?? Infinity;
  useReadReceipt(newestSeenMessage, readSequence);

  const handleViewableItemsChanged = useCallback(({ viewableItems }: { viewableItems: ViewToken<ThreadRow>[] }) => {
    setNewestSeenMessage(viewableItems.find(({ item }) => !item.message.outgoing)?.item.message);
  }, []);

  const unreadIndex = rows.findIndex((row) => row.isFirstUnread);
  const unreadReveal = useUnreadReveal(list, unreadIndex);

  // The jump counts as reading at once, because the user can leave before the minimum view time has passed.
  function scrollToNewest() {
    setNewestSeenMessage(rows.find((row) => !row.message.outgoing)?.message);
    list.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
  }

  const newestOutgoingId = rows[0]?.message.outgoing && rows[0].message.id;
  useEffect(() => {
    if (newestOutgoingId) list.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
  }, [newestOutgoingId, isMotionReduced]);

  return (
    <Column fill>
      <FlatList
        ref={list}
        inverted
        aria-label="Messages"
        data={rows}
        keyExtractor={(row) => row.message.id}
        renderItem={({ item }) => (
          <MessageRow
            {...item}
            {...handlers}
            members={conversation.members}
            isDirect={conversation.type === 'direct'}
          />
        )}
        ListFooterComponent={<View>{historyStatus}</View>}
        contentContainerStyle={styles.content}
        initialNumToRender={INITIAL_ROW_COUNT + Math.max(unreadIndex, 0)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        {...unreadReveal}
        onEndReached={onReachOldest}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) => setIsScrolledUp(nativeEvent.contentOffset.y > AUTO_SCROLL_THRESHOLD)}
        onViewableItemsChanged={handleViewableItemsChanged}
        scrollEventThrottle={32}
        viewabilityConfig={VIEWABILITY_CONFIG}
      />
      {isScrolledUp && (
        <Column gap="xs" style={styles.jumpButton}>
          <CountBadge count={conversation.unreadCount} />
          <HeaderIconButton icon={ChevronDown} label="Go to the newest message" onPress={scrollToNewest} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  jumpButton: { position: 'absolute', right: spacing.xl, bottom: spacing.lg, alignItems: 'center' },
});
