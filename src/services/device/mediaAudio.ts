import { createAudioPlayer, RecordingPresets, useAudioRecorder } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake, useKeepAwake } from 'expo-keep-awake';
import { useEffect, useMemo } from 'react';

import type { MediaAudio, PlaybackStatus, VoicePlayer, VoiceRecorder } from '../media';
import { applyAudioMode, setAllowsRecording } from './audioMode';
import { importOutgoingFile } from './mediaFiles';

const SILENCE_DECIBELS = -50;

/** Mono AAC: 2.4 MB for 5 minutes. */
const recordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

const playerOptions = {
  updateInterval: 100,
  // Otherwise iOS deactivates the audio session 100 ms after a pause, which stops a recording that has just started.
  keepAudioSessionActive: true,
};

function useRecorder(): VoiceRecorder {
  const recorder = useAudioRecorder(recordingOptions);
  useKeepAwake();
  useEffect(() => () => void setAllowsRecording(false), []);

  return useMemo(
    () => ({
      start: async () => {
        await setAllowsRecording(true);
        await recorder.prepareToRecordAsync();
        recorder.record();
      },
      getStatus: () => {
        const { isRecording, durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
        const level = Math.min(1, Math.max(0, 1 - metering / SILENCE_DECIBELS));
        return { isRecording, durationMs: durationMillis, level };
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

function createPlayer(uri: string, onStatus: (status: PlaybackStatus) => void): VoicePlayer {
  const player = createAudioPlayer({ uri }, playerOptions);
  const subscription = player.addListener('playbackStatusUpdate', (status) =>
    onStatus({
      isPlaying: status.playing,
      positionMs: status.currentTime * 1000,
      hasFinished: status.didJustFinish,
      hasFailed: Boolean(status.error),
    }),
  );
  let isReleased = false;
  void activateKeepAwakeAsync(player.id);

  return {
    playFrom: async (positionMs) => {
      await applyAudioMode();
      // The default tolerance on iOS is infinite.
      if (!isReleased) await player.seekTo(positionMs / 1000, 0, 0);
      if (!isReleased) player.play();
    },
    release: () => {
      isReleased = true;
      void deactivateKeepAwake(player.id);
      subscription.remove();
      player.pause();
      // `remove` only unregisters the player; `release` frees its decoder.
      player.remove();
      player.release();
    },
  };
}

export const deviceMediaAudio: MediaAudio = { useRecorder, createPlayer };
