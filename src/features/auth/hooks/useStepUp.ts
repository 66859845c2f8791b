import { useApiClient } from '../../../api';
import { useServices } from '../../../services/ServicesContext';
import { getStepUpHeader, requestStepUp } from '../stepUp';
import { openStepUpSheet } from '../store/stepUpRequest';
import { useIsBiometricUnlockEnabled } from './useAppLock';

/**
 * Returns a function that has the server confirm the user: by biometrics when they are on and succeed, otherwise by
 * password or corporate sign-in. It resolves to the step-up header, or to null when the user cancels.
 * `reason` names the action, such as "Sign out Pixel 9".
 */
export function useStepUp() {
  const client = useApiClient();
  const { biometrics } = useServices();
  const isBiometricUnlockEnabled = useIsBiometricUnlockEnabled();

  async function confirmWithBiometrics(reason: string): Promise<string | null> {
    if (!isBiometricUnlockEnabled) return null;
    const result = await biometrics.readSecret(reason);
    if (result.status !== 'success') return null;
    // The sheet is the fallback for every failure, and reports the cause if it fails too.
    return requestStepUp(client, { confirmationSecret: result.secret }).catch(() => null);
  }

  return async function confirmIdentity(reason: string) {
    const stepUpToken = (await confirmWithBiometrics(reason)) ?? (await openStepUpSheet(reason));
    return stepUpToken === null ? null : getStepUpHeader(stepUpToken);
  };
}
