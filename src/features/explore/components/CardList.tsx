import { FlashList } from '@shopify/flash-list';
import { type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ListDivider } from '../../../components/ListCard';
import { Column } from '../../../components/Stack';
import { useContentPadding } from '../../../components/useContentPadding';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { createStyles, radii } from '../../../theme';

interface CardListProps<Row> {
  rows: Row[];
  inset?: ComponentProps<typeof ListDivider>['inset'];
  getKey: (row: Row, index: number) => string;
  renderRow: (row: Row) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  /** Shown in place of the card while there are no rows. */
  placeholder?: ReactElement;
  onRefresh: () => Promise<unknown>;
  onEndReached?: () => void;
}

/** The empty last child turns the gap into a bottom margin that a header without content does not have. */
export function ListHeader({ children }: { children: ReactNode }) {
  return (
    <Column gap="lg">
      {children}
      <View />
    </Column>
  );
}

/** Looks like one ListCard, but mounts only the visible rows. */
export function CardList<Row>({
  rows,
  inset = 'text',
  getKey,
  renderRow,
  header,
  footer,
  placeholder,
  onRefresh,
  onEndReached,
}: CardListProps<Row>) {
  const styles = useStyles();
  return (
    <FlashList
      data={rows}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View style={[styles.row, index === 0 && styles.firstRow, index === rows.length - 1 && styles.lastRow]}>
          {index > 0 && <ListDivider inset={inset} />}
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={<ListHeader>{header}</ListHeader>}
      ListEmptyComponent={placeholder}
      ListFooterComponent={footer}
      contentContainerStyle={useContentPadding()}
      refreshControl={useRefreshControl(onRefresh)}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // New search results start at the top, instead of following the rows that were visible.
      maintainVisibleContentPosition={{ disabled: true }}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
