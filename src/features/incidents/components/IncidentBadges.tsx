import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Wrench from 'lucide-react-native/icons/wrench';

import { StatusBadge } from '../../../components/StatusBadge';
import { useIsAcknowledgmentPending } from '../hooks/useIncidentOutbox';
import type { Incident } from '../types';

/** The badges of a list row. A resolved incident has only "Resolved". */
export function IncidentBadges({ incident }: { incident: Incident }) {
  const isPending = useIsAcknowledgmentPending(incident.id);
  if (incident.status === 'resolved') return <StatusBadge label="Resolved" tone="success" icon={CircleCheck} />;

  return (
    <>
      {incident.suppressed && <StatusBadge label="Maintenance" icon={Wrench} />}
      {incident.isStale && <StatusBadge label="No update for 24 h" tone="warning" icon={Hourglass} />}
      {incident.warRoomId !== undefined && <StatusBadge label="War room" tone="accent" icon={MessagesSquare} />}
      {isPending && !incident.acknowledged && <StatusBadge label="Pending" icon={Clock} />}
      {incident.acknowledged && <StatusBadge label="ACK" tone="success" icon={Check} />}
    </>
  );
}
