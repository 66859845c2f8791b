import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage, invalidatePaths, useApiClient } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { ControlledField } from '../../../components/ControlledField';
import { ModalSheet } from '../../../components/ModalSheet';
import { useSheetCompletion } from '../../../components/useSheetCompletion';
import { displayNameSchema } from '../../auth/fieldSchemas';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';

const formSchema = z.object({ displayName: displayNameSchema });

export function DisplayNameSheet({ onClose }: { onClose: () => void }) {
  const { displayName, email } = useCurrentUser();
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { sheetProps, closeSheet } = useSheetCompletion(onClose);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { displayName } });

  const submit = form.handleSubmit(async (body) => {
    try {
      await client.PATCH('/me', { body });
      await invalidatePaths(queryClient, ['/me', '/colleagues', '/members']);
      closeSheet();
    } catch (error) {
      form.setError('displayName', { message: getErrorMessage(error) });
    }
  });

  return (
    <ModalSheet
      title="Edit name"
      hasUnsavedChanges={form.formState.isDirty}
      {...sheetProps}
      footer={<ActionButton flex={1} label="Save" isBusy={form.formState.isSubmitting} onPress={() => void submit()} />}
    >
      <ControlledField
        control={form.control}
        name="displayName"
        label="Your name"
        hint={`Colleagues see this name. You sign in as ${email}.`}
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={() => void submit()}
      />
    </ModalSheet>
  );
}
