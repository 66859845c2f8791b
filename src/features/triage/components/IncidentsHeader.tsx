import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderIconButton } from '../../../components/HeaderIconButton';
import { LargeTitleHeader } from '../../../components/LargeTitleHeader';
import { SearchField } from '../../../components/SearchField';
import { spacing } from '../../../theme';
import { formatCount, formatQuantity } from '../../../utils/formatCount';
import { useHasPermission } from '../../auth/hooks/useCurrentUser';
import { ACTIVE_FILTER, areFiltersEqual } from '../../incidents/filter';
import { useIncidentCount } from '../../incidents/hooks/useIncidents';
import type { IncidentFilter } from '../../incidents/types';
import type { ListFilter } from '../hooks/useListFilter';

function useCountText(filter: IncidentFilter): string {
  const { data, isFetching } = useIncidentCount(filter);
  if (!data) return isFetching ? 'Loading…' : 'Not loaded';

  const { totalCount, unacknowledgedCount } = data;
  if (filter.status === 'resolved') return `${formatCount(totalCount)} resolved`;
  if (filter.status !== 'problem') return formatQuantity(totalCount, 'incident');
  if (totalCount === 0) return areFiltersEqual(filter, ACTIVE_FILTER) ? 'No active incidents' : 'No matches';
  return `${formatCount(totalCount)} active · ${formatCount(unacknowledgedCount)}\u00a0unacknowledged`;
}

interface IncidentsHeaderProps {
  listFilter: ListFilter;
  onStartSelection: () => void;
}

export function IncidentsHeader({ listFilter, onStartSelection }: IncidentsHeaderProps) {
  const { filter, queryFilter, updateFilter } = listFilter;
  const canAcknowledge = useHasPermission('ack');
  const [isSearchRequested, setIsSearchRequested] = useState(false);
  const isSearchVisible = isSearchRequested || filter.text !== undefined;
  const closeSearch = () => {
    setIsSearchRequested(false);
    updateFilter({ text: undefined });
  };

  return (
    <>
      <LargeTitleHeader
        title="Incidents"
        subtitle={useCountText(queryFilter)}
        actions={
          <>
            {isSearchVisible ? (
              <HeaderIconButton icon={X} label="Close search" onPress={closeSearch} />
            ) : (
              <HeaderIconButton icon={Search} label="Search" onPress={() => setIsSearchRequested(true)} />
            )}
            {canAcknowledge && (
              <HeaderIconButton icon={ListChecks} label="Select incidents" onPress={onStartSelection} />
            )}
          </>
        }
      />
      {isSearchVisible && (
        <View style={styles.search}>
          <SearchField
            autoFocus={isSearchRequested}
            placeholder="Search name, host or tag"
            value={filter.text ?? ''}
            onChangeText={(text) => updateFilter({ text })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
});
