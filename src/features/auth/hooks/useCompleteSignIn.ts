import { useNavigation } from '@react-navigation/native';

import { createResponseError, type Schemas } from '../../../api';
import { useSessionManager } from '../../../api/contexts';

/** Returns a function that starts the session of a sign-in result, or asks for the two-step code first. */
export function useCompleteSignIn() {
  const navigation = useNavigation();
  const sessionManager = useSessionManager();

  return async function completeSignIn(serverUrl: string, email: string, result: Schemas['SignInResult']) {
    const { accessToken, refreshToken, confirmationSecret, totpToken } = result;
    if (totpToken) return navigation.navigate('TwoStepCode', { serverUrl, email, totpToken });
    if (!accessToken || !refreshToken) throw createResponseError(200, '');
    await sessionManager.signIn(serverUrl, { accessToken, refreshToken }, confirmationSecret);
  };
}
