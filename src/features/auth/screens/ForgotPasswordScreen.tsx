import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { setFormError } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { FieldError } from '../../../components/FieldError';
import { FormScreen } from '../../../components/FormScreen';
import { StackHeader } from '../../../components/StackHeader';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { EmailField } from '../components/EmailField';
import { NoticeScreen } from '../components/NoticeScreen';
import { StepIntro } from '../components/StepIntro';
import { emailSchema } from '../fieldSchemas';
import { connectToServer } from '../serverAddress';

const formSchema = z.object({ email: emailSchema });

const OUTCOMES = {
  sent: {
    icon: MailCheck,
    tone: 'success',
    title: 'Check your inbox',
    message: 'If that address has an account, a reset link is on its way. It works once, for 30 minutes.',
  },
  noMail: {
    icon: MailX,
    tone: 'warning',
    title: 'This server can’t send mail',
    message: 'Reset links go out by e-mail, which isn’t set up here. Ask your company admin.',
  },
} as const;

export function ForgotPasswordScreen({ route: { params } }: ScreenProps<'ForgotPassword'>) {
  const services = useServices();
  const [outcome, setOutcome] = useState<keyof typeof OUTCOMES>();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { email: params.email } });

  const submit = form.handleSubmit(async (body) => {
    try {
      const { client, instance } = await connectToServer(params.serverAddress, services);
      if (instance.mailConfigured) await client.POST('/auth/password-reset', { body });
      setOutcome(instance.mailConfigured ? 'sent' : 'noMail');
    } catch (error) {
      setFormError(form, error);
    }
  });

  if (outcome) return <NoticeScreen {...OUTCOMES[outcome]} />;
  return (
    <FormScreen
      header={<StackHeader />}
      footer={
        <ActionButton
          flex={1}
          label="Send reset link"
          isBusy={form.formState.isSubmitting}
          onPress={() => void submit()}
        />
      }
    >
      <StepIntro icon={KeyRound} title="Reset your password">
        We’ll e-mail you a link. Open it on this phone to choose a new password.
      </StepIntro>
      <EmailField
        control={form.control}
        name="email"
        label="Account e-mail"
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={() => void submit()}
      />
      <FieldError message={form.formState.errors.root?.message} />
    </FormScreen>
  );
}
