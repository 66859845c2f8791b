import Repeat from 'lucide-react-native/icons/repeat';

import type { Schemas } from '../../../api';
import { StatusBadge } from '../../../components/StatusBadge';
import { useIncidentContext } from '../hooks/useIncidentContext';

export function FlappingBadge({ incident }: { incident: Schemas['Incident'] }) {
  const { data } = useIncidentContext(incident.id);
  return data?.isFlapping ? <StatusBadge tone="warning" icon={Repeat} label="Flapping" /> : null;
}
