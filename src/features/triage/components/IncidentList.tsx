import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { ActionButton } from '../../../components/ActionButton';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { useContentPadding } from '../../../components/useContentPadding';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { createFadeIn, durationsMs, spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';
import { IncidentListItem } from '../../incidents/components/IncidentListItem';
import type { IncidentListQuery } from '../../incidents/hooks/useIncidents';
import type { Incident } from '../../incidents/types';
import type { ListState } from '../hooks/useListState';
import { NewIncidentsButton } from './NewIncidentsButton';

const SCROLLED_OFFSET = 24;
const NEW_ROW_FADE = createFadeIn(durationsMs.newRow);

interface IncidentListProps {
  query: IncidentListQuery;
  list: ListState;
  onRefresh: () => Promise<unknown>;
}

/** Returns the list's `onEndReached`. A live refetch cancels a page request, so it repeats until the list has grown. */
function useLoadMore({ hasNextPage, fetchStatus, isError, fetchNextPage }: IncidentListQuery, rowCount: number) {
  const [rowCountAtEnd, setRowCountAtEnd] = useState<number | null>(null);
  if (rowCountAtEnd !== null && rowCountAtEnd !== rowCount) setRowCountAtEnd(null);
  const shouldFetch = rowCountAtEnd === rowCount && hasNextPage && fetchStatus === 'idle' && !isError;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [shouldFetch, fetchNextPage]);

  return () => setRowCountAtEnd(rowCount);
}

function ListFooter({ query }: { query: IncidentListQuery }) {
  if (!query.hasNextPage || query.isPaused) return null;
  if (!query.isError) return <ListSkeleton rowCount={1} />;
  return (
    <ActionButton
      isCompact
      variant="tinted"
      label="Couldn’t load more. Try again"
      onPress={() => void query.fetchNextPage()}
    />
  );
}

export function IncidentList({ list, query, onRefresh }: IncidentListProps) {
  const { rows, heldCount, outdatedIds, insertedIds, showHeldRows, setIsScrolled, setIsTouched } = list;
  const listRef = useRef<FlashListRef<Incident>>(null);
  const loadMore = useLoadMore(query, rows.length);
  const isHeldCountPartial = query.hasNextPage && heldCount === query.data?.length;
  useScrollToTop(listRef);

  const showNewIncidents = () => {
    showHeldRows();
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="incident-list"
        data={rows}
        keyExtractor={(incident) => incident.id}
        contentContainerStyle={useContentPadding()}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={useRefreshControl(onRefresh)}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > SCROLLED_OFFSET)}
        onTouchStart={() => setIsTouched(true)}
        onTouchEnd={() => setIsTouched(false)}
        onTouchCancel={() => setIsTouched(false)}
        ListFooterComponent={<ListFooter query={query} />}
        renderItem={({ item }) => (
          <Animated.View style={[styles.row, insertedIds.has(item.id) && NEW_ROW_FADE]}>
            <IncidentListItem
              incident={item}
              isOutdated={outdatedIds.has(item.id)}
              isSelected={list.isSelecting ? list.isSelected(item) : undefined}
              onToggle={list.isSelectable(item) ? list.toggleIncident : undefined}
            />
          </Animated.View>
        )}
      />
      {heldCount > 0 && (
        <NewIncidentsButton
          label={`${formatCount(heldCount)}${isHeldCountPartial ? '+' : ''} new`}
          onPress={showNewIncidents}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  row: { paddingBottom: spacing.md },
});
