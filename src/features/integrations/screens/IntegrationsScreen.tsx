import Plug from 'lucide-react-native/icons/plug';
import Plus from 'lucide-react-native/icons/plus';
import Server from 'lucide-react-native/icons/server';
import Webhook from 'lucide-react-native/icons/webhook';
import { useState } from 'react';

import { ActionMenuSheet } from '../../../components/ActionMenuSheet';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { EmptyStateView } from '../../../components/EmptyStateView';
import { HeaderIconButton } from '../../../components/HeaderIconButton';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { StackHeader } from '../../../components/StackHeader';
import type { ScreenProps } from '../../../navigation/types';
import { SourceSections } from '../components/SourceSections';
import { useSources, type Source } from '../hooks/useSources';

export function IntegrationsScreen({ navigation }: ScreenProps<'Integrations'>) {
  const query = useSources();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = () => setIsMenuOpen(true);

  function openSource({ id, kind }: Source) {
    if (kind === 'monitor') navigation.navigate('ServerDetail', { serverId: id });
    else navigation.navigate('WebhookDetail', { sourceId: id });
  }

  const emptyState = (
    <EmptyStateView
      icon={Plug}
      title="Nothing is connected yet"
      message="Connect Zabbix or a webhook, and its incidents reach your whole team."
      action={{ label: 'Connect a source', icon: Plus, variant: 'primary', onPress: openMenu }}
    />
  );
  const menuActions = [
    {
      label: 'Zabbix server',
      description: 'Version 6.0 or later, direct or through a connector',
      icon: Server,
      onPress: () => navigation.navigate('ServerEditor'),
    },
    {
      label: 'Webhook',
      description: 'Alertmanager, Grafana, Uptime Kuma or a script',
      icon: Webhook,
      onPress: () => navigation.navigate('WebhookEditor'),
    },
  ];

  return (
    <ScreenLayout>
      <StackHeader
        title="Integrations"
        actions={<HeaderIconButton icon={Plus} label="Add integration" variant="accent" onPress={openMenu} />}
      />
      <ScreenScrollView onRefresh={query.refetch}>
        <ConnectionBanner asOf={query.dataUpdatedAt || undefined} />
        <QueryStateView query={query} subject="integrations">
          {(sources) => (sources.length === 0 ? emptyState : <SourceSections sources={sources} onOpen={openSource} />)}
        </QueryStateView>
      </ScreenScrollView>
      {isMenuOpen && (
        <ActionMenuSheet title="Add integration" actions={menuActions} onClose={() => setIsMenuOpen(false)} />
      )}
    </ScreenLayout>
  );
}
