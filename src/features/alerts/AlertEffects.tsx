import { useInvalidateOnEvent } from '../../api';
import { InAppAlert } from './components/InAppAlert';
import { useAlertResponses } from './hooks/useAlertResponses';
import { useBadgeAndCleanup } from './hooks/useBadgeAndCleanup';
import { useIncomingAlerts } from './hooks/useIncomingAlerts';

/** Handles notifications for as long as the user is signed in. */
export function AlertEffects() {
  const { shownAlerts, dismissAlerts } = useIncomingAlerts();
  useAlertResponses();
  useBadgeAndCleanup(shownAlerts, dismissAlerts);
  useInvalidateOnEvent('notification.new', ['/incidents/{id}/deliveries', '/mutes']);
  useInvalidateOnEvent('incident.update', ['/incidents/{id}/deliveries']);

  const [alert] = shownAlerts;
  if (!alert) return null;
  return (
    <InAppAlert
      key={alert.notificationId}
      alert={alert}
      otherCount={shownAlerts.length - 1}
      onHandled={() => dismissAlerts(({ notificationId }) => notificationId === alert.notificationId)}
      onDismissAll={() => dismissAlerts(() => true)}
    />
  );
}
