import Pencil from 'lucide-react-native/icons/pencil';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import { View } from 'react-native';

import { useApi, type Schemas } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { FieldError } from '../../../components/FieldError';
import { HeaderIconButton } from '../../../components/HeaderIconButton';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { ListCard } from '../../../components/ListCard';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SectionHeader } from '../../../components/SectionHeader';
import { StackHeader } from '../../../components/StackHeader';
import type { ScreenProps } from '../../../navigation/types';
import { formatDateTime } from '../../../utils/formatTime';
import { ConnectionTestBanner } from '../components/ConnectionTestBanner';
import { ConnectorSection } from '../components/ConnectorSection';
import { InstantEventsSection } from '../components/InstantEventsSection';
import { LinkIssueBanner } from '../components/LinkIssueBanner';
import { RemoveSourceButton } from '../components/RemoveSourceButton';
import { ServerStatusRow } from '../components/ServerStatusRow';
import { STATUS_REFRESH_INTERVAL_MS } from '../hooks/useSources';

export function ServerDetailScreen({ navigation, route }: ScreenProps<'ServerDetail'>) {
  const request = { params: { path: { id: route.params.serverId } } };
  const query = useApi().useQuery('get', '/servers/{id}', request, { refetchInterval: STATUS_REFRESH_INTERVAL_MS });
  const editButton = query.data && (
    <HeaderIconButton
      icon={Pencil}
      label="Edit server"
      onPress={() => navigation.navigate('ServerEditor', { server: query.data })}
    />
  );

  return (
    <ScreenLayout>
      <StackHeader title="Server" actions={editButton} />
      <ScreenScrollView onRefresh={query.refetch}>
        <ConnectionBanner asOf={query.dataUpdatedAt || undefined} />
        <QueryStateView query={query} subject="the server">
          {(server) => <ServerSections server={server} />}
        </QueryStateView>
      </ScreenScrollView>
    </ScreenLayout>
  );
}

function ServerSections({ server }: { server: Schemas['MonitoringServer'] }) {
  const connectionTest = useApi().useMutation('post', '/servers/{id}/test');
  return (
    <>
      <ListCard>
        <View>
          <ServerStatusRow server={server} />
          <LinkIssueBanner link={server} />
        </View>
      </ListCard>
      {server.mode === 'connector' && <ConnectorSection server={server} />}

      <SectionHeader title="Connection" />
      <ListCard inset="text">
        {server.url !== '' && <KeyValueRow label="Address" value={server.url} isStacked />}
        {server.zabbixVersion !== '' && <KeyValueRow label="Zabbix version" value={server.zabbixVersion} />}
        <KeyValueRow label="Polls every" value={`${server.pollIntervalSeconds} s`} />
        <KeyValueRow label="Last poll" value={server.lastPollAt ? formatDateTime(server.lastPollAt) : 'None yet'} />
      </ListCard>
      <ActionButton
        label="Test connection"
        icon={PlugZap}
        variant="tinted"
        isCompact
        isBusy={connectionTest.isPending}
        onPress={() => connectionTest.mutate({ params: { path: { id: server.id } } })}
      />
      {connectionTest.data && <ConnectionTestBanner result={connectionTest.data} />}
      <FieldError message={connectionTest.error?.detail} />

      <InstantEventsSection server={server} />
      <RemoveSourceButton label="Remove server" path="/servers/{id}" source={server} />
    </>
  );
}
