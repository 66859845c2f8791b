import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage, useApiClient, type Schemas } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { ControlledField } from '../../../components/ControlledField';
import { FormScreen } from '../../../components/FormScreen';
import { HeaderIconButton } from '../../../components/HeaderIconButton';
import { StackHeader } from '../../../components/StackHeader';
import { showToast } from '../../../components/toast';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import type { ScreenProps } from '../../../navigation/types';
import { nameSchema } from '../../../utils/nameSchema';
import { TeamMembersField } from '../components/TeamMembersField';
import { useDestructiveAction } from '../hooks/useDestructiveAction';
import { useRefreshMembers } from '../hooks/useRefreshMembers';

const formSchema = z.object({
  name: nameSchema,
  memberIds: z.array(z.string()),
});

function DeleteTeamButton({ team, onDeleted }: { team: Schemas['Team']; onDeleted: () => void }) {
  const client = useApiClient();
  const { startAction, isPending } = useDestructiveAction({
    confirmation: {
      title: `Delete ${team.name}?`,
      message:
        'Its members lose the views and listeners that were shared with this team, and those listeners stop alerting them.',
      confirmLabel: 'Delete',
    },
    sendRequest: () => client.DELETE('/teams/{id}', { params: { path: { id: team.id } } }),
    successMessage: `${team.name} was deleted`,
    failureTitle: 'Couldn’t delete the team',
    onSuccess: onDeleted,
  });
  return (
    <HeaderIconButton
      icon={Trash}
      label="Delete team"
      variant="destructive"
      disabled={isPending}
      onPress={startAction}
    />
  );
}

export function TeamEditorScreen({ route, navigation }: ScreenProps<'TeamEditor'>) {
  const { team } = route.params;
  const client = useApiClient();
  const refreshMembers = useRefreshMembers();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: team?.name ?? '', memberIds: team?.memberIds ?? [] },
  });
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  function closeEditor() {
    disableGuard();
    navigation.goBack();
  }

  const submit = form.handleSubmit(async (body) => {
    try {
      await (team
        ? client.PUT('/teams/{id}', { params: { path: { id: team.id } }, body })
        : client.POST('/teams', { body }));
      await refreshMembers();
      showToast(`${body.name} was saved`);
      closeEditor();
    } catch (error) {
      form.setError('name', { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  });

  return (
    <FormScreen
      header={
        <StackHeader
          title={team ? 'Edit team' : 'New team'}
          leadingButton="close"
          actions={team && <DeleteTeamButton team={team} onDeleted={closeEditor} />}
        />
      }
      footer={
        <ActionButton flex={1} label="Save team" isBusy={form.formState.isSubmitting} onPress={() => void submit()} />
      }
    >
      <ConnectionBanner />
      <ControlledField control={form.control} name="name" label="Team name" placeholder="Platform on-call" />
      <Controller
        control={form.control}
        name="memberIds"
        render={({ field }) => <TeamMembersField value={field.value} onChange={field.onChange} />}
      />
    </FormScreen>
  );
}
