import { renderHook } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { deviceMediaAudio } from './mediaAudio';
import { createTonePlayer } from './tonePlayer';

const mockPlayer = {
  id: 'player-1',
  addListener: () => ({ remove: jest.fn() }),
  seekTo: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};
const mockRecorder = { getStatus: jest.fn(), prepareToRecordAsync: jest.fn(), record: jest.fn() };

jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  createAudioPlayer: () => mockPlayer,
  useAudioRecorder: () => mockRecorder,
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: jest.fn(),
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const createPlayer = () => deviceMediaAudio.createPlayer('file:///note.m4a', jest.fn());

beforeEach(() => jest.clearAllMocks());

test('seeks to the exact position in seconds', async () => {
  await createPlayer().playFrom(1500);

  expect(mockPlayer.seekTo).toHaveBeenCalledWith(1.5, 0, 0);
});

test('a player that is released during its seek does not start', async () => {
  const player = createPlayer();
  mockPlayer.seekTo.mockImplementationOnce(() => player.release());

  await player.playFrom(0);

  expect(mockPlayer.play).not.toHaveBeenCalled();
});

test('keeps the screen on until the player is released', () => {
  createPlayer().release();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith(mockPlayer.id);
  expect(deactivateKeepAwake).toHaveBeenCalledWith(mockPlayer.id);
});

test.each([
  [undefined, 0],
  [-160, 0],
  [-25, 0.5],
  [3, 1],
])('a metering of %s dB is level %s', (metering, expectedLevel) => {
  mockRecorder.getStatus.mockReturnValue({ isRecording: true, durationMillis: 100, metering });

  const { result } = renderHook(deviceMediaAudio.useRecorder);

  expect(result.current.getStatus().level).toBe(expectedLevel);
});

test('leaves the recording mode when the recorder unmounts', () => {
  renderHook(deviceMediaAudio.useRecorder).unmount();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false, playsInSilentMode: true });
});

test('an alert tone keeps the recording mode', async () => {
  await renderHook(deviceMediaAudio.useRecorder).result.current.start();

  await createTonePlayer().playTone('siren');

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: true, playsInSilentMode: true });
});
