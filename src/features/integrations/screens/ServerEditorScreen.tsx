import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { setFormError, useApi } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { ControlledField } from '../../../components/ControlledField';
import { FieldError } from '../../../components/FieldError';
import { FieldGroup } from '../../../components/FieldGroup';
import { FormScreen } from '../../../components/FormScreen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StackHeader } from '../../../components/StackHeader';
import { showToast } from '../../../components/toast';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import type { ScreenProps } from '../../../navigation/types';
import { ConnectionTestBanner } from '../components/ConnectionTestBanner';
import { DirectConnectionFields } from '../components/DirectConnectionFields';
import { useRefreshIntegrations } from '../hooks/useIntegrationActions';
import { MODE_LABELS } from '../linkStatus';
import { getServerFormValues, serverFormSchema } from '../serverForm';

const MODE_OPTIONS = (['direct', 'connector'] as const).map((value) => ({ value, label: MODE_LABELS[value] }));

const MODE_HINTS = {
  direct: 'Nocturn’s server calls the Zabbix API.',
  connector: 'For a closed network. A small program beside Zabbix calls out to Nocturn and keeps the API token.',
};

export function ServerEditorScreen({ navigation, route }: ScreenProps<'ServerEditor'>) {
  const server = route.params?.server;
  const api = useApi();
  const refreshIntegrations = useRefreshIntegrations();
  const form = useForm({ resolver: zodResolver(serverFormSchema), defaultValues: getServerFormValues(server) });
  const { control, formState } = form;
  const [mode, url, apiToken, caCertificate] = useWatch({
    control,
    name: ['mode', 'url', 'apiToken', 'caCertificate'],
  });
  const disableGuard = useDiscardGuard(formState.isDirty);

  const onError = (error: unknown) => setFormError(form, error);
  const connectionTest = api.useMutation('post', '/connection-tests', { onError });
  const creation = api.useMutation('post', '/servers', { onError, onSuccess: ({ id }) => closeEditor(id) });
  const update = api.useMutation('patch', '/servers/{id}', { onError, onSuccess: ({ id }) => closeEditor(id) });

  // A test result describes only the values that it was run with.
  const resetConnectionTest = connectionTest.reset;
  useEffect(() => resetConnectionTest(), [resetConnectionTest, mode, url, apiToken, caCertificate]);

  function closeEditor(serverId: string) {
    refreshIntegrations();
    disableGuard();
    showToast(server ? 'Server saved' : 'Server added');
    navigation.popTo('ServerDetail', { serverId });
  }

  function testConnection() {
    Keyboard.dismiss();
    form.clearErrors();
    connectionTest.mutate({ body: { url, apiToken, caCertificate, serverId: server?.id } });
  }

  const saveServer = form.handleSubmit((body) => {
    Keyboard.dismiss();
    resetConnectionTest();
    if (server) update.mutate({ params: { path: { id: server.id } }, body });
    else creation.mutate({ body });
  });

  const footer = (
    <>
      {mode === 'direct' && (
        <ActionButton
          label="Test"
          variant="secondary"
          flex={1}
          isBusy={connectionTest.isPending}
          onPress={testConnection}
        />
      )}
      <ActionButton
        label={server ? 'Save server' : 'Add server'}
        flex={2}
        isBusy={creation.isPending || update.isPending}
        onPress={() => void saveServer()}
      />
    </>
  );

  return (
    <FormScreen
      header={<StackHeader title={server ? 'Edit server' : 'New server'} leadingButton="close" />}
      footer={footer}
    >
      <ConnectionBanner />
      {connectionTest.data && <ConnectionTestBanner result={connectionTest.data} />}
      <FieldError message={formState.errors.root?.message} />
      <ControlledField control={control} name="name" label="Name" placeholder="Zabbix Frankfurt" />
      <FieldGroup label="Connection" hint={MODE_HINTS[mode]} error={formState.errors.mode?.message}>
        <Controller
          control={control}
          name="mode"
          render={({ field }) => (
            <SegmentedControl label="Connection" options={MODE_OPTIONS} value={field.value} onChange={field.onChange} />
          )}
        />
      </FieldGroup>
      {mode === 'direct' && <DirectConnectionFields control={control} hasSavedToken={server?.mode === 'direct'} />}
      <ControlledField
        control={control}
        name="pollIntervalSeconds"
        label="Seconds between polls"
        keyboardType="number-pad"
      />
    </FormScreen>
  );
}
