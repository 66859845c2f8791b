import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getData, useApiClient, type Schemas } from '../../../api';
import { showErrorToast, showToast } from '../../../components/toast';
import { INCIDENT_QUERIES, patchCachedIncidents } from '../../incidents/incidentCache';

const ACTION_TEXTS = {
  unack: { success: 'Unacknowledged', failure: 'Couldn’t unacknowledge' },
  close: { success: 'Close requested', failure: 'Couldn’t close the incident' },
  severity_change: { success: 'Severity changed', failure: 'Couldn’t change the severity' },
};

type ImmediateAction = Schemas['IncidentActionRequest'] & { action: keyof typeof ACTION_TEXTS };

/** These actions bypass the outbox: replayed later, they could undo what a colleague did in the meantime. */
export function useIncidentAction(id: string) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ImmediateAction) =>
      getData(client.POST('/incidents/{id}/actions', { params: { path: { id } }, body })),
    onError: (error, { action }) => showErrorToast(ACTION_TEXTS[action].failure, error),
    onSuccess: (incident, { action }) => {
      patchCachedIncidents(queryClient, [incident]);
      void queryClient.invalidateQueries(INCIDENT_QUERIES);
      showToast(
        action === 'close' && incident.status === 'resolved' ? 'Incident closed' : ACTION_TEXTS[action].success,
      );
    },
  });
}
