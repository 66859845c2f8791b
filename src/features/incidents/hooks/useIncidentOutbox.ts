import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useConnection, useIsOnline, useOutboxFailures } from '../../../api';
import type { OutboxActions } from '../../../api/outboxEntries';
import { showErrorToast, showToast } from '../../../components/toast';
import type { AcknowledgePayload } from '../types';

/** Re-renders the caller only when the answer for `incidentId` changes. */
export function useIsAcknowledgmentPending(incidentId: string): boolean {
  return useStore(useConnection().outbox.state, ({ entries }) =>
    entries.some(
      ({ kind, payload }) => kind === 'incident.ack' && (payload as AcknowledgePayload).ids.includes(incidentId),
    ),
  );
}

/** Returns a mutation that stores an action in the outbox, then calls `onQueued`. */
export function useQueueAction<Kind extends 'incident.ack' | 'incident.message'>(kind: Kind, onQueued?: () => void) {
  const { outbox } = useConnection();
  const isOnline = useIsOnline();
  return useMutation({
    mutationFn: (payload: OutboxActions[Kind]) => outbox.enqueue(kind, payload),
    onError: (error) => showErrorToast('Couldn’t save on this phone', error),
    onSuccess: () => {
      if (!isOnline) showToast('Saved on this phone', { kind: 'info', detail: 'It sends when you’re back online.' });
      onQueued?.();
    },
  });
}

export interface FailedAction {
  id: string;
  kind: 'ack' | 'message';
  reason: string;
  incidentIds: string[];
  message: string;
  isFinal?: boolean;
}

export function useFailedActions(): FailedAction[] {
  const acknowledgments = useOutboxFailures('incident.ack').map(({ id, reason, payload }): FailedAction => ({
    id,
    kind: 'ack',
    reason,
    incidentIds: payload.ids,
    message: payload.message,
    isFinal: payload.isFinal,
  }));
  const messages = useOutboxFailures('incident.message').map(({ id, reason, payload }): FailedAction => ({
    id,
    kind: 'message',
    reason,
    incidentIds: [payload.incidentId],
    message: payload.message,
  }));
  return [...acknowledgments, ...messages];
}
