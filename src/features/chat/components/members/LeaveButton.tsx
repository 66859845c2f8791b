import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';

import { ActionButton } from '../../../../components/ActionButton';
import { confirmAction } from '../../../../components/confirm';
import { useCurrentUser } from '../../../auth/hooks/useCurrentUser';
import { useRemoveMember } from '../../hooks/useConversationActions';
import type { Conversation } from '../../types';

export function LeaveButton({ conversation }: { conversation: Conversation }) {
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const removal = useRemoveMember(conversation.id, 'Couldn’t leave');
  const isWarRoom = conversation.type === 'warroom';
  const label = isWarRoom ? 'Leave war room' : 'Leave group';

  async function leaveAfterConfirmation() {
    const message = isWarRoom ? 'You can join again from the incident.' : 'A member can add you again later.';
    if (!(await confirmAction({ title: `${label}?`, message, confirmLabel: 'Leave', isDestructive: true }))) return;
    // Losing access unmounts this button, and a callback of `mutate` would then not run.
    await removal.mutateAsync(currentUser.id).then(
      () => navigation.navigate('Tabs', { screen: 'Chats' }, { pop: true }),
      () => undefined,
    );
  }

  return (
    <ActionButton
      label={label}
      icon={LogOut}
      variant="destructive"
      isBusy={removal.isPending}
      onPress={() => void leaveAfterConfirmation()}
    />
  );
}
