import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage, invalidatePaths, useApiClient, type Schemas } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { ControlledField } from '../../../components/ControlledField';
import { FormScreen } from '../../../components/FormScreen';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { ListCard } from '../../../components/ListCard';
import { StackHeader } from '../../../components/StackHeader';
import { showToast } from '../../../components/toast';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { VERBATIM_INPUT_PROPS } from '../../../components/verbatimInput';
import { formatDateTime } from '../../../utils/formatTime';
import { StepIntro } from '../../auth/components/StepIntro';
import { AccountLinkBadge } from '../../integrations/components/AccountLinkBadge';
import { LinkedTokenActions } from './LinkedTokenActions';

const formSchema = z.object({
  apiToken: z.string().trim().min(1, 'Paste your Zabbix API token.').max(512, 'This is too long to be an API token.'),
});

export function PersonalTokenForm({ token }: { token: Schemas['PersonalToken'] }) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { apiToken: '' } });
  const hasToken = token.status !== 'not_linked';
  useDiscardGuard(form.formState.isDirty);

  const submit = form.handleSubmit(async (body) => {
    try {
      await client.PUT('/servers/{id}/personal-token', { params: { path: { id: token.serverId } }, body });
      await invalidatePaths(queryClient, ['/personal-tokens']);
      form.reset();
      showToast(`${token.serverName} linked`);
    } catch (error) {
      form.setError('apiToken', { message: getErrorMessage(error) });
    }
  });

  return (
    <FormScreen
      header={<StackHeader title={token.serverName} />}
      footer={
        <ActionButton
          flex={1}
          label={hasToken ? 'Replace token' : 'Link token'}
          isBusy={form.formState.isSubmitting}
          onPress={() => void submit()}
        />
      }
    >
      <ConnectionBanner />
      <StepIntro icon={KeyRound} title="Your Zabbix account">
        With your own API token, Zabbix records your acknowledgments under your name. Without it, they go through the
        company’s token.
      </StepIntro>
      <ListCard inset="text">
        <KeyValueRow label="Status" value={<AccountLinkBadge status={token.status} />} />
        {token.username !== '' && <KeyValueRow label="Zabbix user" value={token.username} />}
        {token.checkedAt !== null && <KeyValueRow label="Last checked" value={formatDateTime(token.checkedAt)} />}
      </ListCard>
      {hasToken && <LinkedTokenActions token={token} />}
      <ControlledField
        control={form.control}
        name="apiToken"
        label={hasToken ? 'New API token' : 'API token'}
        hint="Create one in Zabbix under User settings → API tokens."
        icon={KeyRound}
        secureTextEntry
        {...VERBATIM_INPUT_PROPS}
      />
    </FormScreen>
  );
}
