import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { showErrorToast, showToast } from '../../../components/toast';
import { useServices } from '../../../services/ServicesContext';
import { buildWaveform, WAVEFORM_BAR_COUNT } from '../model/waveform';
import { useChatStore } from '../store/chatStore';
import type { DraftAttachment } from '../types';
import { useOnLeave } from './useOnLeave';

const MAX_VOICE_NOTE_MS = 5 * 60 * 1000;
const SAMPLE_INTERVAL_MS = 100;

/** `send` sends the note, `keep` attaches it to the draft, and `discard` deletes it. */
export type RecordingOutcome = 'send' | 'keep' | 'discard';

/** Records from the moment it mounts. The limit, an interruption or leaving the screen ends it with `keep`. */
export function useVoiceRecording(onEnd: (outcome: RecordingOutcome, note?: DraftAttachment) => void) {
  const { media } = useServices();
  const store = useChatStore();
  const recorder = media.useRecorder();
  const isActive = useRef(false);
  const recorded = useRef({ durationMs: 1, levels: [] as number[] });
  const [progress, setProgress] = useState({ durationMs: 0, recentBars: [] as number[] });

  function handleFailure(error: unknown) {
    showErrorToast('Couldn’t record', error);
    onEnd('discard');
  }

  async function endRecording(outcome: RecordingOutcome): Promise<void> {
    if (!isActive.current) return;
    isActive.current = false;
    const { durationMs, levels } = recorded.current;
    try {
      const file = await recorder.stop();
      if (outcome === 'discard') media.deleteFile(file);
      onEnd(outcome, { kind: 'voice', file, media: { durationMs, waveform: buildWaveform(levels) } });
    } catch (error) {
      handleFailure(error);
    }
  }

  function endEarly(reason: string) {
    showToast(reason, { kind: 'info' });
    void endRecording('keep');
  }

  const takeSample = useEffectEvent(() => {
    if (!isActive.current) return;
    const { isRecording, durationMs, level } = recorder.getStatus();
    if (!isRecording) return endEarly('The recording was interrupted');

    const levels = [...recorded.current.levels, level];
    recorded.current = { durationMs: Math.round(Math.min(Math.max(durationMs, 1), MAX_VOICE_NOTE_MS)), levels };
    setProgress({ durationMs, recentBars: levels.slice(-WAVEFORM_BAR_COUNT).map((recent) => recent * 100) });
    if (durationMs >= MAX_VOICE_NOTE_MS) endEarly('Voice notes can be up to 5 minutes');
  });
  const handleStartFailure = useEffectEvent(handleFailure);
  useOnLeave(() => void endRecording('keep'));

  useEffect(() => {
    store.setState({ playingNoteId: undefined });
    recorder.start().then(
      () => (isActive.current = true),
      (error: unknown) => handleStartFailure(error),
    );
    const timer = setInterval(() => takeSample(), SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [recorder, store]);

  return { ...progress, endRecording };
}
