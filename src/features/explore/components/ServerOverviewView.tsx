import Compass from 'lucide-react-native/icons/compass';
import HardDrive from 'lucide-react-native/icons/hard-drive';

import { EmptyStateView } from '../../../components/EmptyStateView';
import { ErrorStateView } from '../../../components/ErrorStateView';
import { ListCard } from '../../../components/ListCard';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SectionHeader } from '../../../components/SectionHeader';
import { StaleDataBanner } from '../../../components/StaleDataBanner';
import { TextLink } from '../../../components/TextLink';
import { useServerOverview } from '../hooks/useInventory';
import type { Host } from '../types';
import { HostRow } from './HostRow';
import { MissingHostsBanner } from './MissingHostsBanner';

function HostSection({ title, serverId, hosts }: { title: string; serverId: string; hosts: Host[] }) {
  if (hosts.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {hosts.map((host) => (
          <HostRow key={host.id} serverId={serverId} host={host} />
        ))}
      </ListCard>
    </>
  );
}

interface ServerOverviewViewProps {
  serverId: string;
  onBrowseHosts: () => void;
  /** Absent when the user has one server only. */
  onChooseServer?: () => void;
}

/** The followed and recent hosts, shown before anything is typed. */
export function ServerOverviewView({ serverId, onBrowseHosts, onChooseServer }: ServerOverviewViewProps) {
  const overview = useServerOverview(serverId);

  if (overview.data === undefined && overview.error?.code === 'zabbix_unavailable' && onChooseServer) {
    return (
      <ScreenScrollView>
        <ErrorStateView
          title="Couldn’t load hosts"
          message={`${overview.error.detail} Your other servers are not affected.`}
          onRetry={() => void overview.refetch()}
        >
          <TextLink isLarge label="Choose another server" onPress={onChooseServer} />
        </ErrorStateView>
      </ScreenScrollView>
    );
  }

  return (
    <ScreenScrollView onRefresh={overview.refetch}>
      <StaleDataBanner query={overview} />
      <MissingHostsBanner serverId={serverId} hostIds={overview.data?.missingFollowedHostIds ?? []} />
      <QueryStateView query={overview} subject="hosts">
        {({ followedHosts, recentHosts }) =>
          followedHosts.length + recentHosts.length === 0 ? (
            <EmptyStateView
              icon={Compass}
              title="Look up anything"
              message="Search by host, IP address, trigger or item. Followed and recent hosts appear here."
              action={{ label: 'Browse hosts', icon: HardDrive, onPress: onBrowseHosts }}
            />
          ) : (
            <>
              <HostSection title="Following" serverId={serverId} hosts={followedHosts} />
              <HostSection title="Recent" serverId={serverId} hosts={recentHosts} />
            </>
          )
        }
      </QueryStateView>
    </ScreenScrollView>
  );
}
