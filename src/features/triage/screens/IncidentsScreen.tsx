import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import type { TabProps } from '../../../navigation/types';
import { useIncidentList, usePageTrimming } from '../../incidents/hooks/useIncidents';
import { INCIDENT_QUERIES } from '../../incidents/incidentCache';
import { EmptyIncidentList } from '../components/EmptyIncidentList';
import { FilterBar } from '../components/FilterBar';
import { IncidentList } from '../components/IncidentList';
import { IncidentsHeader } from '../components/IncidentsHeader';
import { ListBanners } from '../components/ListBanners';
import { SelectionBar } from '../components/SelectionBar';
import { SelectionHeader } from '../components/SelectionHeader';
import { useListFilter } from '../hooks/useListFilter';
import { useListState } from '../hooks/useListState';

export function IncidentsScreen({ route }: TabProps<'Incidents'>) {
  const queryClient = useQueryClient();
  const listFilter = useListFilter(route.params);
  const { queryFilter, listKey } = listFilter;
  const query = useIncidentList(queryFilter);
  const list = useListState(query, listKey);
  usePageTrimming(queryFilter, query, !list.isFrozen);
  const [headerHeight, setHeaderHeight] = useState(0);
  const refreshIncidents = () => queryClient.invalidateQueries(INCIDENT_QUERIES);

  return (
    <ScreenLayout>
      {list.isSelecting ? (
        <SelectionHeader list={list} minHeight={headerHeight} />
      ) : (
        <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
          <IncidentsHeader listFilter={listFilter} onStartSelection={() => list.setSelectedIds([])} />
        </View>
      )}
      <FilterBar {...listFilter} />
      <ListBanners query={query} />
      {list.rows.length > 0 ? (
        <IncidentList key={listKey} list={list} query={query} onRefresh={refreshIncidents} />
      ) : (
        <ScreenScrollView onRefresh={refreshIncidents}>
          <QueryStateView query={query} subject="incidents">
            {() => <EmptyIncidentList filter={queryFilter} onChangeFilter={listFilter.setFilter} />}
          </QueryStateView>
        </ScreenScrollView>
      )}
      {list.isSelecting && <SelectionBar list={list} filter={queryFilter} hasNextPage={query.hasNextPage} />}
    </ScreenLayout>
  );
}
