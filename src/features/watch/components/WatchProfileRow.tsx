import { useNavigation } from '@react-navigation/native';
import Watch from 'lucide-react-native/icons/watch';

import { ListRow } from '../../../components/ListRow';
import { useWatchStatus } from '../hooks/useWatchStatus';

export function WatchProfileRow() {
  const navigation = useNavigation();
  const { data: status } = useWatchStatus();
  const value = status && (status.session ? 'Paired' : 'Not paired');

  return <ListRow icon={Watch} tone="teal" title="Watch" value={value} onPress={() => navigation.navigate('Watch')} />;
}
