import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { preventScreenCaptureAsync } from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import * as WebBrowser from 'expo-web-browser';
import { AppState, Linking, Platform } from 'react-native';

import { deviceAppState } from './appState';
import { deviceAppSwitcher } from './appSwitcher';
import { deviceBrowserSignIn } from './browserSignIn';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { getDeviceInfo } from './deviceInfo';
import { deviceLinks } from './links';
import { createDeviceNetwork } from './network';
import { deviceSecureStore } from './secureStore';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-application', () => ({ nativeApplicationVersion: '1.2.0', nativeBuildVersion: '7' }));
jest.mock('expo-device', () => ({ modelName: 'Pixel 9' }));
jest.mock('expo-screen-capture', () => ({ preventScreenCaptureAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 5, setItemAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('tokens are stored so that a locked phone can read them', async () => {
  await deviceSecureStore.setItem('session', 'tokens');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'tokens', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test.each([
  [{ type: 'success', url: 'nocturn://auth/corporate?code=1' }, 'nocturn://auth/corporate?code=1'],
  [{ type: 'cancel' }, null],
])('the browser result %j resolves to %s', async (result, expectedUrl) => {
  jest.mocked(WebBrowser.openAuthSessionAsync).mockResolvedValue(result as WebBrowser.WebBrowserAuthSessionResult);

  expect(await deviceBrowserSignIn.authorize('https://login.acme.test')).toBe(expectedUrl);
});

test('the network service contacts no third-party host', () => {
  createDeviceNetwork();

  expect(jest.mocked(NetInfo.configure).mock.calls[0]?.[0].reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [['unknown'], []],
  [['none'], [false]],
  [['wifi', 'wifi'], []],
  [['wifi', 'cellular'], [true]],
  [
    ['wifi', 'none', 'wifi'],
    [false, true],
  ],
])('the network types %j are reported as %j', (types, expectedReports) => {
  const reports: boolean[] = [];
  createDeviceNetwork().subscribe((isConnected) => reports.push(isConnected));

  for (const type of types) {
    const isConnected = type === 'unknown' ? null : type !== 'none';
    jest.mocked(NetInfo.addEventListener).mock.calls[0]?.[0]({ type, isConnected } as NetInfoState);
  }

  expect(reports).toEqual(expectedReports);
});

test('the link that launched the app is reported', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('nocturn://security');
  const listener = jest.fn();

  deviceLinks.subscribe(listener);

  await waitFor(() => expect(listener).toHaveBeenCalledWith('nocturn://security'));
});

test('an unknown app state is not reported', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  deviceAppState.subscribe(listener);

  for (const state of ['unknown', 'background'] as const) addEventListener.mock.calls[0]?.[1](state);

  expect(listener.mock.calls).toEqual([['background']]);
});

test.each([
  ['android', 1],
  ['ios', 0],
] as const)(
  'hiding the app switcher content on %s blocks screen capture %i times',
  async (platform, expectedCallCount) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await deviceAppSwitcher.setContentHidden(true);

    expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test('the device info names the model and the build', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(getDeviceInfo()).toEqual({ name: 'Pixel 9', platform: 'android', appVersion: '1.2.0 (7)' });
});

test('the Android picker reports the value of the time dialog that follows the date dialog', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const dialogCalls = jest.mocked(DateTimePickerAndroid.open).mock.calls;
  const event = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
  const onChange = jest.fn();
  render(<DeviceDateTimePicker value={new Date(2026, 0, 1)} accessibilityLabel="From" onChange={onChange} />);

  fireEvent.press(screen.getByRole('button'));
  dialogCalls[0]?.[0].onValueChange?.(event, new Date(2026, 0, 5));
  dialogCalls[1]?.[0].onValueChange?.(event, new Date(2026, 0, 5, 3, 12));

  expect(onChange.mock.calls).toEqual([[new Date(2026, 0, 5, 3, 12)]]);
});
