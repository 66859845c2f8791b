import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type { BiometricAvailability, BiometricReadResult, BiometricsService } from '../types';

const SECRET_KEY = 'biometricSecret';

// An entry that requires authentication cannot share a keychain service with entries that do not.
const OPTIONS = {
  keychainService: 'nocturn.biometric',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};

async function getAvailability(): Promise<BiometricAvailability> {
  if (!(await LocalAuthentication.hasHardwareAsync())) return 'noHardware';
  const level = await LocalAuthentication.getEnrolledLevelAsync();
  return level === LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG ? 'available' : 'notEnrolled';
}

// expo-secure-store has no error codes for prompts; both platforms name a cancellation in the message.
function isCancellation(error: unknown): boolean {
  return error instanceof Error && /cancel/i.test(error.message);
}

async function storeSecret(secret: string, promptMessage: string): Promise<boolean> {
  // Android prompts when it writes the entry. iOS prompts only on a read or an update.
  if (Platform.OS === 'ios') {
    const result = await LocalAuthentication.authenticateAsync({ promptMessage, disableDeviceFallback: true });
    if (!result.success) return false;
  }
  await deleteSecret();
  try {
    await SecureStore.setItemAsync(SECRET_KEY, secret, { ...OPTIONS, authenticationPrompt: promptMessage });
    return true;
  } catch (error) {
    if (isCancellation(error)) return false;
    throw error;
  }
}

async function readSecret(promptMessage: string): Promise<BiometricReadResult> {
  try {
    const secret = await SecureStore.getItemAsync(SECRET_KEY, { ...OPTIONS, authenticationPrompt: promptMessage });
    return secret === null ? { status: 'invalidated' } : { status: 'success', secret };
  } catch (error) {
    return { status: isCancellation(error) ? 'cancelled' : 'failed' };
  }
}

function deleteSecret(): Promise<void> {
  return SecureStore.deleteItemAsync(SECRET_KEY, OPTIONS);
}

export const deviceBiometrics: BiometricsService = { getAvailability, storeSecret, readSecret, deleteSecret };
