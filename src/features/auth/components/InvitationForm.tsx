import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { setFormError, type Schemas } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { ControlledField } from '../../../components/ControlledField';
import { FieldError } from '../../../components/FieldError';
import { FormScreen } from '../../../components/FormScreen';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { ListCard } from '../../../components/ListCard';
import { StackHeader } from '../../../components/StackHeader';
import { markLinkRedeemed } from '../../../navigation/redeemedLink';
import { useServices } from '../../../services/ServicesContext';
import { displayNameSchema, MIN_PASSWORD_LENGTH, newPasswordSchema } from '../fieldSchemas';
import { useSignIn } from '../hooks/useSignIn';
import { ROLE_LABELS } from '../roles';
import { getServerHost, type ConnectedServer } from '../serverAddress';
import { PasswordField } from './PasswordField';
import { StepIntro } from './StepIntro';

interface InvitationFormProps {
  server: ConnectedServer;
  token: string;
  invitation: Schemas['InvitationPreview'];
}

function createFormSchema(isPasswordRequired: boolean) {
  const password = isPasswordRequired ? newPasswordSchema : newPasswordSchema.or(z.literal(''));
  return z.object({ displayName: displayNameSchema, password });
}

export function InvitationForm({ server: { client, serverUrl }, token, invitation }: InvitationFormProps) {
  const { email, companyName, role, allowedSignIn } = invitation;
  const navigation = useNavigation();
  const { storage } = useServices();
  const { signInWithPassword } = useSignIn();
  const form = useForm({
    resolver: zodResolver(createFormSchema(allowedSignIn === 'local')),
    defaultValues: { displayName: '', password: '' },
  });

  function openSignIn(message: string) {
    navigation.navigate('SignIn', { serverUrl, email, message }, { pop: true });
  }

  const submit = form.handleSubmit(async ({ displayName, password }) => {
    try {
      await client.POST('/invitations/accept', { body: { token, displayName, password: password || undefined } });
    } catch (error) {
      return setFormError(form, error);
    }
    markLinkRedeemed(storage, token);
    if (password === '') return openSignIn('You’ve joined. Continue with your corporate account.');
    // The link is used up by now, so a failed sign-in continues on the sign-in screen.
    await signInWithPassword(serverUrl, email, password).catch(() => openSignIn('You’ve joined. Sign in to continue.'));
  });

  return (
    <FormScreen
      header={<StackHeader />}
      footer={
        <ActionButton
          flex={1}
          label="Accept invitation"
          isBusy={form.formState.isSubmitting}
          onPress={() => void submit()}
        />
      }
    >
      <StepIntro icon={UserRoundPlus} title={`Join ${companyName}`}>
        Set up your account to get started.
      </StepIntro>
      <ListCard inset="text">
        <KeyValueRow label="E-mail" value={email} />
        <KeyValueRow label="Role" value={ROLE_LABELS[role]} />
        <KeyValueRow label="Server" value={getServerHost(serverUrl)} />
      </ListCard>
      <ControlledField
        control={form.control}
        name="displayName"
        label="Your name"
        icon={UserRound}
        autoCapitalize="words"
        autoComplete="name"
      />
      {allowedSignIn !== 'corporate' && (
        <PasswordField
          isNew
          control={form.control}
          name="password"
          label="Choose a password"
          {...(allowedSignIn === 'both' && {
            hint: `At least ${MIN_PASSWORD_LENGTH} characters. Leave it empty to use only your corporate account.`,
          })}
          onSubmitEditing={() => void submit()}
        />
      )}
      <FieldError message={form.formState.errors.root?.message} />
    </FormScreen>
  );
}
