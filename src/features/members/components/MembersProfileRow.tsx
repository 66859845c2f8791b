import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';

import { useApi } from '../../../api';
import { ListRow } from '../../../components/ListRow';
import { formatCount } from '../../../utils/formatCount';

export function MembersProfileRow() {
  const navigation = useNavigation();
  const { data } = useApi().useQuery('get', '/members', { params: { query: { limit: 1 } } });
  return (
    <ListRow
      icon={Users}
      tone="accent"
      title="Members"
      value={data && formatCount(data.totalCount)}
      onPress={() => navigation.navigate('Members')}
    />
  );
}
