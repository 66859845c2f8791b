import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../../../api';
import { AppIcon } from '../../../../components/AppIcon';
import { AppText } from '../../../../components/AppText';
import { Column, Row } from '../../../../components/Stack';
import { UserAvatar } from '../../../../components/UserAvatar';
import { createStyles, radii, spacing, useAppTheme, type Tone } from '../../../../theme';
import { formatClockTime, formatDay } from '../../../../utils/formatTime';
import { useCurrentUser } from '../../../auth/hooks/useCurrentUser';
import type { ThreadRow } from '../../model/threadRows';
import type { ConversationMember, Message } from '../../types';
import { MessageBubble, type MessageHandlers } from './MessageBubble';
import { SendFailure } from './OutgoingStatus';

const AVATAR_SIZE = 28;

const EVENT_STYLES: Record<Schemas['MessageEventType'], { tone: Tone; icon?: LucideIcon }> = {
  membership: { tone: 'neutral' },
  renamed: { tone: 'neutral' },
  acknowledged: { tone: 'success', icon: Check },
  unacknowledged: { tone: 'warning', icon: Undo },
  resolved: { tone: 'success', icon: CircleCheck },
};

interface MessageRowProps extends ThreadRow, MessageHandlers {
  members: ConversationMember[];
  isDirect: boolean;
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { message, startsDay, isFirstUnread, startsGroup, endsGroup, isDirect } = props;
  const styles = useStyles();
  const isOwn = message.senderId === useCurrentUser().id;
  const hasAvatarColumn = !isOwn && !isDirect;

  return (
    <View style={startsGroup ? styles.groupStart : styles.groupContinuation}>
      {startsDay && (
        <AppText role="heading" variant="overline" color="textSecondary" isCentered style={styles.separator}>
          {formatDay(message.sentAt)}
        </AppText>
      )}
      {isFirstUnread && (
        <Row gap="lg" style={styles.separator}>
          <View style={styles.unreadLine} />
          <AppText role="heading" variant="badge" color="accentText">
            New messages
          </AppText>
          <View style={styles.unreadLine} />
        </Row>
      )}
      {message.eventType ? (
        <EventLine message={message} {...EVENT_STYLES[message.eventType]} />
      ) : (
        <Row style={[styles.line, isOwn ? styles.ownLine : styles.otherLine]}>
          {hasAvatarColumn && (
            <View style={styles.avatar}>
              {endsGroup && <UserAvatar name={message.senderName} size={AVATAR_SIZE} />}
            </View>
          )}
          <Column fill style={isOwn ? styles.ownColumn : styles.otherColumn}>
            <MessageBubble
              {...props}
              isOwn={isOwn}
              hasSenderName={hasAvatarColumn && startsGroup}
              hasTail={endsGroup}
            />
            {message.outgoing && <SendFailure message={message} />}
          </Column>
        </Row>
      )}
    </View>
  );
});

function EventLine({ message, tone, icon }: { message: Message; tone: Tone; icon?: LucideIcon }) {
  const styles = useStyles();
  const { tones } = useAppTheme();
  return (
    <Row gap="sm" style={[styles.event, icon && [styles.incidentEvent, { backgroundColor: tones[tone].tint }]]}>
      {icon && <AppIcon icon={icon} size={14} tone={tone} />}
      <AppText variant="caption" tone={tone} isCentered style={styles.eventText}>
        {icon ? `${formatClockTime(message.sentAt)} · ${message.body}` : message.body}
      </AppText>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  groupStart: { paddingTop: spacing.md },
  groupContinuation: { paddingTop: spacing.xs },
  separator: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  unreadLine: { flex: 1, height: 1, backgroundColor: colors.chartLine },
  line: { alignItems: 'flex-end' },
  ownLine: { paddingLeft: 2 * spacing.xxxl },
  otherLine: { paddingRight: spacing.xxxl },
  ownColumn: { alignItems: 'flex-end' },
  otherColumn: { alignItems: 'flex-start' },
  avatar: { width: AVATAR_SIZE },
  event: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
  },
  incidentEvent: { paddingVertical: spacing.sm, borderRadius: radii.button },
  eventText: { flexShrink: 1 },
}));
