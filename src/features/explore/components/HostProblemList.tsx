import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyStateView } from '../../../components/EmptyStateView';
import { NextPageStatus } from '../../../components/NextPageStatus';
import { QueryStateView } from '../../../components/QueryStateView';
import { useContentPadding } from '../../../components/useContentPadding';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { spacing } from '../../../theme';
import { loadNextPage } from '../../../utils/pages';
import { IncidentListItem } from '../../incidents/components/IncidentListItem';
import { useIncidentList } from '../../incidents/hooks/useIncidents';
import type { IncidentFilter } from '../../incidents/types';
import { useMonitoringServers } from '../hooks/useMonitoringServers';
import { ListHeader } from './CardList';

export function buildHostProblemFilter(serverId: string, hostId: string): IncidentFilter {
  return { status: 'problem', hosts: [`${serverId}:${hostId}`] };
}

function NoProblemsView({ serverId }: { serverId: string }) {
  const server = useMonitoringServers().data?.find(({ id }) => id === serverId);
  return server?.gap ? (
    <EmptyStateView
      isCompact
      icon={Unplug}
      tone="warning"
      title="No known problems"
      message={`There is a gap in data from ${server.name}, so some may be missing.`}
    />
  ) : (
    <EmptyStateView
      isCompact
      icon={CircleCheck}
      tone="success"
      title="No open problems"
      message="Nothing is open on this host."
    />
  );
}

interface HostProblemListProps {
  serverId: string;
  hostId: string;
  header: ReactElement;
}

export function HostProblemList({ serverId, hostId, header }: HostProblemListProps) {
  const query = useIncidentList(buildHostProblemFilter(serverId, hostId));
  return (
    <FlashList
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <IncidentListItem incident={item} />
        </View>
      )}
      ListHeaderComponent={<ListHeader>{header}</ListHeader>}
      ListEmptyComponent={
        <QueryStateView query={query} subject="problems" isCompact>
          {() => <NoProblemsView serverId={serverId} />}
        </QueryStateView>
      }
      contentContainerStyle={useContentPadding()}
      refreshControl={useRefreshControl(query.refetch)}
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={() => loadNextPage(query)}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
});
