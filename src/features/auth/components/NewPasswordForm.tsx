import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { setFormError } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { FieldError } from '../../../components/FieldError';
import { FormScreen } from '../../../components/FormScreen';
import { StackHeader } from '../../../components/StackHeader';
import { newPasswordSchema } from '../fieldSchemas';
import { PasswordField } from './PasswordField';
import { StepIntro } from './StepIntro';

const formSchema = z
  .object({ password: newPasswordSchema, repeatedPassword: z.string() })
  .refine(({ password, repeatedPassword }) => password === repeatedPassword, {
    path: ['repeatedPassword'],
    message: 'The passwords don’t match.',
  });

interface NewPasswordFormProps {
  explanation: string;
  savePassword: (password: string) => Promise<void>;
}

export function NewPasswordForm({ explanation, savePassword }: NewPasswordFormProps) {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { password: '', repeatedPassword: '' } });
  const submit = form.handleSubmit(({ password }) =>
    savePassword(password).catch((error: unknown) => setFormError(form, error)),
  );

  return (
    <FormScreen
      header={<StackHeader />}
      footer={
        <ActionButton
          flex={1}
          label="Save password"
          isBusy={form.formState.isSubmitting}
          onPress={() => void submit()}
        />
      }
    >
      <StepIntro icon={KeyRound} title="Choose a new password">
        {explanation}
      </StepIntro>
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label="New password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('repeatedPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="repeatedPassword"
        label="Repeat password"
        hint={undefined}
        onSubmitEditing={() => void submit()}
      />
      <FieldError message={form.formState.errors.root?.message} />
    </FormScreen>
  );
}
