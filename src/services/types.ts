import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { AlertsService } from './alerts';
import type { FileSharingService } from './fileSharing';
import type { MediaService } from './media';
import type { WatchLinkService } from './watchLink';

export type Unsubscribe = () => void;

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DeviceStorage extends KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
}

export type SocketTransport = Pick<WebSocket, 'onmessage' | 'onclose' | 'send' | 'close'>;

export interface NetworkService {
  /** Reports a start without a network, then each change of network, such as from Wi-Fi to mobile data. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

/** `inactive` is iOS only: the app switcher, a system prompt or the notification centre is on top. */
export type AppState = 'active' | 'inactive' | 'background';

export interface AppStateService {
  subscribe(listener: (state: AppState) => void): Unsubscribe;
}

export interface AppSwitcherService {
  /** Blanks the app in Android's app switcher, whose snapshot is taken before the app can draw a cover. */
  setContentHidden(isHidden: boolean): Promise<void>;
}

export interface LinkService {
  /** Reports the URL that launched the app, then every URL opened while it runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export type BiometricAvailability = 'available' | 'notEnrolled' | 'noHardware';

export type BiometricReadResult =
  | { status: 'success'; secret: string }
  /** `invalidated`: the enrolled biometrics changed, so the OS discarded the secret. */
  | { status: 'cancelled' | 'invalidated' | 'failed' };

export interface BiometricsService {
  getAvailability(): Promise<BiometricAvailability>;
  /** Prompts for biometrics and stores `secret` behind them. Resolves to false when the prompt does not succeed. */
  storeSecret(secret: string, promptMessage: string): Promise<boolean>;
  readSecret(promptMessage: string): Promise<BiometricReadResult>;
  deleteSecret(): Promise<void>;
}

export interface BrowserSignInService {
  /** Opens `authorizationUrl` in the system browser. Resolves to the callback URL, or to null when dismissed. */
  authorize(authorizationUrl: string): Promise<string | null>;
}

export interface DeviceInfo {
  name: string;
  platform: 'ios' | 'android';
  appVersion: string;
}

export interface DateTimePickerProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  onChange: (date: Date) => void;
}

export interface BuildSettings {
  defaultServerUrl: string;
  allowsHttpServer: boolean;
}

/** Everything that depends on the device. The entry point chooses the implementations. */
export interface Services {
  settings: BuildSettings;
  deviceInfo: DeviceInfo;
  fetch: (request: Request) => Promise<Response>;
  createSocket: (url: string, protocols: string[]) => SocketTransport;
  secureStore: KeyValueStore;
  storage: DeviceStorage;
  network: NetworkService;
  appState: AppStateService;
  appSwitcher: AppSwitcherService;
  links: LinkService;
  crashReporter: CrashReporter;
  biometrics: BiometricsService;
  browserSignIn: BrowserSignInService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  alerts: AlertsService;
  fileSharing: FileSharingService;
  media: MediaService;
  watchLink: WatchLinkService;
}
