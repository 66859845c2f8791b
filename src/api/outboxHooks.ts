import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useConnection } from './contexts';
import type { OutboxActions, OutboxEntry, OutboxFailure, OutboxKind, OutboxSender, OutboxState } from './outboxEntries';

/** Registers the sender of `kind`. Call it from the feature's SessionEffects, so that it outlives the screens. */
export function useOutboxSender<Kind extends OutboxKind>(kind: Kind, sender: OutboxSender<OutboxActions[Kind]>): void {
  const { outbox } = useConnection();
  const sendEntry = useEffectEvent(sender);
  useEffect(() => outbox.registerSender(kind, (entry) => sendEntry(entry)), [outbox, kind]);
}

function useOutboxList(listName: keyof OutboxState, kind: string) {
  const selectItems = useShallow((state: OutboxState) => state[listName].filter((item) => item.kind === kind));
  return useStore(useConnection().outbox.state, selectItems);
}

export function useOutboxEntries<Kind extends OutboxKind>(kind: Kind): OutboxEntry<Kind>[] {
  return useOutboxList('entries', kind) as OutboxEntry<Kind>[];
}

export function useOutboxFailures<Kind extends OutboxKind>(kind: Kind): OutboxFailure<Kind>[] {
  return useOutboxList('failures', kind) as OutboxFailure<Kind>[];
}
