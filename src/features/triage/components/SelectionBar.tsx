import { useIsFocused, useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useEffect, useState } from 'react';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { BottomActionBar } from '../../../components/BottomActionBar';
import { Column } from '../../../components/Stack';
import { useHardwareBack } from '../../../components/useHardwareBack';
import { formatCount } from '../../../utils/formatCount';
import { AcknowledgeIdsSheet, AcknowledgeSheet } from '../../incidents/components/AcknowledgeSheet';
import type { Incident, IncidentFilter } from '../../incidents/types';
import type { ListState } from '../hooks/useListState';
import { useMatchingIds } from '../hooks/useMatchingIds';

interface SelectionBarProps {
  list: ListState;
  filter: IncidentFilter;
  hasNextPage: boolean;
}

/** Replaces the tab bar in selection mode. */
export function SelectionBar({ list, filter, hasNextPage }: SelectionBarProps) {
  const { selectedRows, selectableRows } = list;
  const endSelection = () => list.setSelectedIds(null);
  const isEveryLoadedRowSelected = hasNextPage && selectedRows.length === selectableRows.length;
  const canMatchUnacknowledged = filter.status !== 'resolved' && filter.acknowledged !== true;
  const isAcknowledgeAllOffered = canMatchUnacknowledged && (selectedRows.length === 0 || isEveryLoadedRowSelected);
  const navigation = useNavigation();
  // A copy, so that a live update cannot change what the open sheet acknowledges.
  const [sheetIncidents, setSheetIncidents] = useState<Incident[] | null>(null);
  const matchingIds = useMatchingIds();
  const matches = matchingIds.data?.ids.length ? matchingIds.data : undefined;
  // Android calls the newest handler. After a return from another screen that would be this one, not the sheet's.
  useHardwareBack(endSelection, useIsFocused() && !sheetIncidents && !matches);

  useEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation]);

  return (
    <BottomActionBar>
      <Column fill gap="md">
        {isAcknowledgeAllOffered && (
          <ActionButton
            variant="tinted"
            label="Acknowledge all matching"
            isBusy={matchingIds.isPending}
            onPress={() => matchingIds.mutate(filter)}
          />
        )}
        {(selectedRows.length > 0 || !isAcknowledgeAllOffered) && (
          <ActionButton
            icon={CheckCheck}
            label={`Acknowledge ${formatCount(selectedRows.length)}`}
            disabled={selectedRows.length === 0}
            onPress={() => setSheetIncidents(selectedRows)}
          />
        )}
      </Column>
      {sheetIncidents && (
        <AcknowledgeSheet incidents={sheetIncidents} onQueued={endSelection} onClose={() => setSheetIncidents(null)} />
      )}
      {matches && (
        <AcknowledgeIdsSheet
          ids={matches.ids}
          canClose
          onClose={matchingIds.reset}
          onQueued={endSelection}
          summary={
            <AppText color="textSecondary">
              {matches.isTruncated ? `The first ${formatCount(matches.ids.length)}` : 'All'} unacknowledged incidents in
              “{matches.filterName}”. Any that arrive from now on are left alone.
            </AppText>
          }
        />
      )}
    </BottomActionBar>
  );
}
