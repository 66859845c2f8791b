import { useMutation } from '@tanstack/react-query';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import { useState } from 'react';

import { useSessionState } from '../../../api/contexts';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyStateView } from '../../../components/EmptyStateView';
import { FieldError } from '../../../components/FieldError';
import { ModalSheet } from '../../../components/ModalSheet';
import { showToast } from '../../../components/toast';
import { useSheetCompletion } from '../../../components/useSheetCompletion';
import { useAppLock } from '../hooks/useAppLock';
import { useBiometricAvailability } from '../hooks/useBiometricAvailability';

function BiometricSetupSheet({ confirmationSecret }: { confirmationSecret: string }) {
  const appLock = useAppLock();
  const availability = useBiometricAvailability();
  const [isDismissed, setIsDismissed] = useState(false);
  const dismissSheet = () => setIsDismissed(true);
  const { sheetProps, closeSheet } = useSheetCompletion(dismissSheet);
  const setup = useMutation({
    mutationFn: () => appLock.enable(confirmationSecret),
    onSuccess(isEnabled) {
      if (!isEnabled) return;
      showToast('Biometric unlock is on');
      closeSheet();
    },
  });
  // Enrolling biometrics later in the session must not bring up the offer, which asks for no password.
  if (availability !== undefined && availability !== 'available' && !isDismissed) dismissSheet();
  if (isDismissed || availability === undefined) return null;

  return (
    <ModalSheet
      title="Use biometric unlock?"
      {...sheetProps}
      footer={
        <>
          <ActionButton flex={1} label="Not now" variant="secondary" onPress={closeSheet} />
          <ActionButton flex={2} label="Turn on" isBusy={setup.isPending} onPress={() => setup.mutate()} />
        </>
      }
    >
      <EmptyStateView
        isCompact
        icon={Fingerprint}
        tone="teal"
        title="Keep incidents and chats private"
        message="Nocturn locks after 5 minutes in the background and opens with your face or fingerprint. Alerts still ring."
      />
      {setup.isError && (
        <FieldError message="Biometrics aren’t available right now. You can turn them on later in Security." />
      )}
    </ModalSheet>
  );
}

/** Offers biometric unlock once, directly after a sign-in. */
export function BiometricSetupPrompt() {
  const state = useSessionState();
  const confirmationSecret = state.status === 'signedIn' ? state.confirmationSecret : undefined;
  return confirmationSecret ? <BiometricSetupSheet confirmationSecret={confirmationSecret} /> : null;
}
