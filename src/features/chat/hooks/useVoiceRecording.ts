import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { showErrorToast, showToast } from '../../../components/toast';
import { useServices } from '../../../services/ServicesContext';
import { buildWaveform, WAVEFORM_BAR_COUNT } from '../model/waveform';
import { useChatStore } from '../store/chatStore';
import type { DraftAttachment } from '../types';

const MAX_VOICE_NOTE_MS = 5 * 60 * 1000;
const SAMPLE_INTERVAL_MS = 100;

/** `send` sends the note, `keep` attaches it to the draft, and `discard` deletes it. */
export type RecordingOutcome = 'send' | 'keep' | 'discard';

/** Records from the moment it mounts. The limit, or the app going to the background, ends it with `keep`. */
export function useVoiceRecording(onEnd: (outcome: RecordingOutcome, note?: DraftAttachment) => void) {
  const { media, appState } = useServices();
  const store = useChatStore();
  const recorder = media.useRecorder();
  const levels = useRef<number[]>([]);
  const hasEnded = useRef(false);
  const [progress, setProgress] = useState({ durationMs: 0, recentBars: [] as number[] });

  function handleFailure(error: unknown) {
    showErrorToast('Couldn’t record', error);
    onEnd('discard');
  }

  async function endRecording(outcome: RecordingOutcome): Promise<void> {
    if (hasEnded.current) return;
    hasEnded.current = true;
    try {
      const durationMs = Math.round(Math.min(Math.max(recorder.getStatus().durationMs, 1), MAX_VOICE_NOTE_MS));
      const file = await recorder.stop();
      if (outcome === 'discard') media.deleteFile(file);
      onEnd(outcome, { kind: 'voice', file, media: { durationMs, waveform: buildWaveform(levels.current) } });
    } catch (error) {
      handleFailure(error);
    }
  }

  const takeSample = useEffectEvent(() => {
    if (hasEnded.current) return;
    const { durationMs, level } = recorder.getStatus();
    levels.current.push(level);
    setProgress({ durationMs, recentBars: levels.current.slice(-WAVEFORM_BAR_COUNT).map((recent) => recent * 100) });
    if (durationMs < MAX_VOICE_NOTE_MS) return;
    showToast('Voice notes can be up to 5 minutes', { kind: 'info' });
    void endRecording('keep');
  });
  const handleStartFailure = useEffectEvent(handleFailure);
  const keepRecording = useEffectEvent(() => void endRecording('keep'));

  useEffect(() => {
    store.setState({ playingNoteId: undefined });
    recorder.start().catch((error: unknown) => handleStartFailure(error));
    const timer = setInterval(() => takeSample(), SAMPLE_INTERVAL_MS);
    const unsubscribe = appState.subscribe((state) => state === 'background' && keepRecording());
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [recorder, appState, store]);

  return { ...progress, endRecording };
}
