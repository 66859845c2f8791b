import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { HeaderIconButton } from '../../../components/HeaderIconButton';
import { Column, Row } from '../../../components/Stack';
import { TextLink } from '../../../components/TextLink';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';
import type { ListState } from '../hooks/useListState';

interface SelectionHeaderProps {
  list: ListState;
  /** The height of the header that this one replaces, so that a long press does not move the rows. */
  minHeight: number;
}

export function SelectionHeader({
  list: { selectedRows, selectableRows, setSelectedIds },
  minHeight,
}: SelectionHeaderProps) {
  const selectedCount = selectedRows.length;
  const selectableIds = selectableRows.map(({ id }) => id);
  const isAllSelected = selectedCount === selectableIds.length;
  return (
    <Row gap="lg" style={[styles.header, { minHeight }]}>
      <HeaderIconButton icon={X} label="Cancel selection" onPress={() => setSelectedIds(null)} />
      <Column fill>
        <AppText role="heading" aria-live="polite" variant="title" numberOfLines={1} adjustsFontSizeToFit>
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
  header: { paddingHorizontal: spacing.xl },
});
