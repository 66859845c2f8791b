import { FlashList } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { EmptyStateView } from '../../../components/EmptyStateView';
import { ListDivider } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ModalSheet } from '../../../components/ModalSheet';
import { NextPageStatus } from '../../../components/NextPageStatus';
import { QueryStateView } from '../../../components/QueryStateView';
import { getSeverityAppearance } from '../../../components/severity';
import { SeverityIcon } from '../../../components/SeverityIcon';
import { spacing } from '../../../theme';
import { formatQuantity } from '../../../utils/formatCount';
import { formatDateTime } from '../../../utils/formatTime';
import { loadNextPage } from '../../../utils/pages';
import { useIncidentCount, useIncidentList } from '../../incidents/hooks/useIncidents';
import type { Incident, IncidentFilter } from '../../incidents/types';
import { toIncidentFilter, type Rule } from '../listenerForm';
import { SettingRow } from './SettingRow';

const PREVIEW_PERIOD_SECONDS = 7 * 24 * 60 * 60;
const TYPING_DELAY_MS = 300;

function renderMatch({ item }: { item: Incident }) {
  return (
    <ListRow
      leading={<SeverityIcon severity={item.severity} isTinted={item.acknowledged || item.status === 'resolved'} />}
      title={item.name}
      subtitle={`${getSeverityAppearance(item.severity).label} · ${item.hostName} · ${formatDateTime(item.startedAt)}`}
    />
  );
}

function MatchDivider() {
  return <ListDivider inset="tile" />;
}

function MatchesSheet({ filter, onClose }: { filter: IncidentFilter; onClose: () => void }) {
  const query = useIncidentList(filter);
  return (
    <ModalSheet isFullHeight title="Matched in the last 7 days" onClose={onClose}>
      <QueryStateView isCompact query={query} subject="the matches">
        {(incidents) => (
          <View style={styles.list}>
            <FlashList
              data={incidents}
              keyExtractor={(incident) => incident.id}
              renderItem={renderMatch}
              ItemSeparatorComponent={MatchDivider}
              onEndReached={() => loadNextPage(query)}
              ListFooterComponent={<NextPageStatus query={query} />}
              ListEmptyComponent={
                <EmptyStateView
                  isCompact
                  icon={SearchX}
                  title="Nothing matched"
                  message="If you expected incidents here, check the tags and the severity."
                />
              }
            />
          </View>
        )}
      </QueryStateView>
    </ModalSheet>
  );
}

/** Shows what `rule` would have matched, through the same filter as the incident list. */
export function RulePreviewRow({ rule }: { rule: Rule }) {
  const [tags] = useDebounce(rule.tags, TYPING_DELAY_MS);
  const filter = { ...toIncidentFilter({ ...rule, tags }), periodSeconds: PREVIEW_PERIOD_SECONDS };
  const { data, isError, isPaused } = useIncidentCount(filter);
  const placeholder = isError || isPaused ? 'Unavailable' : 'Counting…';

  return (
    <SettingRow
      icon={History}
      title="Last 7 days"
      value={data ? formatQuantity(data.totalCount, 'match', 'matches') : placeholder}
      isSet={false}
      renderSheet={(onClose) => <MatchesSheet filter={filter} onClose={onClose} />}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -spacing.xl },
});
