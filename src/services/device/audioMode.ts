import { setAudioModeAsync } from 'expo-audio';

// iOS resets every field that a call omits, and stops a recording when `allowsRecording` turns off.
let allowsRecording = false;

/** Lets a tone or a voice note play in silent mode, without stopping a recording. */
export function applyAudioMode(): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

/** While it is on, iOS plays to Bluetooth headphones in call quality. */
export function setAllowsRecording(isAllowed: boolean): Promise<void> {
  allowsRecording = isAllowed;
  return applyAudioMode();
}
