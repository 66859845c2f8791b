import { Asset } from 'expo-asset';

import type { Alert, AlertPermission, AlertResponse, AlertsService } from '../../src/services/alerts';
import { TONES } from '../../src/services/tones';

const PERMISSION_KEY = 'preview.notificationPermission';
const TOKEN_KEY = 'preview.pushToken';
const PLAYED_TONES_KEY = 'preview.playedTones';
const FEED_INTERVAL_MS = 1_500;

function getStatus(): AlertPermission['status'] {
  return (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as AlertPermission['status'];
}

function grantPermission(): Promise<void> {
  localStorage.setItem(PERMISSION_KEY, 'granted');
  return Promise.resolve();
}

/** Stands in for a visit to the system settings in which the user allows everything. */
async function simulateSettingsVisit(): Promise<void> {
  await grantPermission();
  for (const detail of ['background', 'active']) dispatchEvent(new CustomEvent('preview:appState', { detail }));
}

async function takePushes(): Promise<Alert[]> {
  const token = localStorage.getItem(TOKEN_KEY);
  if (token === null || !navigator.onLine) return [];
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL || location.origin;
  const response = await fetch(`${serverUrl}/dev/push-feed/${token}`, { method: 'POST' }).catch(() => undefined);
  return response?.ok ? ((await response.json()) as Alert[]) : [];
}

/**
 * Collects pushes from the development server's recorder. localStorage holds the permission under
 * `preview.notificationPermission` and the played tones under `preview.playedTones`.
 * `dispatchEvent(new CustomEvent('preview:alertResponse', { detail }))` acts on a notification.
 */
export function createPreviewAlerts(): AlertsService {
  let audio: HTMLAudioElement | undefined;
  return {
    getPermission: () => Promise.resolve({ status: getStatus(), canOverrideDoNotDisturb: getStatus() === 'granted' }),
    requestPermission: grantPermission,
    openNotificationSettings: simulateSettingsVisit,
    openDoNotDisturbSettings: simulateSettingsVisit,
    getPushToken() {
      const token = localStorage.getItem(TOKEN_KEY) ?? Math.random().toString(16).slice(2);
      localStorage.setItem(TOKEN_KEY, token);
      return Promise.resolve(token);
    },
    subscribeToTokenChanges: () => () => undefined,
    subscribeToPushes(listener) {
      const reportPushes = async () => (await takePushes()).forEach((alert) => listener(alert));
      const timer = setInterval(() => void reportPushes(), FEED_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    subscribeToResponses(listener) {
      const handleEvent = (event: Event) => void listener((event as CustomEvent<AlertResponse>).detail);
      addEventListener('preview:alertResponse', handleEvent);
      return () => removeEventListener('preview:alertResponse', handleEvent);
    },
    listDeliveredAlerts: () => Promise.resolve([]),
    dismissAlerts: () => Promise.resolve(),
    setBadgeCount: () => Promise.resolve(),
    clearAll: () => Promise.resolve(),
    async playTone(tone) {
      localStorage.setItem(PLAYED_TONES_KEY, `${localStorage.getItem(PLAYED_TONES_KEY) ?? ''} ${tone}`.trim());
      audio?.pause();
      audio = new Audio(Asset.fromModule(TONES[tone].asset).uri);
      // A browser refuses to play before the first interaction with the page, and rejects on a later pause.
      await audio.play().catch(() => undefined);
    },
    stopTone: () => audio?.pause(),
  };
}
