import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Alert, AlertPermission, AlertResponse, AlertsService } from '../alerts';
import { createChannels, readChannelSettings } from './notificationChannels';
import { createTonePlayer } from './tonePlayer';

const INCIDENT_CATEGORY = 'incident';

// Both actions open the app: a terminated app runs no listener for an action that stays in the background.
const INCIDENT_ACTIONS: Notifications.NotificationAction[] = [
  { identifier: 'acknowledge', buttonTitle: 'Acknowledge', options: { opensAppToForeground: true } },
  {
    identifier: 'reply',
    buttonTitle: 'Reply',
    textInput: { submitButtonTitle: 'Send', placeholder: 'Message' },
    options: { opensAppToForeground: true },
  },
];

/** Returns undefined for a notification that the Nocturn server did not send. */
function readAlert({ request }: Notifications.Notification): Alert | undefined {
  const { data } = request.content;
  return typeof data?.notificationId === 'string' ? (data as Alert) : undefined;
}

async function getPermission(): Promise<AlertPermission> {
  const isAndroid = Platform.OS === 'android';
  if (isAndroid) await createChannels();
  const { canAskAgain, status, ios } = await Notifications.getPermissionsAsync();
  // Android 13 reports "denied" before the first prompt, so canAskAgain decides.
  const statusWithoutGrant = canAskAgain ? 'undetermined' : 'denied';
  return {
    status: status === Notifications.PermissionStatus.GRANTED ? 'granted' : statusWithoutGrant,
    ...(isAndroid
      ? await readChannelSettings()
      : {
          canOverrideDoNotDisturb: ios?.allowsCriticalAlerts === true,
          isOverrideUnsupported: ios?.allowsCriticalAlerts === null,
          isSoundOff: ios?.allowsSound === false,
        }),
  };
}

function createTokenSource(): Pick<AlertsService, 'getPushToken' | 'subscribeToTokenChanges'> {
  let currentToken: string | undefined;
  return {
    async getPushToken() {
      currentToken = String((await Notifications.getDevicePushTokenAsync()).data);
      return currentToken;
    },
    subscribeToTokenChanges(listener) {
      // The event also fires for each getDevicePushTokenAsync call, which `listener` makes.
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (currentToken === undefined || data === currentToken) return;
        currentToken = String(data);
        listener();
      });
      return () => subscription.remove();
    },
  };
}

/** The system presents a push until the app can, which it cannot while it starts or loads the user. */
function setForegroundPresenter(presenter: 'system' | 'app'): void {
  const isSystem = presenter === 'system';
  const behavior = {
    shouldShowBanner: isSystem,
    shouldPlaySound: isSystem,
    shouldShowList: true,
    shouldSetBadge: false,
  };
  Notifications.setNotificationHandler({ handleNotification: () => Promise.resolve(behavior) });
}

function subscribeToPushes(listener: (alert: Alert) => void) {
  const subscription = Notifications.addNotificationReceivedListener((notification) => {
    const alert = readAlert(notification);
    if (alert) listener(alert);
  });
  setForegroundPresenter('app');
  return () => {
    setForegroundPresenter('system');
    subscription.remove();
  };
}

function subscribeToResponses(listener: (response: AlertResponse) => Promise<void>) {
  async function reportResponse({ notification, actionIdentifier, userText }: Notifications.NotificationResponse) {
    const alert = readAlert(notification);
    const action = actionIdentifier === 'acknowledge' || actionIdentifier === 'reply' ? actionIdentifier : 'open';
    if (alert) await listener({ alert, action, text: userText });
    Notifications.clearLastNotificationResponse();
    // Android keeps a notification after one of its actions.
    await Notifications.dismissNotificationAsync(notification.request.identifier);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener((event) => void reportResponse(event));
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) void reportResponse(launchResponse);
  return () => subscription.remove();
}

async function dismissAlerts(notificationIds: string[]): Promise<void> {
  for (const notification of await Notifications.getPresentedNotificationsAsync()) {
    const alert = readAlert(notification);
    if (alert && notificationIds.includes(alert.notificationId)) {
      await Notifications.dismissNotificationAsync(notification.request.identifier);
    }
  }
}

export function createDeviceAlerts(): AlertsService {
  void Notifications.setNotificationCategoryAsync(INCIDENT_CATEGORY, INCIDENT_ACTIONS);
  setForegroundPresenter('system');

  return {
    ...createTonePlayer(),
    ...createTokenSource(),
    getPermission,
    subscribeToPushes,
    subscribeToResponses,
    dismissAlerts,
    async requestPermission() {
      const ios = { allowAlert: true, allowBadge: true, allowSound: true, allowCriticalAlerts: true };
      await Notifications.requestPermissionsAsync({ ios });
    },
    openNotificationSettings: () => Linking.openSettings(),
    openDoNotDisturbSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.NOTIFICATION_POLICY_ACCESS_SETTINGS')
        : Linking.openSettings(),
    async listDeliveredAlerts() {
      return (await Notifications.getPresentedNotificationsAsync()).flatMap((item) => readAlert(item) ?? []);
    },
    async setBadgeCount(count) {
      // Android derives the badge from the delivered notifications, and a count of 0 would dismiss all of them.
      if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count);
    },
    async clearAll() {
      Notifications.clearLastNotificationResponse();
      await Promise.all([Notifications.dismissAllNotificationsAsync(), Notifications.setBadgeCountAsync(0)]);
    },
  };
}
