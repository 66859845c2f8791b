import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Wrench from 'lucide-react-native/icons/wrench';

import type { Schemas } from '../../../api';
import { StatusBanner } from '../../../components/StatusBanner';
import { formatTimestamp } from '../../../utils/formatTime';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { useIncidentHistory } from '../../incidents/hooks/useIncidents';
import type { Incident } from '../../incidents/types';

const HIDDEN_REASONS: Record<Schemas['IncidentHiddenReason'], string> = {
  disabled: 'Its host or trigger is disabled in Zabbix.',
  dependent: 'It depends on another problem that is still open.',
  symptom: 'Zabbix lists it as a symptom of another problem.',
  removed: 'Zabbix no longer returns it: it was deleted, or Nocturn lost access.',
};

function AcknowledgedNotice({ incidentId }: { incidentId: string }) {
  const user = useCurrentUser();
  const entry = useIncidentHistory(incidentId).data?.find(
    ({ action, syncStatus }) => action === 'ack' && syncStatus !== 'failed',
  );
  if (!entry) return null;
  const author = entry.userId === user.id ? 'you' : entry.authorName;
  return (
    <StatusBanner
      tone="success"
      icon={CircleCheck}
      title={`Acknowledged by ${author} · ${formatTimestamp(entry.at)}`}
    />
  );
}

export function IncidentNotices({ incident }: { incident: Incident }) {
  if (incident.status === 'resolved') return null;
  return (
    <>
      {incident.hiddenReason && (
        <StatusBanner
          tone="warning"
          icon={EyeOff}
          title="Not listed or counted"
          detail={HIDDEN_REASONS[incident.hiddenReason]}
        />
      )}
      {incident.suppressed && (
        <StatusBanner
          tone="accent"
          icon={Wrench}
          title="In maintenance"
          detail="It alerts nobody until the maintenance ends."
        />
      )}
      {incident.isStale && (
        <StatusBanner
          tone="warning"
          icon={Hourglass}
          title="No update for 24 h"
          detail="It stays open until the sender resolves it or someone closes it."
        />
      )}
      {incident.acknowledged && <AcknowledgedNotice incidentId={incident.id} />}
    </>
  );
}
