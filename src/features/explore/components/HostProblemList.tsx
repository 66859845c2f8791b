import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyStateView } from '../../../components/EmptyStateView';
import { QueryStateView } from '../../../components/QueryStateView';
import { useContentPadding } from '../../../components/useContentPadding';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { spacing } from '../../../theme';
import { IncidentListItem } from '../../incidents/components/IncidentListItem';
import { useIncidentList } from '../../incidents/hooks/useIncidents';
import type { IncidentFilter } from '../../incidents/types';
import { ListHeader } from './CardList';

export function buildHostProblemFilter(serverId: string, hostId: string): IncidentFilter {
  return { status: 'problem', hosts: [`${serverId}:${hostId}`] };
}

export function HostProblemList({ filter, header }: { filter: IncidentFilter; header: ReactElement }) {
  const query = useIncidentList(filter);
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
          {() => (
            <EmptyStateView
              isCompact
              icon={CircleCheck}
              tone="success"
              title="No open problems"
              message="Nothing is open on this host."
            />
          )}
        </QueryStateView>
      }
      contentContainerStyle={useContentPadding()}
      refreshControl={useRefreshControl(query.refetch)}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && void query.fetchNextPage()}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
});
