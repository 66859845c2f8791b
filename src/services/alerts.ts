import type { components } from '../api/schema.gen';
import type { Unsubscribe } from './types';

export type Alert = components['schemas']['NotificationEvent'];
export type AlertTone = components['schemas']['Tone'];

export interface AlertPermission {
  /** `denied` can be changed only in the system settings. */
  status: 'granted' | 'denied' | 'undetermined';
  /** Critical alerts on iOS, Do Not Disturb access on Android. */
  canOverrideDoNotDisturb: boolean;
  /** An iOS build without the critical alerts entitlement has no setting that grants the override. */
  isOverrideUnsupported?: boolean;
  /** The app's sounds are off on iOS, or one of its audible channels is silent or blocked on Android. */
  isSoundOff?: boolean;
}

/** What the user did with a notification. */
export interface AlertResponse {
  alert: Alert;
  action: 'open' | 'acknowledge' | 'reply';
  /** The text of a reply. */
  text?: string;
}

export interface AlertsService {
  getPermission(): Promise<AlertPermission>;
  requestPermission(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  openDoNotDisturbSettings(): Promise<void>;
  /** Rejects when the build has no push credentials or the platform's push service is unreachable. */
  getPushToken(): Promise<string>;
  subscribeToTokenChanges(listener: () => void): Unsubscribe;
  /** Reports the pushes that arrive in the foreground. While there is a listener, the system stays silent. */
  subscribeToPushes(listener: (alert: Alert) => void): Unsubscribe;
  /**
   * Reports the response that launched the app, then every later one. A response can be reported again until the
   * promise of `listener` has resolved.
   */
  subscribeToResponses(listener: (response: AlertResponse) => Promise<void>): Unsubscribe;
  /** The alerts in the system's notification list. */
  listDeliveredAlerts(): Promise<Alert[]>;
  dismissAlerts(notificationIds: string[]): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /** Removes every delivered alert, the badge and an unreported response. */
  clearAll(): Promise<void>;
  /** Stops the tone that is playing, and plays `tone` even in silent mode. */
  playTone(tone: AlertTone): Promise<void>;
  stopTone(): void;
}
