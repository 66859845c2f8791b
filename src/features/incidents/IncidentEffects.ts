import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { ApiError, useApiClient, useOutboxSender, useSocketEvent, type Schemas } from '../../api';
import { showErrorToast, showToast } from '../../components/toast';
import { formatCount, formatQuantity } from '../../utils/formatCount';
import { playHaptic } from '../../utils/haptics';
import { convertStateToPatch } from './incidentCache';
import { IncidentSynchronizer } from './IncidentSynchronizer';
import { groupRejections, sendAcknowledgment } from './sendAcknowledgment';

const ACTION_NAMES: Record<Schemas['HistoryAction'], string> = {
  ack: 'your acknowledgment',
  unack: 'to unacknowledge',
  message: 'your message',
  close: 'to close the incident',
  severity_change: 'the new severity',
};

function reportAcknowledgment(results: Schemas['AcknowledgeResult'][]): void {
  const failedResults = results.filter((result) => !result.ok);
  playHaptic(failedResults.length > 0 ? 'error' : 'success');
  if (failedResults.length > 0) {
    const title = `Couldn’t acknowledge ${formatCount(failedResults.length)} of ${formatQuantity(results.length, 'incident')}`;
    showToast(title, { kind: 'error' });
    return;
  }
  const unclosedCount = results.filter((result) => result.code === 'close_not_allowed').length;
  const detail = unclosedCount > 0 ? `${formatCount(unclosedCount)} can’t be closed by hand.` : undefined;
  showToast(`${formatQuantity(results.length, 'incident')} acknowledged`, { detail });
}

/** Returns a rejection handler that shows a refusal, then lets the outbox record it. */
function reportRefusal(title: string) {
  return (error: unknown): never => {
    if (error instanceof ApiError && !error.isTransient) showErrorToast(title, error);
    throw error;
  };
}

/** Keeps the cached incidents current, and sends the queued acknowledgments and messages. */
export function IncidentEffects(): null {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const [synchronizer] = useState(() => new IncidentSynchronizer(queryClient));
  useEffect(() => synchronizer.watchResponses(), [synchronizer]);
  useEffect(() => synchronizer.startPolling(), [synchronizer]);

  useSocketEvent('connected', () => synchronizer.handleSocketConnected());
  useSocketEvent('incident.update', ({ incidents }) => synchronizer.reportChange(incidents.map(convertStateToPatch)));
  useSocketEvent('source.update', () => synchronizer.reportChange());
  useSocketEvent('incident.action_failed', ({ action, incidentName, reason }) => {
    playHaptic('error');
    showToast(`Zabbix refused ${ACTION_NAMES[action]}`, { kind: 'error', detail: `${incidentName}: ${reason}` });
  });

  useOutboxSender('incident.ack', async (entry) => {
    const results = await sendAcknowledgment(client, entry).catch(reportRefusal('Couldn’t acknowledge'));
    const patches = results.filter((result) => result.ok).map(({ id }) => ({ id, acknowledged: true }));
    synchronizer.reportChange(patches);
    reportAcknowledgment(results);
    return groupRejections(entry.payload, results);
  });
  useOutboxSender('incident.message', async ({ id: clientId, payload: { incidentId, message } }) => {
    const body = { action: 'message', message, clientId } as const;
    await client
      .POST('/incidents/{id}/actions', { params: { path: { id: incidentId } }, body })
      .catch(reportRefusal('Couldn’t add your message'));
    // The pending row stays until the history has its replacement.
    await queryClient.invalidateQueries({ queryKey: ['get', '/incidents/{id}/history', incidentId] });
  });

  return null;
}
