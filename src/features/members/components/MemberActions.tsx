import KeyRound from 'lucide-react-native/icons/key-round';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';

import { useApiClient, type Schemas } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { useDestructiveAction } from '../hooks/useDestructiveAction';

export function MemberActions({ member, onRemoved }: { member: Schemas['Member']; onRemoved: () => void }) {
  const client = useApiClient();
  const params = { path: { id: member.id } };

  const totpReset = useDestructiveAction({
    confirmation: {
      title: 'Reset two-step sign-in?',
      message: `${member.displayName} will sign in without a code until they set it up again. Make sure that the request came from them.`,
      confirmLabel: 'Reset',
    },
    sendRequest: () => client.DELETE('/members/{id}/totp', { params }),
    successMessage: 'Two-step sign-in was reset',
    failureTitle: 'Couldn’t reset two-step sign-in',
  });
  const removal = useDestructiveAction({
    confirmation: {
      title: `Remove ${member.displayName}?`,
      message:
        'All their devices are signed out at once. Their history stays, and their shared views and listeners pass to you.',
      confirmLabel: 'Remove',
    },
    sendRequest: () => client.DELETE('/members/{id}', { params }),
    successMessage: `${member.displayName} was removed`,
    failureTitle: `Couldn’t remove ${member.displayName}`,
    onSuccess: onRemoved,
  });

  return (
    <>
      {member.totpEnabled && (
        <ActionButton
          label="Reset two-step sign-in"
          icon={KeyRound}
          variant="outline"
          isCompact
          isBusy={totpReset.isPending}
          onPress={totpReset.startAction}
        />
      )}
      <ActionButton
        label="Remove from company"
        icon={UserRoundMinus}
        variant="destructive"
        isCompact
        isBusy={removal.isPending}
        onPress={removal.startAction}
      />
    </>
  );
}
