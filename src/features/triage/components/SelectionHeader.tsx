import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { HeaderIconButton } from '../../../components/HeaderIconButton';
import { Column, Row } from '../../../components/Stack';
import { TextLink } from '../../../components/TextLink';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';
import type { ListState } from '../hooks/useListState';

export function SelectionHeader({ list: { selectedRows, selectableRows, setSelectedIds } }: { list: ListState }) {
  const selectedCount = selectedRows.length;
  const selectableIds = selectableRows.map(({ id }) => id);
  const isAllSelected = selectedCount === selectableIds.length;
  return (
    <Row gap="lg" style={styles.header}>
      <HeaderIconButton icon={X} label="Cancel selection" onPress={() => setSelectedIds(null)} />
      <Column fill>
        <AppText role="heading" aria-live="polite" variant="title" numberOfLines={1}>
          {formatCount(selectedCount)} selected
        </AppText>
      </Column>
      {selectableIds.length > 0 && (
        <TextLink
          isLarge
          label={isAllSelected ? 'Clear' : 'Select all'}
          onPress={() => setSelectedIds(isAllSelected ? [] : selectableIds)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // As high as LargeTitleHeader, so that a long press does not move the rows.
  header: { minHeight: 66, paddingHorizontal: spacing.xl },
});
