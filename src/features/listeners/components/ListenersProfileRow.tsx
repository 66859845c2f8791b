import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';

import { ListRow } from '../../../components/ListRow';
import { useListeners } from '../hooks/useListeners';

export function ListenersProfileRow() {
  const navigation = useNavigation();
  const activeCount = useListeners().data?.filter((listener) => listener.active).length;
  return (
    <ListRow
      icon={BellRing}
      tone="danger"
      title="Listeners"
      value={activeCount === undefined ? undefined : `${activeCount || 'None'} on`}
      onPress={() => navigation.navigate('Listeners')}
    />
  );
}
