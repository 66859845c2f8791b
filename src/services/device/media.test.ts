import { requestRecordingPermissionsAsync } from 'expo-audio';
import { requestCameraPermissionsAsync, type PermissionResponse } from 'expo-image-picker';

import { createDeviceMedia } from './media';

jest.mock('expo-audio', () => ({ RecordingPresets: {}, requestRecordingPermissionsAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: {},
}));

test.each([
  ['camera', true],
  ['microphone', false],
] as const)('with only the camera allowed, the %s permission is %s', async (permission, isGranted) => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true } as PermissionResponse);
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValue({ granted: false } as PermissionResponse);

  expect(await createDeviceMedia().requestPermission(permission)).toBe(isGranted);
});
