import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { useApi } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { ControlledField } from '../../../components/ControlledField';
import { FieldGroup } from '../../../components/FieldGroup';
import { FormScreen } from '../../../components/FormScreen';
import { getSeverityAppearance } from '../../../components/severity';
import { SeverityPicker } from '../../../components/SeverityPicker';
import { StackHeader } from '../../../components/StackHeader';
import { showErrorToast, showToast } from '../../../components/toast';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import type { ScreenProps } from '../../../navigation/types';
import { WebhookFormatPicker } from '../components/WebhookFormatPicker';
import { WebhookSecretSheet } from '../components/WebhookSecretSheet';
import { useRefreshIntegrations } from '../hooks/useIntegrationActions';
import { getWebhookFormValues, webhookFormSchema } from '../webhookForm';

export function WebhookEditorScreen({ navigation, route }: ScreenProps<'WebhookEditor'>) {
  const webhook = route.params?.webhook;
  const api = useApi();
  const refreshIntegrations = useRefreshIntegrations();
  const form = useForm({ resolver: zodResolver(webhookFormSchema), defaultValues: getWebhookFormValues(webhook) });
  const { control, formState } = form;
  const format = useWatch({ control, name: 'format' });
  const disableGuard = useDiscardGuard(formState.isDirty);

  const options = {
    onSuccess: refreshIntegrations,
    onError: (error: unknown) => showErrorToast('Couldn’t save the webhook', error),
  };
  const creation = api.useMutation('post', '/webhook-sources', options);
  const update = api.useMutation('put', '/webhook-sources/{id}', options);

  function closeEditor(sourceId: string) {
    disableGuard();
    showToast(webhook ? 'Webhook saved' : 'Webhook added');
    navigation.popTo('WebhookDetail', { sourceId });
  }

  const saveWebhook = form.handleSubmit(({ name, defaultSeverity, expectedIntervalMinutes }) => {
    const expectedIntervalSeconds = expectedIntervalMinutes && Math.round(expectedIntervalMinutes * 60);
    const body = { name, defaultSeverity, expectedIntervalSeconds };
    if (!webhook) return creation.mutate({ body: { ...body, format } });
    update.mutate({ params: { path: { id: webhook.id } }, body }, { onSuccess: () => closeEditor(webhook.id) });
  });

  return (
    <FormScreen
      header={<StackHeader title={webhook ? 'Edit webhook' : 'New webhook'} leadingButton="close" />}
      footer={
        <ActionButton
          label={webhook ? 'Save webhook' : 'Add webhook'}
          flex={1}
          isBusy={creation.isPending || update.isPending}
          onPress={() => void saveWebhook()}
        />
      }
    >
      <ConnectionBanner />
      <ControlledField control={control} name="name" label="Name" placeholder="Production Prometheus" />
      {!webhook && <WebhookFormatPicker value={format} onChange={(value) => form.setValue('format', value)} />}
      <Controller
        control={control}
        name="defaultSeverity"
        render={({ field }) => (
          <FieldGroup
            label="Default severity"
            hint={`An alert without a known severity counts as ${getSeverityAppearance(field.value).label}.`}
          >
            <SeverityPicker label="Default severity" value={field.value} onChange={field.onChange} />
          </FieldGroup>
        )}
      />
      <ControlledField
        control={control}
        name="expectedIntervalMinutes"
        label="Warn after this many silent minutes"
        placeholder="Never"
        keyboardType="number-pad"
        hint="For a sender with a regular signal, such as Prometheus’s Watchdog alert."
      />
      {creation.data && (
        <WebhookSecretSheet format={format} credentials={creation.data} onClose={() => closeEditor(creation.data.id)} />
      )}
    </FormScreen>
  );
}
