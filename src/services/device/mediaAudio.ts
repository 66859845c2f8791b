import { createAudioPlayer, RecordingPresets, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useMemo } from 'react';

import type { MediaAudio, VoiceRecorder } from '../media';
import { importOutgoingFile } from './mediaFiles';

const SILENCE_DECIBELS = -50;
const PLAYBACK_UPDATE_INTERVAL_MS = 100;

/** Mono AAC: 2.4 MB for 5 minutes. */
const recordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

/** While `allowsRecording` is on, iOS plays sound through the earpiece. */
function setRecordingMode(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

function useRecorder(): VoiceRecorder {
  const recorder = useAudioRecorder(recordingOptions);
  useEffect(() => () => void setRecordingMode(false), []);

  return useMemo(
    () => ({
      start: async () => {
        await setRecordingMode(true);
        await recorder.prepareToRecordAsync();
        recorder.record();
      },
      getStatus: () => {
        const { durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
        return { durationMs: durationMillis, level: Math.min(1, Math.max(0, 1 - metering / SILENCE_DECIBELS)) };
      },
      stop: async () => {
        await recorder.stop();
        if (!recorder.uri) throw new Error('AudioRecorder.uri is null after stop()');
        return importOutgoingFile(recorder.uri, 'Voice note.m4a');
      },
    }),
    [recorder],
  );
}

export const deviceMediaAudio: MediaAudio = {
  useRecorder,
  createPlayer: (uri, onStatus) => {
    const player = createAudioPlayer({ uri }, { updateInterval: PLAYBACK_UPDATE_INTERVAL_MS });
    const subscription = player.addListener('playbackStatusUpdate', (status) =>
      onStatus({
        isPlaying: status.playing,
        positionMs: status.currentTime * 1000,
        hasFinished: status.didJustFinish,
        hasFailed: Boolean(status.error),
      }),
    );
    return {
      playFrom: async (positionMs) => {
        await setAudioModeAsync({ playsInSilentMode: true });
        await player.seekTo(positionMs / 1000);
        player.play();
      },
      release: () => {
        subscription.remove();
        player.pause();
        player.remove();
      },
    };
  },
};
