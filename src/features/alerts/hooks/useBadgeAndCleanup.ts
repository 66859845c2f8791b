import { useQuery } from '@tanstack/react-query';

import { getData, useApiClient, useInvalidateOnEvent } from '../../../api';
import type { Alert } from '../../../services/alerts';
import { useServices } from '../../../services/ServicesContext';
import { getAwaitedIncidentId } from '../alertRules';
import { useConfirmTestReceipt } from './useConfirmTestReceipt';

const PATH = '/notifications/unanswered';
const MAX_INCIDENT_ID_COUNT = 100;

/**
 * Sets the badge, and removes the system notifications and the in-app alerts of answered incidents. It is a query, so
 * it also runs on each reconnect and return to the foreground, for what changed while the app had no socket.
 */
export function useBadgeAndCleanup(
  shownAlerts: Alert[],
  dismissShownAlerts: (shouldDismiss: (alert: Alert) => boolean) => void,
): void {
  const { alerts } = useServices();
  const client = useApiClient();
  const confirmTestReceipt = useConfirmTestReceipt();

  useQuery({
    queryKey: ['get', PATH],
    staleTime: 0,
    meta: { persist: false },
    queryFn: async () => {
      const deliveredAlerts = await alerts.listDeliveredAlerts();
      deliveredAlerts.forEach(confirmTestReceipt);
      const incidentIds = new Set(
        [...shownAlerts, ...deliveredAlerts].flatMap((alert) => getAwaitedIncidentId(alert) ?? []),
      );
      const query = { incidentIds: [...incidentIds].slice(0, MAX_INCIDENT_ID_COUNT) };
      const { count, answeredIncidentIds } = await getData(client.GET(PATH, { params: { query } }));

      const isAnswered = (alert: Alert) => answeredIncidentIds.some((id) => id === getAwaitedIncidentId(alert));
      // An alert that was sent for an incident that was already acknowledged must stay long enough to be read.
      dismissShownAlerts((alert) => alert.canAcknowledge && isAnswered(alert));
      const obsoleteAlerts = deliveredAlerts.filter((alert) => alert.kind === 'test' || isAnswered(alert));
      await alerts.dismissAlerts(obsoleteAlerts.map((alert) => alert.notificationId));
      await alerts.setBadgeCount(count);
      return count;
    },
  });
  useInvalidateOnEvent('incident.update', [PATH]);
  useInvalidateOnEvent('notification.new', [PATH]);
}
