import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage, useApi, type Schemas } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { FormScreen } from '../../../components/FormScreen';
import { StackHeader } from '../../../components/StackHeader';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { EmailField } from '../../auth/components/EmailField';
import { emailSchema } from '../../auth/fieldSchemas';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { useRefreshMembers } from '../hooks/useRefreshMembers';
import { getRolePermissions, type MemberAccess } from '../permissions';
import { AccessFields } from './AccessFields';

const formSchema = z.object({ email: emailSchema });

type Delivery = Schemas['InvitationRequest']['delivery'];

interface InviteFormProps {
  presets: Schemas['RolePreset'][];
  onCreated: (result: Schemas['CreatedInvitation']) => void;
}

export function InviteForm({ presets, onCreated }: InviteFormProps) {
  const api = useApi();
  const refreshMembers = useRefreshMembers();
  const { emailDomain } = useCurrentUser().company;
  const canSendMail = api.useQuery('get', '/instance').data?.mailConfigured !== false;
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { email: '' } });
  const [access, setAccess] = useState<MemberAccess>({
    role: 'operator',
    permissions: getRolePermissions(presets, 'operator'),
    teamIds: [],
  });
  useDiscardGuard(form.formState.isDirty);

  const creation = api.useMutation('post', '/invitations', {
    onSuccess(result) {
      void refreshMembers();
      onCreated(result);
    },
    onError: (error) => form.setError('email', { message: getErrorMessage(error) }, { shouldFocus: true }),
  });

  function getButtonProps(delivery: Delivery) {
    const isOwnRequest = creation.variables?.body.delivery === delivery;
    return {
      isBusy: creation.isPending && isOwnRequest,
      disabled: creation.isPending && !isOwnRequest,
      onPress: () => void form.handleSubmit(({ email }) => creation.mutate({ body: { email, delivery, ...access } }))(),
    };
  }

  return (
    <FormScreen
      header={<StackHeader title="Invite a member" leadingButton="close" />}
      footer={
        <>
          <ActionButton
            flex={1}
            label="Get link"
            variant={canSendMail ? 'secondary' : 'primary'}
            {...getButtonProps('link')}
          />
          {canSendMail && <ActionButton flex={2} label="Send invitation" {...getButtonProps('mail')} />}
        </>
      }
    >
      <ConnectionBanner />
      <EmailField
        control={form.control}
        name="email"
        label="E-mail"
        autoComplete="off"
        hint={`${canSendMail ? '' : 'This server can’t send mail. '}You can get a link for addresses at ${emailDomain}.`}
      />
      <AccessFields presets={presets} value={access} onChange={setAccess} />
    </FormScreen>
  );
}
