import * as Notifications from 'expo-notifications';

import { createDeviceAlerts } from './alerts';
import { readChannelSettings } from './notificationChannels';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 },
  addNotificationReceivedListener: () => ({ remove: jest.fn() }),
  getNotificationChannelsAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const { NONE, LOW, HIGH } = Notifications.AndroidImportance;

function getForegroundBehavior() {
  const handler = jest.mocked(Notifications.setNotificationHandler).mock.lastCall?.[0];
  return handler?.handleNotification({} as Notifications.Notification);
}

test('the system rings for a foreground push unless the app is subscribed', async () => {
  const alerts = createDeviceAlerts();
  expect(await getForegroundBehavior()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });

  const unsubscribe = alerts.subscribeToPushes(jest.fn());
  expect(await getForegroundBehavior()).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false });

  unsubscribe();
  expect(await getForegroundBehavior()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test.each([
  [{ id: 'low', importance: LOW, sound: null }, false],
  [{ id: 'high_pulse', importance: HIGH, sound: 'custom' }, false],
  [{ id: 'high_pulse', importance: HIGH, sound: null }, true],
  [{ id: 'high_pulse', importance: NONE, sound: 'custom' }, true],
])('isSoundOff for the Android channel %j is %s', async (channel, isSoundOff) => {
  jest
    .mocked(Notifications.getNotificationChannelsAsync)
    .mockResolvedValue([channel as Notifications.NotificationChannel]);

  expect(await readChannelSettings()).toMatchObject({ isSoundOff });
});
