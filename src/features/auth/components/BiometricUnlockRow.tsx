import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';

import { useApiClient } from '../../../api';
import { ListRow } from '../../../components/ListRow';
import { showToast } from '../../../components/toast';
import { ToggleSwitch } from '../../../components/ToggleSwitch';
import type { BiometricAvailability } from '../../../services/types';
import { useAppLock, useIsBiometricUnlockEnabled } from '../hooks/useAppLock';
import { useBiometricAvailability } from '../hooks/useBiometricAvailability';
import { useConfirmedAction } from '../hooks/useConfirmedAction';
import { requestConfirmationSecret } from '../stepUp';

const SUBTITLES: Record<BiometricAvailability, string> = {
  available: 'After 5 min in the background',
  notEnrolled: 'Add a face or fingerprint in your phone’s settings',
  noHardware: 'Not available on this phone',
};

export function BiometricUnlockRow() {
  const appLock = useAppLock();
  const client = useApiClient();
  const isEnabled = useIsBiometricUnlockEnabled();
  const availability = useBiometricAvailability();

  const change = useConfirmedAction({
    reason: isEnabled ? 'Turn off biometric unlock' : 'Turn on biometric unlock',
    failureTitle: 'Couldn’t change biometric unlock',
    async runAction(header) {
      if (isEnabled) return appLock.disable();
      const isStored = await appLock.enable(await requestConfirmationSecret(client, header));
      if (!isStored) showToast('Biometric unlock is still off', { kind: 'info' });
    },
  });

  return (
    <ListRow
      icon={Fingerprint}
      tone="teal"
      title="Biometric unlock"
      subtitle={SUBTITLES[availability ?? 'available']}
      trailing={
        <ToggleSwitch
          label="Biometric unlock"
          value={isEnabled}
          disabled={change.isPending || (!isEnabled && availability !== 'available')}
          onChange={() => change.mutate()}
        />
      }
    />
  );
}
