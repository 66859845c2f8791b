import Plug from 'lucide-react-native/icons/plug';
import ServerOff from 'lucide-react-native/icons/server-off';

import { EmptyStateView } from '../../../components/EmptyStateView';
import { LargeTitleHeader } from '../../../components/LargeTitleHeader';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import type { TabProps } from '../../../navigation/types';
import { useHasPermission } from '../../auth/hooks/useCurrentUser';
import { ServerExplorer } from '../components/ServerExplorer';
import { useMonitoringServers } from '../hooks/useMonitoringServers';
import { useSelectedServerId } from '../hooks/useSelectedServerId';

export function ExploreScreen({ navigation }: TabProps<'Explore'>) {
  const query = useMonitoringServers();
  const [selectedId, selectServerId] = useSelectedServerId();
  const canConnectServer = useHasPermission('admin_integrations');
  const servers = selectedId === undefined ? undefined : query.data;
  const server = servers?.find(({ id }) => id === selectedId) ?? servers?.[0];

  if (servers && server) {
    return (
      <ScreenLayout>
        <ServerExplorer server={server} servers={servers} onSelectServer={selectServerId} />
      </ScreenLayout>
    );
  }

  const connectAction = { label: 'Connect a server', icon: Plug, onPress: () => navigation.navigate('Integrations') };
  return (
    <ScreenLayout>
      <LargeTitleHeader title="Explore" subtitle="Hosts, triggers and latest data" />
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryStateView query={{ ...query, data: servers }} subject="your servers">
          {() => (
            <EmptyStateView
              icon={ServerOff}
              title="No servers linked"
              message={
                canConnectServer
                  ? 'Connect a Zabbix server to look up its hosts and charts.'
                  : 'Ask your admin to connect a server'
              }
              action={canConnectServer ? connectAction : undefined}
            />
          )}
        </QueryStateView>
      </ScreenScrollView>
    </ScreenLayout>
  );
}
