import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';

import { ListRow } from '../../../components/ListRow';

export function HandoverRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={ClipboardList}
      tone="teal"
      title="Handover"
      subtitle="Summarise your shift for the next one"
      onPress={() => navigation.navigate('Handover')}
    />
  );
}
