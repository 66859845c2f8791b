import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import History from 'lucide-react-native/icons/history';
import MoonStar from 'lucide-react-native/icons/moon-star';
import SearchX from 'lucide-react-native/icons/search-x';
import Unplug from 'lucide-react-native/icons/unplug';

import { useIsOnline } from '../../../api';
import { EmptyStateView } from '../../../components/EmptyStateView';
import { formatQuantity } from '../../../utils/formatCount';
import { NoSourcesView } from '../../incidents/components/NoSourcesView';
import { ACTIVE_FILTER, areFiltersEqual, RESOLVED_FILTER, UNACKNOWLEDGED_FILTER } from '../../incidents/filter';
import type { IncidentFilter } from '../../incidents/types';
import { useSources } from '../../integrations/hooks/useSources';

interface EmptyIncidentListProps {
  filter: IncidentFilter;
  onChangeFilter: (filter: IncidentFilter) => void;
}

export function EmptyIncidentList({ filter, onChangeFilter }: EmptyIncidentListProps) {
  const sources = useSources().data;
  const showActive = { label: 'Show all active', onPress: () => onChangeFilter(ACTIVE_FILTER) };

  if (sources?.length === 0) return <NoSourcesView />;
  if (areFiltersEqual(filter, ACTIVE_FILTER))
    return <NoActiveIncidents onShowResolved={() => onChangeFilter(RESOLVED_FILTER)} />;
  if (areFiltersEqual(filter, UNACKNOWLEDGED_FILTER)) {
    return (
      <EmptyStateView
        icon={CheckCheck}
        tone="success"
        title="Nothing to acknowledge"
        message="No active incident is waiting for an answer."
        action={showActive}
      />
    );
  }
  return (
    <EmptyStateView
      icon={SearchX}
      title="No matching incidents"
      message="Nothing fits this search and these filters."
      action={showActive}
    />
  );
}

/** Says "All quiet" only while every source is known to deliver. */
function NoActiveIncidents({ onShowResolved }: { onShowResolved: () => void }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const sources = useSources().data;

  if (!isOnline || !sources?.every((source) => source.gap === undefined && source.linkStatus === 'ok')) {
    return (
      <EmptyStateView
        icon={Unplug}
        tone="warning"
        title="No known incidents"
        message="Nocturn may not have the latest from every source, so some could be missing."
        action={{ label: 'Check connections', onPress: () => navigation.navigate('ConnectionStatus') }}
      />
    );
  }
  return (
    <EmptyStateView
      icon={MoonStar}
      title="All quiet"
      message={`Nothing is open on your ${sources.length === 1 ? 'source' : formatQuantity(sources.length, 'source')}.`}
      action={{ label: 'See resolved incidents', icon: History, onPress: onShowResolved }}
    />
  );
}
