import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceAlerts } from './alerts';
import { createChannels } from './notificationChannels';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('./notificationChannels', () => ({ createChannels: jest.fn(), readChannelSettings: jest.fn() }));

const notifications = jest.mocked(Notifications);

function buildNotification(identifier: string, data: Record<string, unknown> | null) {
  return { request: { identifier, content: { data } } } as Notifications.Notification;
}

function setPermissions(permissions: object): void {
  notifications.getPermissionsAsync.mockResolvedValue(permissions as Notifications.NotificationPermissionsStatus);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('a push in the foreground', () => {
  const SYSTEM_BEHAVIOR = { shouldShowBanner: true, shouldPlaySound: true };

  function getBehavior() {
    return notifications.setNotificationHandler.mock.lastCall?.[0]?.handleNotification(buildNotification('', null));
  }

  test('rings through the system until the app subscribes', async () => {
    createDeviceAlerts();

    expect(await getBehavior()).toMatchObject(SYSTEM_BEHAVIOR);
  });

  test('is left to the app while it is subscribed', async () => {
    createDeviceAlerts().subscribeToPushes(jest.fn());

    expect(await getBehavior()).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false });
  });

  test('rings through the system again after the app unsubscribes', async () => {
    createDeviceAlerts().subscribeToPushes(jest.fn())();

    expect(await getBehavior()).toMatchObject(SYSTEM_BEHAVIOR);
  });

  test('is reported only when it comes from the Nocturn server', () => {
    const listener = jest.fn();
    createDeviceAlerts().subscribeToPushes(listener);

    for (const data of [null, { campaign: 'other' }, { notificationId: 'alert-1' }]) {
      notifications.addNotificationReceivedListener.mock.lastCall?.[0](buildNotification('slot-1', data));
    }

    expect(listener.mock.calls).toEqual([[{ notificationId: 'alert-1' }]]);
  });
});

describe('the response that launched the app', () => {
  function setLaunchResponse(actionIdentifier: string, userText?: string): void {
    const notification = buildNotification('slot-1', { notificationId: 'alert-1' });
    notifications.getLastNotificationResponse.mockReturnValue({ notification, actionIdentifier, userText });
  }

  test.each([
    ['expo.modules.notifications.actions.DEFAULT', undefined, 'open'],
    ['acknowledge', undefined, 'acknowledge'],
    ['reply', 'On it', 'reply'],
  ])('with the identifier %s and the text %s is the action %s', (actionIdentifier, text, action) => {
    setLaunchResponse(actionIdentifier, text);
    const listener = jest.fn(() => Promise.resolve());

    createDeviceAlerts().subscribeToResponses(listener);

    expect(listener).toHaveBeenCalledWith({ alert: { notificationId: 'alert-1' }, action, text });
  });

  test('is kept until the listener has stored it', () => {
    setLaunchResponse('acknowledge');

    createDeviceAlerts().subscribeToResponses(() => new Promise(() => undefined));

    expect(notifications.clearLastNotificationResponse).not.toHaveBeenCalled();
  });

  test('is cleared with its notification afterwards', async () => {
    setLaunchResponse('acknowledge');

    createDeviceAlerts().subscribeToResponses(() => Promise.resolve());

    await waitFor(() => expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith('slot-1'));
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('permission', () => {
  test.each([
    ['granted', true, 'granted'],
    ['denied', true, 'undetermined'],
    ['denied', false, 'denied'],
  ])('the status %s with canAskAgain %s is %s', async (status, canAskAgain, expectedStatus) => {
    setPermissions({ status, canAskAgain });

    expect(await createDeviceAlerts().getPermission()).toMatchObject({ status: expectedStatus });
  });

  test.each([
    [true, { canOverrideDoNotDisturb: true, isOverrideUnsupported: false }],
    [false, { canOverrideDoNotDisturb: false, isOverrideUnsupported: false }],
    [null, { canOverrideDoNotDisturb: false, isOverrideUnsupported: true }],
  ])('allowsCriticalAlerts %s on iOS is %j', async (allowsCriticalAlerts, expectedPermission) => {
    setPermissions({ status: 'granted', ios: { allowsCriticalAlerts } });

    expect(await createDeviceAlerts().getPermission()).toMatchObject(expectedPermission);
  });

  test('reading it on Android creates the channels', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    setPermissions({ status: 'denied' });

    await createDeviceAlerts().getPermission();

    expect(createChannels).toHaveBeenCalled();
  });
});

test('only a token that differs from the registered one is reported', async () => {
  const alerts = createDeviceAlerts();
  const listener = jest.fn();
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'ab12' });
  alerts.subscribeToTokenChanges(listener);
  await alerts.getPushToken();

  for (const data of ['ab12', 'cd34', 'cd34'])
    notifications.addPushTokenListener.mock.lastCall?.[0]({ type: 'ios', data });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('dismisses a notification by the id of its alert', async () => {
  notifications.getPresentedNotificationsAsync.mockResolvedValue([
    buildNotification('slot-1', { notificationId: 'alert-1' }),
    buildNotification('slot-2', { notificationId: 'alert-2' }),
  ]);

  await createDeviceAlerts().dismissAlerts(['alert-2']);

  expect(notifications.dismissNotificationAsync.mock.calls).toEqual([['slot-2']]);
});

test.each([
  ['ios', [[0]]],
  ['android', []],
] as const)('a badge count of 0 on %s makes the native calls %j', async (platform, expectedCalls) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createDeviceAlerts().setBadgeCount(0);

  expect(notifications.setBadgeCountAsync.mock.calls).toEqual(expectedCalls);
});
