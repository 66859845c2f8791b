import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Schemas } from '../../../api';
import { StatusBanner } from '../../../components/StatusBanner';
import { formatQuantity } from '../../../utils/formatCount';

export function ConnectionTestBanner({ result }: { result: Schemas['ConnectionTest'] }) {
  return (
    <StatusBanner
      tone={result.warning ? 'warning' : 'success'}
      icon={result.warning ? TriangleAlert : CircleCheck}
      title={`Connected to Zabbix ${result.zabbixVersion}`}
      detail={result.warning ?? `The token can read ${formatQuantity(result.hostCount, 'host')}.`}
    />
  );
}
