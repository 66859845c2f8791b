import { useConnection, useOutboxEntries } from '../../../api';
import { showErrorToast } from '../../../components/toast';
import { playHaptic } from '../../../utils/haptics';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { isAddressedTo } from '../model/receipts';
import type { Message } from '../types';

/** The current user's "Acknowledged" on a call-out or mention. It does not acknowledge the incident. */
export function useConfirmation(message: Message) {
  const { outbox } = useConnection();
  const userId = useCurrentUser().id;
  const isConfirmed = message.acknowledgedBy.includes(userId);
  const isQueued = useOutboxEntries('messageConfirmation').some(({ payload }) => payload.messageId === message.id);

  return {
    isConfirmed,
    isPending: isQueued && !isConfirmed,
    canConfirm: isAddressedTo(message, userId) && !isQueued && !isConfirmed,
    confirm: () =>
      void outbox.enqueue('messageConfirmation', { messageId: message.id }).then(
        () => playHaptic('success'),
        (error: unknown) => showErrorToast('Couldn’t confirm', error),
      ),
  };
}
