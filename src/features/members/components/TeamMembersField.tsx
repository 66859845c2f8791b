import { useState } from 'react';

import { useApi, type Schemas } from '../../../api';
import { FieldGroup } from '../../../components/FieldGroup';
import { ListCard } from '../../../components/ListCard';
import { QueryStateView } from '../../../components/QueryStateView';
import { SearchField } from '../../../components/SearchField';
import { SelectableRow } from '../../../components/SelectableRow';
import { Column } from '../../../components/Stack';
import { UserAvatar } from '../../../components/UserAvatar';
import { formatCount } from '../../../utils/formatCount';
import { formatEmail } from '../../../utils/formatEmail';
import { matchesSearch } from '../../../utils/textSearch';
import { toggleItem } from '../../../utils/toggleItem';

const MAX_ROW_COUNT = 50;

/** Returns the colleagues that match `searchText`, with `firstIds` at the top. */
function findColleagues(colleagues: Schemas['Colleague'][], searchText: string, firstIds: string[]) {
  const matches = colleagues.filter(({ displayName, email }) => matchesSearch(searchText, displayName, email));
  return [...matches.filter(({ id }) => firstIds.includes(id)), ...matches.filter(({ id }) => !firstIds.includes(id))];
}

function getListHint(matchCount: number): string | undefined {
  if (matchCount === 0) return 'Nobody matches this search.';
  return matchCount > MAX_ROW_COUNT
    ? `Search to find the other ${formatCount(matchCount - MAX_ROW_COUNT)}.`
    : undefined;
}

export function TeamMembersField({ value, onChange }: { value: string[]; onChange: (memberIds: string[]) => void }) {
  const query = useApi().useQuery('get', '/colleagues');
  const [searchText, setSearchText] = useState('');
  // Rows keep their position while the selection changes.
  const [initialMemberIds] = useState(value);
  const matches = findColleagues(query.data?.items ?? [], searchText, initialMemberIds);

  return (
    <FieldGroup label={`Members · ${formatCount(value.length)}`} hint={query.data && getListHint(matches.length)}>
      <Column gap="md">
        <SearchField placeholder="Search members" value={searchText} onChangeText={setSearchText} />
        <QueryStateView query={query} subject="members" isCompact />
        {matches.length > 0 && (
          <ListCard>
            {matches.slice(0, MAX_ROW_COUNT).map(({ id, displayName, email }) => (
              <SelectableRow
                key={id}
                role="checkbox"
                leading={<UserAvatar name={displayName} />}
                title={displayName}
                subtitle={formatEmail(email)}
                isSelected={value.includes(id)}
                onPress={() => onChange(toggleItem(value, id))}
              />
            ))}
          </ListCard>
        )}
      </Column>
    </FieldGroup>
  );
}
