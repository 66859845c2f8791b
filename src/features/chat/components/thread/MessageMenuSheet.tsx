import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';

import { ActionMenuSheet, type MenuAction } from '../../../../components/ActionMenuSheet';
import { confirmAction } from '../../../../components/confirm';
import { copyText } from '../../../../components/copyText';
import { useCurrentUser } from '../../../auth/hooks/useCurrentUser';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDeleteMessage } from '../../hooks/useConversationActions';
import type { ThreadMessage } from '../../types';

interface MessageMenuSheetProps {
  message: ThreadMessage;
  onShowReceipts: () => void;
  onClose: () => void;
}

export function MessageMenuSheet({ message, onShowReceipts, onClose }: MessageMenuSheetProps) {
  const isOwn = message.senderId === useCurrentUser().id;
  const isStored = message.outgoing === undefined;
  const { canConfirm, confirm } = useConfirmation(message);
  const deletion = useDeleteMessage();

  async function deleteAfterConfirmation() {
    const isConfirmed = await confirmAction({
      title: 'Delete this message?',
      message: 'It will be deleted for everyone in the conversation.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(message.id);
  }

  const actions: MenuAction[] = [
    { label: 'Confirm “Acknowledged”', icon: Check, onPress: confirm, isHidden: !canConfirm },
    { label: 'Copy text', icon: Copy, onPress: () => void copyText(message.body, 'Text'), isHidden: !message.body },
    { label: 'Receipts', icon: CheckCheck, onPress: onShowReceipts, isHidden: !isStored },
    {
      label: 'Delete message',
      icon: Trash,
      onPress: () => void deleteAfterConfirmation(),
      isDestructive: true,
      isHidden: !isOwn || !isStored,
    },
  ];
  return <ActionMenuSheet title="Message" actions={actions} onClose={onClose} />;
}
