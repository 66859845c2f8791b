import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useApiClient } from '../../../api';
import { showErrorToast } from '../../../components/toast';
import { useServices } from '../../../services/ServicesContext';
import { getStepUpHeader, requestConfirmationSecret } from '../stepUp';
import { useAppLock } from './useAppLock';

export type BiometricFailure = 'invalidated' | 'failed';

/** The ways out of the lock screen. While `shouldPrompt` is true, each return to the foreground prompts once. */
export function useUnlock(shouldPrompt: boolean) {
  const appLock = useAppLock();
  const client = useApiClient();
  const { biometrics } = useServices();
  const appState = useStore(appLock.store, (state) => state.appState);
  const [biometricFailure, setBiometricFailure] = useState<BiometricFailure>();
  const hasPromptedRef = useRef(false);

  function unlockWithBiometrics(): Promise<void> {
    return biometrics.readSecret('Unlock Nocturn').then(({ status }) => {
      if (status === 'success') appLock.unlock();
      else if (status !== 'cancelled') setBiometricFailure(status);
    });
  }

  async function renewBiometricSecret(stepUpToken: string) {
    if ((await biometrics.getAvailability()) !== 'available') return;
    await appLock.enable(await requestConfirmationSecret(client, getStepUpHeader(stepUpToken)));
  }

  function unlockWithStepUp(stepUpToken: string) {
    appLock.unlock();
    if (biometricFailure !== 'invalidated') return;
    renewBiometricSecret(stepUpToken).catch((error: unknown) =>
      showErrorToast('Couldn’t renew biometric unlock', error),
    );
  }

  const promptOnce = useEffectEvent(() => {
    if (hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    if (shouldPrompt) void unlockWithBiometrics();
  });
  useEffect(() => {
    // The prompt itself makes an iOS app inactive, so only the background counts as leaving.
    if (appState === 'background') hasPromptedRef.current = false;
    if (appState === 'active') promptOnce();
  }, [appState]);

  return { biometricFailure, unlockWithBiometrics, unlockWithStepUp };
}
