import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays, format } from 'date-fns';
import AtSign from 'lucide-react-native/icons/at-sign';
import BellOff from 'lucide-react-native/icons/bell-off';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../../../components/AppIcon';
import { AppText } from '../../../../components/AppText';
import { CountBadge } from '../../../../components/CountBadge';
import { PressableScale } from '../../../../components/PressableScale';
import { Column, Row } from '../../../../components/Stack';
import { StatusBadge } from '../../../../components/StatusBadge';
import { radii, sizes, spacing, useAppTheme } from '../../../../theme';
import { formatQuantity } from '../../../../utils/formatCount';
import { formatClockTime, formatDay, type TimeValue } from '../../../../utils/formatTime';
import { useNow } from '../../../../utils/useNow';
import { useCurrentUser } from '../../../auth/hooks/useCurrentUser';
import { useOutgoingMessages } from '../../hooks/useOutgoingMessages';
import { formatUnreadCount } from '../../model/descriptions';
import { EMPTY_DRAFT, isDraftEmpty, useChatState } from '../../store/chatStore';
import type { Conversation, ThreadMessage } from '../../types';
import { getReceiptStatus } from '../receiptStatus';
import { ConversationAvatar } from './ConversationAvatar';
import { MessagePreview } from './MessagePreview';

const BADGE_SIZE = 20;
const WEEKDAY_RANGE_DAYS = 7;

/** "03:17", "Sat" or "4 Jan" */
function formatActivityTime(time: string, now: TimeValue): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount <= 0) return formatClockTime(time);
  return dayCount < WEEKDAY_RANGE_DAYS ? format(time, 'EEE') : formatDay(time, now);
}

export function ConversationRow({ conversation }: { conversation: Conversation }) {
  const { id, title, muted, unreadCount, lastActivityAt } = conversation;
  const navigation = useNavigation();
  const now = useNow();
  const draft = useChatState((state) => state.drafts[id] ?? EMPTY_DRAFT);
  const lastMessage = useOutgoingMessages(id).at(-1) ?? conversation.lastMessage;

  return (
    <PressableScale onPress={() => navigation.navigate('Conversation', { conversationId: id })} style={styles.row}>
      <ConversationAvatar conversation={conversation} />
      <Column gap="xxs" fill>
        <Row gap="sm">
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.fill}>
            {title}
          </AppText>
          {muted && (
            <View role="img" aria-label="Muted">
              <AppIcon icon={BellOff} size={14} />
            </View>
          )}
          <AppText variant="caption" color={unreadCount > 0 && !muted ? 'accentText' : 'textSecondary'}>
            {formatActivityTime(lastActivityAt, now)}
          </AppText>
        </Row>
        <Row gap="sm" style={styles.secondLine}>
          {isDraftEmpty(draft) || unreadCount > 0 ? (
            lastMessage && <MessagePreview conversation={conversation} message={lastMessage} />
          ) : (
            <AppText variant="label" color="textSecondary" numberOfLines={1} style={styles.fill}>
              <AppText variant="labelStrong" color="dangerText">
                Draft:
              </AppText>{' '}
              {draft.text.trim() || draft.attachments[0]?.file.name}
            </AppText>
          )}
          <ConversationStatus conversation={conversation} lastMessage={lastMessage} />
        </Row>
      </Column>
    </PressableScale>
  );
}

function ConversationStatus({
  conversation,
  lastMessage,
}: {
  conversation: Conversation;
  lastMessage?: ThreadMessage;
}) {
  const { unreadCount, mentionCount, muted, incidentState, members } = conversation;
  const { colors } = useAppTheme();
  const userId = useCurrentUser().id;

  if (unreadCount > 0) {
    const mentionText = mentionCount > 0 ? `, ${formatQuantity(mentionCount, 'mention')}` : '';
    return (
      <Row gap="sm" role="img" aria-label={`${formatUnreadCount(unreadCount)} unread${mentionText}`}>
        {mentionCount > 0 && (
          <View style={[styles.mentionBadge, { backgroundColor: colors.accent }]}>
            <AppIcon icon={AtSign} size={12} color="onAccent" />
          </View>
        )}
        <CountBadge count={unreadCount} tone={muted ? 'neutral' : 'accentSolid'} />
      </Row>
    );
  }
  if (incidentState?.resolved && !lastMessage?.outgoing) return <StatusBadge label="Resolved" tone="success" />;
  if (lastMessage?.senderId !== userId || lastMessage.deleted) return null;

  const { icon, label, listColor } = getReceiptStatus(lastMessage, members);
  return (
    <View role="img" aria-label={label}>
      <AppIcon icon={icon} size={sizes.iconSmall} color={listColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  fill: { flex: 1 },
  secondLine: { minHeight: BADGE_SIZE + spacing.xxs },
  mentionBadge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
