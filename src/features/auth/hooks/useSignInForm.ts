import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { hasErrorCode, setFormError } from '../../../api';
import { NO_COMPANY_CODE } from '../../../api/Authorizer';
import { currentPasswordSchema, emailSchema } from '../fieldSchemas';
import { useSignIn } from './useSignIn';

const formSchema = z.object({
  serverUrl: z.string().trim().min(1, 'Enter your company’s Nocturn address.'),
  email: emailSchema,
  password: currentPasswordSchema,
});

export type SignInFormState = ReturnType<typeof useSignInForm>;

export function useSignInForm(initialValues: { serverUrl: string; email: string }, onNoCompany: () => void) {
  const { signInWithPassword, signInWithCorporateAccount } = useSignIn();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { ...initialValues, password: '' } });

  function handleError(error: unknown) {
    if (hasErrorCode(error, NO_COMPANY_CODE)) onNoCompany();
    else setFormError(form, error);
  }

  const submitPassword = form.handleSubmit(({ serverUrl, email, password }) =>
    signInWithPassword(serverUrl, email, password).catch(handleError),
  );

  const corporateSignIn = useMutation({
    async mutationFn() {
      form.clearErrors();
      if (!(await form.trigger(['serverUrl', 'email'], { shouldFocus: true }))) return;
      await signInWithCorporateAccount(form.getValues('serverUrl'), form.getValues('email').trim());
    },
    onError: handleError,
  });

  return { form, submitPassword, corporateSignIn };
}
