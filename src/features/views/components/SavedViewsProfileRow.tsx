import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';

import { ListRow } from '../../../components/ListRow';
import { useSavedViews } from '../hooks/useSavedViews';

export function SavedViewsProfileRow() {
  const navigation = useNavigation();
  const viewCount = useSavedViews().data?.length;
  return (
    <ListRow
      icon={Bookmark}
      tone="violet"
      title="Saved views"
      value={viewCount ? String(viewCount) : undefined}
      onPress={() => navigation.navigate('SavedViews')}
    />
  );
}
