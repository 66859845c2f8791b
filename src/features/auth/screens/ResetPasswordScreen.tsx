import { markLinkRedeemed } from '../../../navigation/redeemedLink';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { LinkServerGate } from '../components/LinkServerGate';
import { NewPasswordForm } from '../components/NewPasswordForm';
import type { ConnectedServer } from '../serverAddress';

export function ResetPasswordScreen({ route: { params }, navigation }: ScreenProps<'ResetPassword'>) {
  const { storage } = useServices();

  async function resetPassword({ client, serverUrl }: ConnectedServer, password: string) {
    await client.POST('/auth/password-reset/confirm', { body: { token: params.token, password } });
    markLinkRedeemed(storage, params.token);
    navigation.popTo('SignIn', { serverUrl, message: 'Password changed. Sign in with the new one.' });
  }

  return (
    <LinkServerGate address={params.server}>
      {(server) => (
        <NewPasswordForm
          explanation="All your devices will be signed out, and get no alerts until you sign in again."
          savePassword={(password) => resetPassword(server, password)}
        />
      )}
    </LinkServerGate>
  );
}
