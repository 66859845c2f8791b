import Activity from 'lucide-react-native/icons/activity';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { ActionMenuSheet } from '../../../components/ActionMenuSheet';
import { HeaderIconButton } from '../../../components/HeaderIconButton';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { StackHeader } from '../../../components/StackHeader';
import { StaleDataBanner } from '../../../components/StaleDataBanner';
import type { ScreenProps } from '../../../navigation/types';
import { HostSummaryCard } from '../components/HostSummaryCard';
import { HostTabs } from '../components/HostTabs';
import { getLookupData, LookupStateView } from '../components/LookupStateView';
import { StoredHostProblems } from '../components/StoredHostProblems';
import { useRecordHostVisit } from '../hooks/useHostFollow';
import { useHost } from '../hooks/useInventory';
import { useLinkActions } from '../hooks/useLinkActions';

/** A link to another host reuses the screen, so the key discards the previous host's tab and error. */
export function HostDetailScreen(props: ScreenProps<'HostDetail'>) {
  const { serverId, hostId } = props.route.params;
  return <HostDetailView key={`${serverId}:${hostId}`} {...props} />;
}

function HostDetailView({ navigation, route }: ScreenProps<'HostDetail'>) {
  const { serverId, hostId } = route.params;
  const query = useHost(serverId, hostId);
  const host = getLookupData(query);
  const linkActions = useLinkActions(`servers/${serverId}/hosts/${hostId}`);
  const [isShareOpen, setIsShareOpen] = useState(false);
  // A refetch of a query without data clears its error, which would bring the skeleton back at every poll.
  const [lastError, setLastError] = useState(query.error);
  if (query.error && query.error !== lastError) setLastError(query.error);
  useRecordHostVisit(serverId, hostId);

  if (!host && lastError?.code === 'zabbix_unavailable') {
    const retry = () => void query.refetch();
    return <StoredHostProblems serverId={serverId} hostId={hostId} reason={lastError.detail} onRetry={retry} />;
  }
  if (!host) {
    return (
      <ScreenLayout>
        <StackHeader title="Host" />
        <LookupStateView query={query} subject="host" />
      </ScreenLayout>
    );
  }

  const shareCard = () => {
    const card = { type: 'host', sourceId: serverId, targetId: hostId } as const;
    navigation.navigate('ShareToConversation', { card, label: host.name });
  };
  const summary = (
    <>
      <StaleDataBanner query={query} />
      <HostSummaryCard serverId={serverId} host={host} />
    </>
  );

  return (
    <ScreenLayout>
      <StackHeader
        title={host.name}
        actions={<HeaderIconButton icon={Share} label="Share" onPress={() => setIsShareOpen(true)} />}
      />
      <HostTabs serverId={serverId} host={host} summary={summary} />
      {isShareOpen && (
        <ActionMenuSheet
          title={`Share ${host.name}`}
          actions={[{ label: 'Share as a live card', icon: Activity, onPress: shareCard }, ...linkActions]}
          onClose={() => setIsShareOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}
