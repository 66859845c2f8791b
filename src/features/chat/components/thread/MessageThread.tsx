import MessageCircle from 'lucide-react-native/icons/message-circle';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { EmptyStateView } from '../../../../components/EmptyStateView';
import { QueryStateView } from '../../../../components/QueryStateView';
import { ScreenScrollView } from '../../../../components/ScreenScrollView';
import { TextLink } from '../../../../components/TextLink';
import { sizes } from '../../../../theme';
import { playHaptic } from '../../../../utils/haptics';
import { useThread } from '../../hooks/useThread';
import { useThreadRows } from '../../hooks/useThreadRows';
import { hasOlderMessages } from '../../model/thread';
import type { Conversation, Message, ThreadMessage } from '../../types';
import { MessageList } from './MessageList';
import { MessageMenuSheet } from './MessageMenuSheet';
import { ReceiptsSheet } from './ReceiptsSheet';
import { ThreadSkeleton } from './ThreadSkeleton';

const NO_MESSAGES: Message[] = [];

/** The messages of a conversation with their states, menu and receipts. */
export function MessageThread({ conversation }: { conversation: Conversation }) {
  const { query, olderPage } = useThread(conversation);
  const hasSynced = query.data !== undefined && !query.isFetching;
  const rows = useThreadRows(conversation, query.data?.messages ?? NO_MESSAGES, hasSynced);
  const [sheet, setSheet] = useState<{ kind: 'menu' | 'receipts'; messageId: string }>();
  const sheetMessage = rows.find((row) => row.message.id === sheet?.messageId)?.message;

  const showReceipts = useCallback(({ id }: ThreadMessage) => setSheet({ kind: 'receipts', messageId: id }), []);
  const showMenu = useCallback(({ id, deleted, outgoing, body }: ThreadMessage) => {
    if (deleted || (outgoing && body === '')) return;
    Keyboard.dismiss();
    playHaptic('selection');
    setSheet({ kind: 'menu', messageId: id });
  }, []);

  if (rows.length === 0) {
    return (
      <ScreenScrollView>
        <QueryStateView query={query} subject="messages" skeleton={<ThreadSkeleton />}>
          {() => (
            <EmptyStateView icon={MessageCircle} title="No messages yet" message="Write the first one." isCompact />
          )}
        </QueryStateView>
      </ScreenScrollView>
    );
  }

  const canLoadOlder = query.data !== undefined && hasOlderMessages(query.data);
  const olderPageStatus = olderPage.isError ? (
    <TextLink label="Couldn’t load earlier messages. Try again" icon={RefreshCw} onPress={() => olderPage.mutate()} />
  ) : (
    <ActivityIndicator aria-label="Loading earlier messages" size={sizes.icon} />
  );

  return (
    <>
      <MessageList
        conversation={conversation}
        rows={rows}
        historyStatus={canLoadOlder ? olderPageStatus : <QueryStateView query={query} subject="messages" isCompact />}
        onReachOldest={() => canLoadOlder && !olderPage.isPending && olderPage.mutate()}
        onShowMenu={showMenu}
        onShowReceipts={showReceipts}
      />
      {sheetMessage && sheet?.kind === 'menu' && (
        <MessageMenuSheet
          message={sheetMessage}
          onShowReceipts={() => showReceipts(sheetMessage)}
          onClose={() => setSheet(undefined)}
        />
      )}
      {sheetMessage && sheet?.kind === 'receipts' && (
        <ReceiptsSheet message={sheetMessage} members={conversation.members} onClose={() => setSheet(undefined)} />
      )}
    </>
  );
}
