import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useApi, type Schemas } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { FormScreen } from '../../../components/FormScreen';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { StackHeader } from '../../../components/StackHeader';
import { showErrorToast, showToast } from '../../../components/toast';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { UserAvatar } from '../../../components/UserAvatar';
import { formatEmail } from '../../../utils/formatEmail';
import { formatDateTime } from '../../../utils/formatTime';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { useRefreshMembers } from '../hooks/useRefreshMembers';
import type { MemberAccess } from '../permissions';
import { AccessFields } from './AccessFields';
import { MemberActions } from './MemberActions';

export function MemberEditor({ member, presets }: { member: Schemas['Member']; presets: Schemas['RolePreset'][] }) {
  const navigation = useNavigation();
  const refreshMembers = useRefreshMembers();
  const isCurrentUser = useCurrentUser().id === member.id;
  // Until the first edit, the fields follow the server, so that a cached member is never saved over a newer one.
  const [editedAccess, setEditedAccess] = useState<MemberAccess>();
  const access = editedAccess ?? { role: member.role, permissions: member.permissions, teamIds: member.teamIds };
  const disableGuard = useDiscardGuard(editedAccess !== undefined);

  function closeEditor() {
    disableGuard();
    navigation.goBack();
  }

  const update = useApi().useMutation('patch', '/members/{id}', {
    onSuccess() {
      void refreshMembers();
      showToast(`${member.displayName}’s access was saved`);
      closeEditor();
    },
    onError: (error) => showErrorToast('Couldn’t save', error),
  });

  return (
    <FormScreen
      header={<StackHeader title="Member" />}
      footer={
        <ActionButton
          flex={1}
          label="Save"
          disabled={!editedAccess}
          isBusy={update.isPending}
          onPress={() => update.mutate({ params: { path: { id: member.id } }, body: access })}
        />
      }
    >
      <ConnectionBanner />
      <ListCard inset="text">
        <ListRow
          leading={<UserAvatar name={member.displayName} size={44} />}
          title={member.displayName}
          subtitle={formatEmail(member.email)}
        />
        <KeyValueRow
          label="Last seen"
          value={member.lastSeenAt ? formatDateTime(member.lastSeenAt) : 'Not signed in'}
        />
        <KeyValueRow label="Two-step sign-in" value={member.totpEnabled ? 'On' : 'Off'} />
      </ListCard>
      <AccessFields presets={presets} value={access} onChange={setEditedAccess} />
      {!isCurrentUser && <MemberActions member={member} onRemoved={closeEditor} />}
    </FormScreen>
  );
}
