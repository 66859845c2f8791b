import { FlashList } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../api';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { NextPageStatus } from '../../../components/NextPageStatus';
import { QueryStateView } from '../../../components/QueryStateView';
import { useContentPadding } from '../../../components/useContentPadding';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { spacing } from '../../../theme';
import { loadNextPage } from '../../../utils/pages';

interface PagedCardListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>, Schemas['Problem']>;
  subject: string;
  header?: ReactElement;
  emptyState: ReactElement;
  renderCard: (item: Item) => ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function PagedCardList<Item extends { id: string }>(props: PagedCardListProps<Item>) {
  const { query, subject, header, emptyState, renderCard, onRefresh } = props;
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <>
      <ConnectionBanner hasMargins />
      <FlashList
        data={query.data?.pages.flatMap((page) => page.items)}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <View style={styles.card}>{renderCard(item)}</View>}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryStateView query={query} subject={subject}>
            {() => emptyState}
          </QueryStateView>
        }
        ListFooterComponent={<NextPageStatus query={query} />}
        contentContainerStyle={{ ...padding, flexGrow: 1 }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => loadNextPage(query)}
        refreshControl={refreshControl}
      />
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.md } });
