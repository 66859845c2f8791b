import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { invalidatePaths, setFormError, useApiClient, type Schemas } from '../../../api';
import { showToast } from '../../../components/toast';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { useStepUp } from '../../auth/hooks/useStepUp';

const formSchema = z.object({
  allowedSignIn: z.enum(['local', 'both', 'corporate']),
  issuer: z.string().trim().max(500, 'This address is too long.'),
  clientId: z.string().trim().max(500, 'This client ID is too long.'),
  clientSecret: z.string().trim().max(2000, 'This secret is too long.'),
});

export type SignInSettingsFormState = ReturnType<typeof useSignInSettingsForm>['form'];

export function useSignInSettingsForm({ allowedSignIn, issuer, clientId }: Schemas['SignInSettings']) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const confirmIdentity = useStepUp();
  const form = useForm({
    resolver: zodResolver(formSchema),
    values: { allowedSignIn, issuer, clientId, clientSecret: '' },
  });
  useDiscardGuard(form.formState.isDirty);

  const submit = form.handleSubmit(async ({ clientSecret, ...values }) => {
    const header = await confirmIdentity('Change how your company signs in');
    if (!header) return;
    try {
      await client.PUT('/company/sign-in', {
        params: { header },
        body: { ...values, clientSecret: clientSecret || undefined },
      });
      await invalidatePaths(queryClient, ['/company/sign-in', '/me']);
      form.reset();
      showToast('Sign-in settings saved');
    } catch (error) {
      setFormError(form, error);
    }
  });

  return { form, submit };
}
