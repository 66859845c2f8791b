import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { EmptyStateView } from '../../../components/EmptyStateView';
import { NextPageStatus } from '../../../components/NextPageStatus';
import { QueryStateView } from '../../../components/QueryStateView';
import { StaleDataBanner } from '../../../components/StaleDataBanner';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';
import { loadNextPage } from '../../../utils/pages';
import { useHostSearch, useItemSearch, useTriggerSearch, type Search, type SearchScope } from '../hooks/useSearch';
import { CardList } from './CardList';
import { HostRow } from './HostRow';
import { ItemValueRow } from './ItemValueRow';
import { TriggerRow } from './TriggerRow';

interface ResultListProps {
  scope: SearchScope;
  /** Scrolls with the list. The default is the list's own stale data banner. */
  header?: ReactElement;
}

interface SearchResultListProps<Row extends { id: string }> extends ResultListProps {
  search: Search<Row>;
  subject: string;
  renderRow: (row: Row, pageIds: string[]) => ReactElement;
}

function ListFooter<Row extends { id: string }>({ search }: { search: Search<Row> }) {
  if (!search.data?.isTruncated || search.hasNextPage) return <NextPageStatus query={search} />;

  return (
    <AppText variant="label" color="textSecondary" isCentered style={styles.footer}>
      These are the first {formatCount(search.data.totalCount)}. Type more to narrow the search.
    </AppText>
  );
}

function SearchResultList<Row extends { id: string }>({
  scope,
  header,
  search,
  subject,
  renderRow,
}: SearchResultListProps<Row>) {
  const isOnHostScreen = scope.hostId !== undefined;
  const emptyText =
    scope.text === ''
      ? { title: `No ${subject}`, message: `This ${isOnHostScreen ? 'host' : 'server'} has no enabled ${subject}.` }
      : { title: `No ${subject} match`, message: `Nothing found for “${scope.text}”. Try fewer or shorter words.` };

  return (
    <CardList
      rows={search.data?.rows ?? []}
      inset={subject === 'items' ? 'text' : 'tile'}
      getKey={({ row }) => row.id}
      renderRow={({ row, pageIds }) => renderRow(row, pageIds)}
      header={header ?? <StaleDataBanner query={search} />}
      footer={<ListFooter search={search} />}
      placeholder={
        <QueryStateView query={search} subject={subject} isCompact={isOnHostScreen}>
          {() => <EmptyStateView {...emptyText} icon={SearchX} isCompact={isOnHostScreen} />}
        </QueryStateView>
      }
      onRefresh={search.refetch}
      onEndReached={() => !search.isPlaceholderData && loadNextPage(search)}
    />
  );
}

export function HostResultList(props: ResultListProps) {
  const { scope } = props;
  return (
    <SearchResultList
      {...props}
      search={useHostSearch(scope)}
      subject="hosts"
      renderRow={(host) => <HostRow serverId={scope.serverId} host={host} searchText={scope.text} />}
    />
  );
}

export function TriggerResultList(props: ResultListProps) {
  const { scope } = props;
  return (
    <SearchResultList
      {...props}
      search={useTriggerSearch(scope)}
      subject="triggers"
      renderRow={(trigger) => <TriggerRow scope={scope} trigger={trigger} />}
    />
  );
}

export function ItemResultList(props: ResultListProps) {
  const { scope } = props;
  return (
    <SearchResultList
      {...props}
      search={useItemSearch(scope)}
      subject="items"
      renderRow={(item, pageIds) => <ItemValueRow scope={scope} item={item} pageIds={pageIds} />}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.lg },
});
