import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { AppIcon } from '../../../../components/AppIcon';
import { AppText } from '../../../../components/AppText';
import { Row } from '../../../../components/Stack';
import { getHandle } from '../../model/mentions';
import type { ConversationMember, Message } from '../../types';
import type { BubblePalette } from '../palette';

interface MentionConfirmationsProps {
  message: Message;
  members: ConversationMember[];
  palette: BubblePalette;
}

/** Names the mentioned members who confirmed "Acknowledged". */
export function MentionConfirmations({ message, members, palette }: MentionConfirmationsProps) {
  const names = members
    .filter(({ userId }) => message.acknowledgedBy.includes(userId))
    .map((member) => getHandle(member, members));
  if (names.length === 0) return null;
  return (
    <Row gap="xs">
      <AppIcon icon={Check} size={13} color={palette.emphasis} />
      <AppText variant="caption" color={palette.emphasis} style={styles.names}>
        Acknowledged by {names.join(', ')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  names: { flexShrink: 1 },
});
