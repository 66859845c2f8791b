import * as Notifications from 'expo-notifications';

import { TONE_NAMES } from '../tones';
import { createChannels, readChannelSettings } from './notificationChannels';

jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 },
  getNotificationChannelsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const { NONE, LOW, HIGH } = Notifications.AndroidImportance;

async function createChannelsById() {
  await createChannels();
  return Object.fromEntries(jest.mocked(Notifications.setNotificationChannelAsync).mock.calls);
}

function setExistingChannels(channels: Partial<Notifications.NotificationChannel>[]): void {
  jest
    .mocked(Notifications.getNotificationChannelsAsync)
    .mockResolvedValue(channels as Notifications.NotificationChannel[]);
}

test('creates every channel that the server can name', async () => {
  const audibleIds = ['normal', 'high', 'critical'].flatMap((urgency) =>
    TONE_NAMES.map((tone) => `${urgency}_${tone}`),
  );

  expect(Object.keys(await createChannelsById()).sort()).toEqual([...audibleIds, 'low'].sort());
});

test('a critical channel plays its tone on the alarm stream, through Do Not Disturb', async () => {
  expect((await createChannelsById()).critical_siren).toMatchObject({
    sound: 'tone_siren.wav',
    bypassDnd: true,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  });
});

test.each([
  [{ id: 'low', importance: LOW, sound: null }, false],
  [{ id: 'high_pulse', importance: HIGH, sound: 'custom' }, false],
  [{ id: 'high_pulse', importance: HIGH, sound: null }, true],
  [{ id: 'high_pulse', importance: NONE, sound: 'custom' }, true],
] as const)('isSoundOff for the channel %j is %s', async (channel, isSoundOff) => {
  setExistingChannels([channel]);

  expect(await readChannelSettings()).toMatchObject({ isSoundOff });
});

test.each([
  [[], false],
  [[true, false], false],
  [[true, true], true],
])('canOverrideDoNotDisturb for critical channels with bypassDnd %j is %s', async (values, canOverrideDoNotDisturb) => {
  setExistingChannels(values.map((bypassDnd, index) => ({ id: `critical_${TONE_NAMES[index]}`, bypassDnd })));

  expect(await readChannelSettings()).toMatchObject({ canOverrideDoNotDisturb });
});
