import AsyncStorage from '@react-native-async-storage/async-storage';
import { TextInput } from 'react-native';

import type { Services } from '../src/services/types';
import { createPreviewAlerts } from './standIns/alerts';
import { previewBiometrics } from './standIns/biometrics';
import { createPreviewBrowserSignIn } from './standIns/browserSignIn';
import { createPreviewFileSharing } from './standIns/fileSharing';
import { previewAppState, previewLinks, previewNetwork } from './standIns/deviceEvents';
import { createPreviewMedia } from './standIns/media';
import { PreviewDateTimePicker } from './standIns/PreviewDateTimePicker';
import { createPreviewWatchLink } from './standIns/watchLink';

export function createPreviewServices(): Services {
  const defaultServerUrl = process.env.EXPO_PUBLIC_SERVER_URL || location.origin;
  return {
    settings: { defaultServerUrl, allowsHttpServer: true },
    deviceInfo: {
      name: localStorage.getItem('preview.deviceName') ?? 'Browser preview',
      platform: 'ios',
      appVersion: '1.0.0 (preview)',
    },
    fetch: (request) => fetch(request),
    createSocket: (url, protocols) => new WebSocket(url, protocols),
    secureStore: AsyncStorage,
    storage: AsyncStorage,
    network: previewNetwork,
    appState: previewAppState,
    appSwitcher: { setContentHidden: () => Promise.resolve() },
    links: previewLinks,
    crashReporter: { reportError: (error) => console.error(error) },
    biometrics: previewBiometrics,
    browserSignIn: createPreviewBrowserSignIn(defaultServerUrl),
    DateTimePicker: PreviewDateTimePicker,
    SheetTextInput: TextInput,
    alerts: createPreviewAlerts(),
    fileSharing: createPreviewFileSharing(),
    media: createPreviewMedia(),
    watchLink: createPreviewWatchLink(),
  };
}
