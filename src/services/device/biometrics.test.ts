import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { deviceBiometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  hasHardwareAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const localAuthentication = jest.mocked(LocalAuthentication);
const secureStore = jest.mocked(SecureStore);

beforeEach(() => jest.resetAllMocks());

test.each([
  [false, LocalAuthentication.SecurityLevel.SECRET, 'noHardware'],
  [true, LocalAuthentication.SecurityLevel.SECRET, 'notEnrolled'],
  [true, LocalAuthentication.SecurityLevel.BIOMETRIC_WEAK, 'notEnrolled'],
  [true, LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG, 'available'],
])('hasHardware %s with security level %i is %s', async (hasHardware, level, expectedAvailability) => {
  localAuthentication.hasHardwareAsync.mockResolvedValue(hasHardware);
  localAuthentication.getEnrolledLevelAsync.mockResolvedValue(level);

  expect(await deviceBiometrics.getAvailability()).toBe(expectedAvailability);
});

test('iOS stores nothing when the prompt fails', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  localAuthentication.authenticateAsync.mockResolvedValue({ success: false, error: 'lockout' });

  expect(await deviceBiometrics.storeSecret('secret', 'Turn on')).toBe(false);
  expect(secureStore.setItemAsync).not.toHaveBeenCalled();
});

test('Android prompts only through the secure store', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await deviceBiometrics.storeSecret('secret', 'Turn on');

  expect(localAuthentication.authenticateAsync).not.toHaveBeenCalled();
  expect(secureStore.setItemAsync.mock.calls[0]?.[2]).toMatchObject({ requireAuthentication: true });
});

test('a discarded secret reads as invalidated', async () => {
  secureStore.getItemAsync.mockResolvedValue(null);

  expect(await deviceBiometrics.readSecret('Unlock')).toEqual({ status: 'invalidated' });
});

test.each([
  ['User canceled the operation.', 'cancelled'],
  ['User canceled the authentication. Cancel', 'cancelled'],
  ['Lockout. Too many attempts.', 'failed'],
])('the read error %j is %s', async (message, status) => {
  secureStore.getItemAsync.mockRejectedValue(new Error(message));

  expect(await deviceBiometrics.readSecret('Unlock')).toEqual({ status });
});
