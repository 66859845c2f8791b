import Eye from 'lucide-react-native/icons/eye';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { ModalSheet } from '../../../components/ModalSheet';
import { StatusBanner } from '../../../components/StatusBanner';
import { createStyles, radii, spacing } from '../../../theme';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { useConversation } from '../hooks/useConversations';
import type { Conversation } from '../types';

interface ShareReviewSheetProps {
  target: Conversation;
  /** The messages that will be sent, in order. */
  texts: string[];
  notice: string;
  isSending: boolean;
  onSend: () => void;
  onClose: () => void;
}

function describeReaders({ type, members }: Conversation, ownUserId: string): string {
  const names = members.filter(({ userId }) => userId !== ownUserId).map(({ displayName }) => displayName);
  // A new member can read the whole history.
  const readers = type === 'direct' ? names : [...names, 'anyone who joins later'];
  return `Visible to ${readers.join(', ')}`;
}

/** Shows text that is not resolved per viewer in full, with everyone who will be able to read it. */
export function ShareReviewSheet({ target, texts, notice, isSending, onSend, onClose }: ShareReviewSheetProps) {
  const styles = useStyles();
  const user = useCurrentUser();
  const conversation = useConversation(target.id).data ?? target;

  return (
    <ModalSheet
      title={`Post to ${conversation.title}?`}
      onClose={onClose}
      footer={<ActionButton flex={1} icon={SendHorizontal} label="Post" isBusy={isSending} onPress={onSend} />}
    >
      <StatusBanner tone="warning" icon={Eye} title={describeReaders(conversation, user.id)} detail={notice} />
      {texts.map((text, index) => (
        <AppText key={index} variant="label" style={styles.message}>
          {text}
        </AppText>
      ))}
    </ModalSheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  message: { padding: spacing.lg, borderRadius: radii.input, backgroundColor: colors.surfaceMuted },
}));
