import { requestRecordingPermissionsAsync } from 'expo-audio';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

import type { MediaService } from '../media';
import { deviceMediaAudio } from './mediaAudio';
import { deviceMediaFiles } from './mediaFiles';
import { deviceMediaPickers } from './mediaPickers';

const permissionRequests = { camera: requestCameraPermissionsAsync, microphone: requestRecordingPermissionsAsync };

export function createDeviceMedia(): MediaService {
  return {
    ...deviceMediaFiles,
    ...deviceMediaPickers,
    ...deviceMediaAudio,
    requestPermission: async (permission) => (await permissionRequests[permission]()).granted,
    openSettings: () => Linking.openSettings(),
  };
}
