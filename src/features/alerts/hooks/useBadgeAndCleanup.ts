import { useQuery } from '@tanstack/react-query';

import { getData, useApiClient, useInvalidateOnEvent } from '../../../api';
import { useServices } from '../../../services/ServicesContext';
import { getAwaitedIncidentId } from '../alertRules';
import { useConfirmTestReceipt } from './useConfirmTestReceipt';

const PATH = '/notifications/unanswered';
const MAX_INCIDENT_ID_COUNT = 100;

/**
 * Sets the badge, and removes the system notifications of answered incidents. It is a query, so it also runs on each
 * reconnect and return to the foreground, for what changed while the app was closed.
 */
export function useBadgeAndCleanup(): void {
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
      const incidentIds = deliveredAlerts.flatMap((alert) => getAwaitedIncidentId(alert) ?? []);
      const query = { incidentIds: incidentIds.slice(0, MAX_INCIDENT_ID_COUNT) };
      const { count, answeredIncidentIds } = await getData(client.GET(PATH, { params: { query } }));

      const obsoleteAlerts = deliveredAlerts.filter(
        (alert) => alert.kind === 'test' || answeredIncidentIds.includes(getAwaitedIncidentId(alert) ?? ''),
      );
      await alerts.dismissAlerts(obsoleteAlerts.map((alert) => alert.notificationId));
      await alerts.setBadgeCount(count);
      return count;
    },
  });
  useInvalidateOnEvent('incident.update', [PATH]);
  useInvalidateOnEvent('notification.new', [PATH]);
}
