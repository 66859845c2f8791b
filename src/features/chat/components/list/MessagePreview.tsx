import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ImageIcon from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import Siren from 'lucide-react-native/icons/siren';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet } from 'react-native';

import { AppIcon } from '../../../../components/AppIcon';
import { AppText } from '../../../../components/AppText';
import { Row } from '../../../../components/Stack';
import { getFirstName } from '../../../../utils/getFirstName';
import { useCurrentUser } from '../../../auth/hooks/useCurrentUser';
import { getFileDetails } from '../../model/descriptions';
import { splitText } from '../../model/textSegments';
import { formatPlaybackTime } from '../../model/waveform';
import type { CardRef, Conversation, ThreadMessage } from '../../types';

const CARD_PREVIEWS: Record<CardRef['type'], { icon: LucideIcon; text: string }> = {
  incident: { icon: Siren, text: 'Incident' },
  host: { icon: HardDrive, text: 'Host' },
  trigger: { icon: Zap, text: 'Trigger' },
  chart: { icon: ChartLine, text: 'Chart' },
};

/** The icon of the message's kind, and the text that stands in for an empty body. */
function describeContent(message: ThreadMessage, cardLabel?: string): { icon?: LucideIcon; text: string } {
  if (message.deleted) return { text: 'Message deleted' };
  if (message.cardRef) {
    const preview = CARD_PREVIEWS[message.cardRef.type];
    return { ...preview, text: cardLabel ?? preview.text };
  }
  switch (message.kind) {
    case 'photo':
      return { icon: ImageIcon, text: 'Photo' };
    case 'document':
      return { icon: FileText, text: getFileDetails(message).name };
    case 'voice':
      return { icon: Mic, text: `Voice note · ${formatPlaybackTime(message.media?.durationMs ?? 0)}` };
    default:
      return { text: '' };
  }
}

/** One line that sums up a conversation's last message. */
export function MessagePreview({ conversation, message }: { conversation: Conversation; message: ThreadMessage }) {
  const isOwn = message.senderId === useCurrentUser().id;
  const isUnread = conversation.unreadCount > 0;
  const color = isUnread ? 'textPrimary' : 'textSecondary';
  const { icon, text } = describeContent(message, message.outgoing ? undefined : conversation.lastCardLabel);
  const hasAuthor = isOwn || (message.senderId !== undefined && conversation.type !== 'direct');

  return (
    <Row gap="xs" fill>
      {hasAuthor && (
        <AppText variant="label" color={color} numberOfLines={1} style={styles.author}>
          {isOwn ? 'You' : getFirstName(message.senderName)}:
        </AppText>
      )}
      {icon && <AppIcon icon={icon} size={14} color={isUnread ? 'accentText' : 'textSecondary'} />}
      <AppText variant="label" color={color} numberOfLines={1} style={styles.text}>
        {message.body === '' && text}
        {splitText(message, conversation.members).map((segment, index) =>
          segment.isMention ? (
            <AppText key={index} variant="labelStrong" color="accentText">
              {segment.text}
            </AppText>
          ) : (
            segment.text.replace(/\s+/g, ' ')
          ),
        )}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  author: { maxWidth: '45%', flexShrink: 0 },
  text: { flex: 1 },
});
