import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import VolumeOff from 'lucide-react-native/icons/volume-off';

import { ListRow } from '../../../components/ListRow';
import { formatQuantity } from '../../../utils/formatCount';
import { useListeners } from '../../listeners/hooks/useListeners';
import { useMutes } from '../hooks/useMutes';
import { useReadiness } from '../hooks/useReadiness';
import { countFailures } from '../readinessChecks';

export function ReadinessProfileRow() {
  const navigation = useNavigation();
  const checks = useReadiness().data;
  const failureCount = countFailures(checks ?? []);
  return (
    <ListRow
      icon={ListChecks}
      tone={failureCount > 0 ? 'warning' : 'success'}
      title="Will I be alerted?"
      value={checks && (failureCount > 0 ? formatQuantity(failureCount, 'problem') : 'Yes')}
      onPress={() => navigation.navigate('Readiness')}
    />
  );
}

export function MutesProfileRow() {
  const navigation = useNavigation();
  const mutes = useMutes().data;
  const pausedCount = useListeners().data?.filter(({ state }) => state === 'paused').length ?? 0;
  return (
    <ListRow
      icon={VolumeOff}
      tone="neutral"
      title="Muted and paused"
      value={mutes && String(mutes.length + pausedCount || 'None')}
      onPress={() => navigation.navigate('Mutes')}
    />
  );
}
