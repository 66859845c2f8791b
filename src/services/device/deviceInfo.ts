import * as Application from 'expo-application';
import * as Device from 'expo-device';
import { Platform } from 'react-native';

import type { DeviceInfo } from '../types';

export function getDeviceInfo(): DeviceInfo {
  return {
    // Since iOS 16, Device.deviceName is the generic "iPhone" without a special entitlement.
    name: Device.modelName ?? 'Phone',
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: `${Application.nativeApplicationVersion} (${Application.nativeBuildVersion})`,
  };
}
