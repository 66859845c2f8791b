import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { showErrorToast, showToast } from '../../../components/toast';
import type { PlaybackStatus, VoicePlayer } from '../../../services/media';
import { useServices } from '../../../services/ServicesContext';
import { useChatState, useChatStore } from '../store/chatStore';
import { useFileLoader, type FileSource } from './useAttachmentFile';
import { useOnLeave } from './useOnLeave';

const FAILURE_TITLE = 'Couldn’t play the voice note';

/** Plays one voice note at a time. The file is downloaded, and the player created, on the first press. */
export function useVoicePlayback(noteId: string, source: FileSource) {
  const { media } = useServices();
  const store = useChatStore();
  const loadFile = useFileLoader(source);
  const isPlaying = useChatState((state) => state.playingNoteId === noteId);
  const player = useRef<VoicePlayer>(undefined);
  const [positionMs, setPositionMs] = useState(0);

  const pause = () => store.getState().stopPlayback(noteId);
  // The system would resume the note when the app returns, even behind the lock screen.
  useOnLeave(() => isPlaying && pause());

  function handleStatus(status: PlaybackStatus) {
    if (status.hasFailed) showToast(FAILURE_TITLE, { kind: 'error' });
    if (status.hasFinished || status.hasFailed) {
      pause();
      setPositionMs(0);
    } else if (status.isPlaying) {
      setPositionMs(status.positionMs);
    }
  }

  const start = useMutation({
    mutationFn: async (startMs: number) => {
      store.setState({ playingNoteId: noteId });
      const { uri } = await loadFile();
      // The user may have left, or started another note, during the download.
      if (store.getState().playingNoteId !== noteId) return;
      player.current ??= media.createPlayer(uri, handleStatus);
      await player.current.playFrom(startMs);
    },
    onError: (error) => {
      pause();
      showErrorToast(FAILURE_TITLE, error);
    },
  });

  useEffect(() => {
    if (!isPlaying) return;
    return () => {
      store.getState().stopPlayback(noteId);
      player.current?.release();
      player.current = undefined;
    };
  }, [isPlaying, noteId, store]);

  function seek(targetMs: number) {
    setPositionMs(targetMs);
    if (isPlaying) start.mutate(targetMs);
  }

  return { isPlaying, isLoading: start.isPending, positionMs, seek, pause, play: () => start.mutate(positionMs) };
}
