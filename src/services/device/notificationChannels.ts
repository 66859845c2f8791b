import {
  AndroidAudioUsage,
  AndroidImportance,
  getNotificationChannelsAsync,
  setNotificationChannelAsync,
  type NotificationChannelInput,
} from 'expo-notifications';

import type { AlertPermission } from '../alerts';
import { TONE_NAMES, TONES } from '../tones';

const AUDIBLE_URGENCIES: Record<string, NotificationChannelInput & { name: string }> = {
  normal: { name: 'Normal urgency', importance: AndroidImportance.DEFAULT },
  high: { name: 'High urgency', importance: AndroidImportance.HIGH, vibrationPattern: [0, 300, 150, 300] },
  critical: {
    name: 'Critical urgency',
    importance: AndroidImportance.MAX,
    vibrationPattern: [0, 600, 200, 600, 200, 600],
    bypassDnd: true,
    // The alarm stream is audible while the ringer is muted.
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
  },
};

/**
 * Creates the Android channels that the server names as `URGENCY_TONE`; a channel's sound cannot change later.
 * Android applies `bypassDnd` only while the app has Do Not Disturb access, so call this again after each return from
 * the system settings.
 */
export async function createChannels(): Promise<void> {
  const audibleChannels = Object.entries(AUDIBLE_URGENCIES).flatMap(([urgency, channel]) =>
    TONE_NAMES.map((tone) =>
      setNotificationChannelAsync(`${urgency}_${tone}`, {
        ...channel,
        name: `${channel.name} · ${TONES[tone].label}`,
        sound: `tone_${tone}.wav`,
      }),
    ),
  );
  await Promise.all([
    setNotificationChannelAsync('low', { name: 'Low urgency', importance: AndroidImportance.LOW, sound: null }),
    ...audibleChannels,
  ]);
}

/** Reads what the user has changed in the system settings. Android 7 has no channels. */
export async function readChannelSettings(): Promise<Omit<AlertPermission, 'status'>> {
  const channels = await getNotificationChannelsAsync();
  const listChannels = (urgency: string) => channels.filter(({ id }) => id.startsWith(`${urgency}_`));
  const criticalChannels = listChannels('critical');
  return {
    canOverrideDoNotDisturb: criticalChannels.length > 0 && criticalChannels.every(({ bypassDnd }) => bypassDnd),
    isSoundOff: Object.keys(AUDIBLE_URGENCIES)
      .flatMap(listChannels)
      .some(({ importance, sound }) => importance < AndroidImportance.DEFAULT || sound === null),
  };
}
