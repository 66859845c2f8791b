import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '../types';
import { createDeviceAlerts } from './alerts';
import { deviceAppState } from './appState';
import { deviceAppSwitcher } from './appSwitcher';
import { deviceBiometrics } from './biometrics';
import { deviceBrowserSignIn } from './browserSignIn';
import { startCrashReporter } from './crashReporter';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { getDeviceInfo } from './deviceInfo';
import { createDeviceFileSharing } from './fileSharing';
import { deviceLinks } from './links';
import { createDeviceMedia } from './media';
import { createDeviceNetwork } from './network';
import { deviceSecureStore } from './secureStore';
import { createDeviceWatchLink } from './watchLink';

export function createDeviceServices(): Services {
  // Bugsnag uses NetInfo, so NetInfo must be configured first.
  const network = createDeviceNetwork();
  return {
    crashReporter: startCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
    settings: { defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '', allowsHttpServer: __DEV__ },
    deviceInfo: getDeviceInfo(),
    fetch: (request) => fetch(request),
    createSocket: (url, protocols) => new WebSocket(url, protocols),
    secureStore: deviceSecureStore,
    storage: AsyncStorage,
    network,
    appState: deviceAppState,
    appSwitcher: deviceAppSwitcher,
    links: deviceLinks,
    biometrics: deviceBiometrics,
    browserSignIn: deviceBrowserSignIn,
    DateTimePicker: DeviceDateTimePicker,
    // The library types its ref as gesture-handler's TextInput, which wraps React Native's.
    SheetTextInput: BottomSheetTextInput as Services['SheetTextInput'],
    alerts: createDeviceAlerts(),
    fileSharing: createDeviceFileSharing(),
    media: createDeviceMedia(),
    watchLink: createDeviceWatchLink(),
  };
}
