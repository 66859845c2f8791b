import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import { createTonePlayer } from './tonePlayer';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({ play: jest.fn(), pause: jest.fn(), remove: jest.fn(), release: jest.fn() })),
  setAudioModeAsync: jest.fn(),
}));

const listPlayers = () => jest.mocked(createAudioPlayer).mock.results.map(({ value }) => value as AudioPlayer);

beforeEach(() => jest.clearAllMocks());

test('a tone plays in silent mode', async () => {
  await createTonePlayer().playTone('siren');

  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  expect(listPlayers()[0]?.play).toHaveBeenCalled();
});

test('the second of two simultaneous tones replaces the first', async () => {
  const { playTone } = createTonePlayer();

  await Promise.all([playTone('chime'), playTone('siren')]);

  expect(listPlayers().map(({ release }) => jest.mocked(release).mock.calls.length)).toEqual([1, 0]);
});

test('a second stop does not use the released player', async () => {
  const { playTone, stopTone } = createTonePlayer();
  await playTone('siren');

  stopTone();
  stopTone();

  expect(listPlayers()[0]?.pause).toHaveBeenCalledTimes(1);
});
