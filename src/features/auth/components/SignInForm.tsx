import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/FieldError';
import { Column, Row } from '../../../components/Stack';
import { TextLink } from '../../../components/TextLink';
import { spacing } from '../../../theme';
import { useSignInForm } from '../hooks/useSignInForm';
import { formatServerUrl } from '../serverAddress';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { ServerAddressField } from './ServerAddressField';

interface SignInFormProps {
  serverUrl: string;
  email: string;
  onNoCompany: () => void;
}

export function SignInForm({ serverUrl, email, onNoCompany }: SignInFormProps) {
  const navigation = useNavigation();
  const { form, submitPassword, corporateSignIn } = useSignInForm(
    { serverUrl: formatServerUrl(serverUrl), email },
    onNoCompany,
  );
  const { control, formState } = form;

  async function openPasswordReset() {
    if (!(await form.trigger('serverUrl'))) return;
    navigation.navigate('ForgotPassword', {
      serverAddress: form.getValues('serverUrl'),
      email: form.getValues('email'),
    });
  }

  return (
    <Column gap="lg">
      <ServerAddressField control={control} />
      <EmailField
        control={control}
        name="email"
        label="Work e-mail"
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={control} name="password" label="Password" onSubmitEditing={() => void submitPassword()} />
      <FieldError message={formState.errors.root?.message} />
      <Column gap="lg" style={styles.actions}>
        <ActionButton label="Sign in" isBusy={formState.isSubmitting} onPress={() => void submitPassword()} />
        <Row gap="lg">
          <Divider style={styles.divider} />
          <AppText variant="label" color="textSecondary">
            or
          </AppText>
          <Divider style={styles.divider} />
        </Row>
        <ActionButton
          label="Use corporate account"
          icon={Building2}
          variant="outline"
          isBusy={corporateSignIn.isPending}
          onPress={() => corporateSignIn.mutate()}
        />
      </Column>
      <Row wrap style={styles.footer}>
        <AppText variant="label" color="textSecondary">
          No account? Ask your admin.
        </AppText>
        <TextLink label="Forgot password?" onPress={() => void openPasswordReset()} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { marginVertical: spacing.xs },
  divider: { flex: 1 },
  footer: { justifyContent: 'space-between' },
});
