import { useEffect, useState } from 'react';

import type { MediaAudio, VoiceRecorder } from '../../src/services/media';
import { importOutgoingBlob } from './mediaFiles';

const TONE_HERTZ = 220;

/** A loudness that rises and falls like speech. */
function getSyntheticLevel(elapsedMs: number): number {
  return 0.15 + 0.8 * Math.abs(Math.sin(elapsedMs / 170) * Math.cos(elapsedMs / 610));
}

/** Records a synthesized tone, so that the preview needs no microphone. */
class ToneRecorder implements VoiceRecorder {
  private recording?: { context: AudioContext; gain: GainNode; recorder: MediaRecorder };

  async start(): Promise<void> {
    const context = new AudioContext();
    const oscillator = new OscillatorNode(context, { frequency: TONE_HERTZ });
    const gain = new GainNode(context, { gain: 0 });
    const destination = context.createMediaStreamDestination();
    oscillator.connect(gain).connect(destination);
    oscillator.start();
    const recorder = new MediaRecorder(destination.stream);
    recorder.start();
    this.recording = { context, gain, recorder };
    await context.resume();
  }

  getStatus() {
    const durationMs = (this.recording?.context.currentTime ?? 0) * 1000;
    const level = getSyntheticLevel(durationMs);
    this.recording?.gain.gain.setTargetAtTime(level / 4, durationMs / 1000, 0.02);
    return { isRecording: this.recording?.recorder.state === 'recording', durationMs, level };
  }

  async stop() {
    if (!this.recording) throw new Error('ToneRecorder.stop() was called before start()');
    const { recorder } = this.recording;
    const blob = await new Promise<Blob>((resolve) => {
      recorder.ondataavailable = ({ data }) => resolve(data);
      recorder.stop();
    });
    return importOutgoingBlob(blob, 'Voice note.webm');
  }

  release(): void {
    void this.recording?.context.close();
  }
}

function useRecorder(): VoiceRecorder {
  const [recorder] = useState(() => new ToneRecorder());
  useEffect(() => () => recorder.release(), [recorder]);
  return recorder;
}

export const previewMediaAudio: MediaAudio = {
  useRecorder,
  createPlayer: (uri, onStatus) => {
    const audio = new Audio(uri);
    const subscription = new AbortController();
    const reportStatus = () =>
      onStatus({
        isPlaying: !audio.paused,
        positionMs: audio.currentTime * 1000,
        hasFinished: audio.ended,
        hasFailed: audio.error !== null,
      });
    for (const type of ['playing', 'pause', 'timeupdate', 'ended', 'error']) {
      audio.addEventListener(type, reportStatus, { signal: subscription.signal });
    }
    return {
      playFrom: (positionMs) => {
        audio.currentTime = positionMs / 1000;
        return audio.play();
      },
      release: () => {
        subscription.abort();
        audio.pause();
      },
    };
  },
};
