import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Wrench from 'lucide-react-native/icons/wrench';
import { View } from 'react-native';

import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Stack';
import { StatusBadge } from '../../../components/StatusBadge';
import { useIsAcknowledgmentPending } from '../hooks/useIncidentOutbox';
import type { Incident } from '../types';

/** At most one badge with text, so that it fits on the metadata line. */
export function IncidentBadges({ incident }: { incident: Incident }) {
  const isPending = useIsAcknowledgmentPending(incident.id);
  const hasWarRoom = incident.warRoomId !== undefined;
  if (incident.status === 'resolved') return <StatusBadge label="Resolved" tone="success" icon={CircleCheck} />;
  if (!incident.acknowledged && !isPending)
    return hasWarRoom && <StatusBadge label="War room" tone="accent" icon={MessagesSquare} />;

  return (
    <>
      {hasWarRoom && (
        <View role="img" aria-label="War room">
          <IconTile icon={MessagesSquare} tone="accent" size={22} />
        </View>
      )}
      {incident.acknowledged ? (
        <StatusBadge label="ACK" tone="success" icon={Check} />
      ) : (
        <StatusBadge label="Pending" icon={Clock} />
      )}
    </>
  );
}

export function ConditionBadges({ incident: { status, suppressed, isStale } }: { incident: Incident }) {
  if (status === 'resolved' || !(suppressed || isStale)) return null;
  return (
    <Row wrap gap="xs">
      {suppressed && <StatusBadge label="Maintenance" icon={Wrench} />}
      {isStale && <StatusBadge label="No update for 24 h" tone="warning" icon={Hourglass} />}
    </Row>
  );
}
