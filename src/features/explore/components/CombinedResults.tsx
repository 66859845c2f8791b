import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyStateView } from '../../../components/EmptyStateView';
import { ListCard } from '../../../components/ListCard';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SectionHeader } from '../../../components/SectionHeader';
import { Column } from '../../../components/Stack';
import { StaleDataBanner } from '../../../components/StaleDataBanner';
import { spacing } from '../../../theme';
import { formatResultCount } from '../formatResultCount';
import { useHostSearch, useItemSearch, useTriggerSearch, type Search } from '../hooks/useSearch';
import { HostRow } from './HostRow';
import { ItemValueRow } from './ItemValueRow';
import { TriggerRow } from './TriggerRow';

export type ResultKind = 'hosts' | 'triggers' | 'items';

const HOST_ROW_COUNT = 3;
const ROW_COUNT = 2;
const SECTION_TITLES: Record<ResultKind, string> = { hosts: 'Hosts', triggers: 'Triggers', items: 'Latest data' };

interface ResultSectionProps<Row extends { id: string }> {
  kind: ResultKind;
  search: Search<Row>;
  renderRow: (row: Row, pageIds: string[]) => ReactElement;
  onSeeAll: (kind: ResultKind) => void;
}

function ResultSection<Row extends { id: string }>({ kind, search, renderRow, onSeeAll }: ResultSectionProps<Row>) {
  if (search.data?.totalCount === 0) return null;

  const title = SECTION_TITLES[kind];
  const seeAllAction = {
    label: 'See all',
    accessibilityLabel: `See all ${title.toLowerCase()}`,
    onPress: () => onSeeAll(kind),
  };
  return (
    <>
      <SectionHeader
        title={search.data ? `${title} · ${formatResultCount(search.data)}` : title}
        action={search.hasNextPage ? seeAllAction : undefined}
      />
      <QueryStateView query={search} subject={kind} isCompact>
        {({ rows }) => (
          <ListCard inset={kind === 'items' ? 'text' : 'tile'}>
            {rows.map(({ row, pageIds }) => (
              <Fragment key={row.id}>{renderRow(row, pageIds)}</Fragment>
            ))}
          </ListCard>
        )}
      </QueryStateView>
    </>
  );
}

interface CombinedResultsProps {
  serverId: string;
  text: string;
  onSeeAll: (kind: ResultKind) => void;
}

/** The first matches of each kind. The sections load independently, since hosts answer long before items. */
export function CombinedResults({ serverId, text, onSeeAll }: CombinedResultsProps) {
  const scope = { serverId, text, pageSize: ROW_COUNT };
  const hosts = useHostSearch({ ...scope, pageSize: HOST_ROW_COUNT });
  const triggers = useTriggerSearch(scope);
  const items = useItemSearch(scope);
  const searches = [hosts, triggers, items];
  const refetch = () => Promise.all(searches.map((search) => search.refetch()));

  const renderContent = () => {
    if (searches.every(({ data }) => data === undefined))
      return <QueryStateView query={{ ...hosts, refetch }} subject="results" />;
    if (searches.every(({ data }) => data?.totalCount === 0)) {
      const message = `No host, trigger or item matches “${text}”. Try fewer or shorter words.`;
      return <EmptyStateView icon={SearchX} title="No matches" message={message} />;
    }
    return (
      <Column gap="lg" style={styles.sections}>
        <ResultSection
          kind="hosts"
          search={hosts}
          onSeeAll={onSeeAll}
          renderRow={(host) => <HostRow serverId={serverId} host={host} searchText={text} />}
        />
        <ResultSection
          kind="triggers"
          search={triggers}
          onSeeAll={onSeeAll}
          renderRow={(trigger) => <TriggerRow scope={scope} trigger={trigger} />}
        />
        <ResultSection
          kind="items"
          search={items}
          onSeeAll={onSeeAll}
          renderRow={(item, pageIds) => <ItemValueRow scope={scope} item={item} pageIds={pageIds} />}
        />
      </Column>
    );
  };

  return (
    <ScreenScrollView onRefresh={refetch}>
      <StaleDataBanner query={{ ...hosts, refetch }} />
      {renderContent()}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  // The scroll view would clip the touch target of the first "See all".
  sections: { paddingTop: spacing.md },
});
