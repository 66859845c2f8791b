import Unplug from 'lucide-react-native/icons/unplug';

import { ScreenLayout } from '../../../components/ScreenLayout';
import { SectionHeader } from '../../../components/SectionHeader';
import { StackHeader } from '../../../components/StackHeader';
import { StatusBanner } from '../../../components/StatusBanner';
import { TextLink } from '../../../components/TextLink';
import { useFilterOptionsByKey } from '../../incidents/hooks/useFilterOptions';
import { HostProblemList } from './HostProblemList';

interface StoredHostProblemsProps {
  serverId: string;
  hostId: string;
  /** Why Zabbix gave no answer. */
  reason: string;
  onRetry: () => void;
}

/** The host screen without Zabbix: the name and the problems that Nocturn has stored. */
export function StoredHostProblems({ serverId, hostId, reason, onRetry }: StoredHostProblemsProps) {
  const [host] = useFilterOptionsByKey('host', [`${serverId}:${hostId}`]);
  const header = (
    <>
      <StatusBanner
        tone="warning"
        icon={Unplug}
        title="Items and triggers are unavailable"
        detail={reason}
        trailing={<TextLink label="Retry" color="warningText" onPress={onRetry} />}
      />
      <SectionHeader title="Problems" />
    </>
  );
  return (
    <ScreenLayout>
      <StackHeader title={host?.name ?? 'Host'} />
      <HostProblemList serverId={serverId} hostId={hostId} header={header} />
    </ScreenLayout>
  );
}
