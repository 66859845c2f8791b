import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

import type { AlertsService } from '../alerts';
import { TONES } from '../tones';
import { applyAudioMode } from './audioMode';

export function createTonePlayer(): Pick<AlertsService, 'playTone' | 'stopTone'> {
  let player: AudioPlayer | undefined;

  function stopTone(): void {
    player?.pause();
    player?.remove();
    player?.release();
    player = undefined;
  }

  return {
    stopTone,
    async playTone(tone) {
      await applyAudioMode();
      stopTone();
      // Otherwise iOS deactivates the audio session 100 ms after a pause, which stops a tone that is still loading.
      player = createAudioPlayer(TONES[tone].asset, { keepAudioSessionActive: true });
      player.play();
    },
  };
}
