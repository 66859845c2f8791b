import Check from 'lucide-react-native/icons/check';
import Wrench from 'lucide-react-native/icons/wrench';

import { getSeverityAppearance } from '../../../components/severity';
import { StatusBadge } from '../../../components/StatusBadge';
import { formatQuantity } from '../../../utils/formatCount';
import type { Host } from '../types';

/** "OK" needs a host that Zabbix is watching, so other states take its position. */
export function HostProblemBadge({ host }: { host: Host }) {
  if (host.highestSeverity !== null) {
    const { icon, tone } = getSeverityAppearance(host.highestSeverity);
    return <StatusBadge icon={icon} tone={tone} label={formatQuantity(host.problemCount, 'problem')} />;
  }
  if (!host.isMonitored) return <StatusBadge label="Disabled" />;
  if (host.isInMaintenance) return <StatusBadge icon={Wrench} tone="warning" label="Maintenance" />;
  if (host.availability === 'unavailable') return <StatusBadge tone="danger" label="Unavailable" />;
  return <StatusBadge icon={Check} tone="success" label="OK" />;
}
