import type { BiometricsService } from '../../src/services/types';

const SECRET_KEY = 'preview.biometricSecret';

/** localStorage `preview.biometrics` selects the outcome. Without it the preview has no biometric hardware. */
type BiometricMode = 'noHardware' | 'notEnrolled' | 'success' | 'cancelled' | 'failed' | 'invalidated';

function getMode(): BiometricMode {
  return (localStorage.getItem('preview.biometrics') as BiometricMode | null) ?? 'noHardware';
}

export const previewBiometrics: BiometricsService = {
  getAvailability() {
    const mode = getMode();
    return Promise.resolve(mode === 'noHardware' || mode === 'notEnrolled' ? mode : 'available');
  },
  storeSecret(secret) {
    const isAccepted = getMode() === 'success';
    if (isAccepted) localStorage.setItem(SECRET_KEY, secret);
    return Promise.resolve(isAccepted);
  },
  readSecret() {
    const mode = getMode();
    const secret = localStorage.getItem(SECRET_KEY);
    if (mode === 'cancelled' || mode === 'failed') return Promise.resolve({ status: mode });
    return Promise.resolve(mode === 'success' && secret ? { status: 'success', secret } : { status: 'invalidated' });
  },
  deleteSecret: () => Promise.resolve(localStorage.removeItem(SECRET_KEY)),
};
