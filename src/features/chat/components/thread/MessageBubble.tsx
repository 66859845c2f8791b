import Ban from 'lucide-react-native/icons/ban';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppIcon } from '../../../../components/AppIcon';
import { AppText } from '../../../../components/AppText';
import { PressableScale } from '../../../../components/PressableScale';
import { Row } from '../../../../components/Stack';
import { StatusBadge } from '../../../../components/StatusBadge';
import { getAvatarTone } from '../../../../components/UserAvatar';
import { radii, spacing, typography, useAppTheme } from '../../../../theme';
import { formatClockTime } from '../../../../utils/formatTime';
import { getHandle } from '../../model/mentions';
import type { ConversationMember, ThreadMessage } from '../../types';
import { LiveEntityCard } from '../cards/LiveEntityCard';
import { DocumentAttachment } from '../DocumentAttachment';
import { getPalette, SURFACE_PALETTE, type BubblePalette } from '../palette';
import { PhotoAttachment } from '../PhotoAttachment';
import { PressBoundary } from '../PressBoundary';
import { getReceiptStatus } from '../receiptStatus';
import { VoiceNotePlayer } from '../VoiceNotePlayer';
import { MentionConfirmations } from './MentionConfirmations';
import { MessageText } from './MessageText';
import { UploadProgress } from './OutgoingStatus';
import { TeamCallStatus } from './TeamCallStatus';

const MEDIA_WIDTH = 280;
const VOICE_NOTE_WIDTH = 236;
const MIN_PHOTO_ASPECT_RATIO = 0.8;
const MAX_PHOTO_ASPECT_RATIO = 2.5;

export interface MessageHandlers {
  onShowMenu: (message: ThreadMessage) => void;
  onShowReceipts: (message: ThreadMessage) => void;
}

interface MessageBubbleProps extends MessageHandlers {
  message: ThreadMessage;
  members: ConversationMember[];
  isOwn: boolean;
  hasSenderName: boolean;
  hasTail: boolean;
}

/** Text hugs its content; other kinds have a fixed width, which shrinks on a narrow screen. */
function getWidth({ deleted, kind, teamCall }: ThreadMessage): ViewStyle['width'] {
  if (deleted) return undefined;
  if (teamCall || kind === 'card') return '100%';
  if (kind === 'voice') return VOICE_NOTE_WIDTH;
  return kind === 'text' ? undefined : MEDIA_WIDTH;
}

function getPhotoAspectRatio({ media: { width = 4, height = 3 } = {} }: ThreadMessage): number {
  return Math.min(Math.max(width / height, MIN_PHOTO_ASPECT_RATIO), MAX_PHOTO_ASPECT_RATIO);
}

export function MessageBubble(props: MessageBubbleProps) {
  const { message, members, isOwn, hasSenderName, hasTail, onShowMenu, onShowReceipts } = props;
  const { colors, shadows } = useAppTheme();
  const palette = getPalette(message, isOwn);
  const kind = message.deleted ? undefined : message.kind;
  const hasHeader = !isOwn && (hasSenderName || message.teamCall);
  const showMenu = () => onShowMenu(message);
  const meta = <MessageMeta {...props} palette={palette} hasSenderName={hasHeader} onPress={showMenu} />;

  return (
    <Pressable
      accessible={false}
      focusable={false}
      onPress={showMenu}
      onLongPress={showMenu}
      style={({ pressed }) => [
        styles.bubble,
        pressed && styles.pressed,
        { width: getWidth(message), backgroundColor: colors[palette.background] },
        palette === SURFACE_PALETTE && { boxShadow: shadows.card },
        hasTail && (isOwn ? styles.ownTail : styles.tail),
      ]}
    >
      {kind === 'photo' && (
        <PhotoAttachment
          message={message}
          onLongPress={showMenu}
          style={[styles.photo, { aspectRatio: getPhotoAspectRatio(message) }]}
        />
      )}
      {(hasHeader || message.teamCall) && (
        <Row style={styles.header}>
          {hasHeader && meta}
          {message.teamCall && <StatusBadge label="Team call-out" icon={Megaphone} tone="warning" />}
        </Row>
      )}
      {kind === 'document' && (
        <PressBoundary onLongPress={showMenu}>
          <DocumentAttachment message={message} palette={palette} onLongPress={showMenu} />
        </PressBoundary>
      )}
      {kind === 'voice' && (
        <PressBoundary onLongPress={showMenu}>
          <VoiceNotePlayer note={message} palette={palette} />
        </PressBoundary>
      )}
      {message.cardRef && <LiveEntityCard card={message.cardRef} onLongPress={showMenu} />}
      {message.body !== '' && <MessageText message={message} members={members} palette={palette} />}
      {message.deleted && (
        <Row gap="sm">
          <AppIcon icon={Ban} size={14} />
          <AppText color="textSecondary">Message deleted</AppText>
        </Row>
      )}
      {message.teamCall && !message.outgoing && (
        <TeamCallStatus message={message} members={members} onShowReceipts={() => onShowReceipts(message)} />
      )}
      {!message.teamCall && !message.deleted && (
        <MentionConfirmations message={message} members={members} palette={palette} />
      )}
      {message.outgoing && <UploadProgress messageId={message.id} />}
      {!hasHeader && <View style={styles.footer}>{meta}</View>}
    </Pressable>
  );
}

/** The sender, time and receipt. It is the menu's button for a screen reader; a finger can press the whole bubble. */
function MessageMeta({
  message,
  members,
  isOwn,
  hasSenderName,
  palette,
  onPress,
}: MessageBubbleProps & { palette: BubblePalette; onPress: () => void }) {
  const receipt = isOwn && !message.deleted ? getReceiptStatus(message, members) : undefined;
  const time = message.outgoing ? undefined : formatClockTime(message.sentAt);

  return (
    <PressableScale accessibilityHint="Shows message options" onPress={onPress} style={styles.meta}>
      {hasSenderName && (
        <AppText variant="caption" tone={getAvatarTone(message.senderName)} numberOfLines={1} style={styles.sender}>
          {getHandle({ userId: message.senderId ?? '', displayName: message.senderName }, members)}
        </AppText>
      )}
      <AppText variant="caption" color={palette.secondaryText}>
        {[time, receipt?.label].filter(Boolean).join(' · ')}
      </AppText>
      {receipt && <AppIcon icon={receipt.icon} size={13} color={palette.secondaryText} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '100%',
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.message,
  },
  pressed: { opacity: 0.75 },
  tail: { borderBottomLeftRadius: radii.badge },
  ownTail: { borderBottomRightRadius: radii.badge },
  photo: { marginHorizontal: -spacing.md, marginTop: -spacing.xs, marginBottom: spacing.xs },
  header: { justifyContent: 'space-between' },
  footer: { alignSelf: 'flex-end' },
  meta: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  sender: { flexShrink: 1, marginRight: spacing.xxs, fontFamily: typography.labelStrong.fontFamily },
});
