import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useApi, type Schemas } from '../../../../api';
import { EmptyStateView } from '../../../../components/EmptyStateView';
import { QueryStateView } from '../../../../components/QueryStateView';
import { SearchField } from '../../../../components/SearchField';
import { SelectableRow } from '../../../../components/SelectableRow';
import { Column } from '../../../../components/Stack';
import { UserAvatar } from '../../../../components/UserAvatar';
import { spacing } from '../../../../theme';
import { formatEmail } from '../../../../utils/formatEmail';
import { matchesSearch } from '../../../../utils/textSearch';
import { toggleItem } from '../../../../utils/toggleItem';

interface ColleaguePickerProps {
  excludedIds: string[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

/** A searchable multiple choice of the company's members. It fills its parent. */
export function ColleaguePicker({ excludedIds, selectedIds, onChange }: ColleaguePickerProps) {
  const query = useApi().useQuery('get', '/colleagues');
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const isCandidate = ({ id, displayName, email }: Schemas['Colleague']) =>
    !excludedIds.includes(id) && matchesSearch(searchText, displayName, email);

  return (
    <Column gap="md" fill>
      <SearchField placeholder="Search colleagues" value={searchText} onChangeText={setSearchText} />
      <QueryStateView query={query} subject="colleagues" isCompact>
        {({ items }) => (
          <FlatList
            data={items.filter(isCandidate)}
            extraData={selectedIds}
            keyboardShouldPersistTaps="handled"
            style={styles.list}
            renderItem={({ item }) => (
              <SelectableRow
                role="checkbox"
                leading={<UserAvatar name={item.displayName} />}
                title={item.displayName}
                subtitle={formatEmail(item.email)}
                isSelected={selectedIds.includes(item.id)}
                onPress={() => onChange(toggleItem(selectedIds, item.id))}
              />
            )}
            ListEmptyComponent={
              <EmptyStateView
                icon={Users}
                title={isSearching ? 'No matching colleagues' : 'Nobody to add'}
                message={isSearching ? 'Check the spelling, or search by e-mail.' : 'An admin can invite more people.'}
                isCompact
              />
            }
          />
        )}
      </QueryStateView>
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.xl },
});
