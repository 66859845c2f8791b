import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useConnection } from '../../../api';
import type { KeyValueStore } from '../../../services/types';
import type { DraftAttachment } from '../types';

export interface Draft {
  text: string;
  attachments: DraftAttachment[];
}

interface ChatState {
  /** By conversation id. */
  drafts: Record<string, Draft>;
  /** The outbox sends one message at a time, so at most one upload runs. */
  upload?: { messageId: string; fraction: number; cancel: () => void };
  /** The voice note that may play. Starting another pauses it. */
  playingNoteId?: string;
  stopPlayback: (noteId: string) => void;
  updateDraft: (conversationId: string, getChanges: (draft: Draft) => Partial<Draft>) => void;
}

export const EMPTY_DRAFT: Draft = { text: '', attachments: [] };

export function isDraftEmpty({ text, attachments }: Draft): boolean {
  return text.trim() === '' && attachments.length === 0;
}

function createChatStore(storage: KeyValueStore) {
  return createStore<ChatState>()(
    persist(
      (set) => ({
        drafts: {},
        stopPlayback: (noteId) =>
          set((state) => (state.playingNoteId === noteId ? { playingNoteId: undefined } : state)),
        updateDraft: (conversationId, getChanges) =>
          set(({ drafts }) => {
            const draft = drafts[conversationId] ?? EMPTY_DRAFT;
            return { drafts: { ...drafts, [conversationId]: { ...draft, ...getChanges(draft) } } };
          }),
      }),
      {
        name: 'chatDrafts',
        storage: createJSONStorage(() => storage),
        partialize: ({ drafts }) => ({
          drafts: Object.fromEntries(Object.entries(drafts).filter(([, draft]) => !isDraftEmpty(draft))),
        }),
      },
    ),
  );
}

type ChatStore = ReturnType<typeof createChatStore>;

/** One store per account storage, so that a sign-out discards it. */
const storesByStorage = new WeakMap<KeyValueStore, ChatStore>();

function getChatStore(storage: KeyValueStore): ChatStore {
  const store = storesByStorage.get(storage) ?? createChatStore(storage);
  storesByStorage.set(storage, store);
  return store;
}

export function useChatStore(): ChatStore {
  return getChatStore(useConnection().storage);
}

export function useChatState<Value>(selectValue: (state: ChatState) => Value): Value {
  return useStore(useChatStore(), selectValue);
}
