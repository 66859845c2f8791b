import { TextInput } from 'react-native';

import type { AppState, Services } from '../src/services/types';
import { createFakeAlerts } from './fakes/alerts';
import { createFakeFileSharing } from './fakes/fileSharing';
import { createEventSource, createFakeBiometrics, createMemoryStorage } from './fakes/device';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import { createFakeMedia } from './fakes/media';
import { createFakeWatchLink } from './fakes/watchLink';
import type { FakeSocketServer } from './FakeSocketServer';
import { SERVER_URL, type InMemoryServer } from './InMemoryServer';

export function createFakeServices(server: InMemoryServer, socketServer: FakeSocketServer) {
  return {
    settings: { defaultServerUrl: SERVER_URL, allowsHttpServer: false },
    deviceInfo: { name: 'Test phone', platform: 'ios', appVersion: '1.0.0 (1)' },
    fetch: server.fetch,
    createSocket: socketServer.createSocket,
    secureStore: createMemoryStorage(),
    storage: createMemoryStorage(),
    network: createEventSource<boolean>(),
    appState: createEventSource<AppState>(),
    appSwitcher: { setContentHidden: jest.fn(() => Promise.resolve()) },
    links: createEventSource<string>(),
    crashReporter: { reportError: jest.fn() },
    biometrics: createFakeBiometrics(),
    browserSignIn: { authorize: jest.fn<Promise<string | null>, [string]>() },
    DateTimePicker: FakeDateTimePicker,
    SheetTextInput: TextInput,
    alerts: createFakeAlerts(),
    fileSharing: createFakeFileSharing(),
    media: createFakeMedia(),
    watchLink: createFakeWatchLink(),
  } satisfies Services;
}
