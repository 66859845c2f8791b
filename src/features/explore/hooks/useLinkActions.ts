import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';

import { useConnection } from '../../../api';
import type { MenuAction } from '../../../components/ActionMenuSheet';
import { copyText } from '../../../components/copyText';

/** Returns the menu actions for the link to `path`, which is a deep link path of the app. */
export function useLinkActions(path: string): MenuAction[] {
  const navigation = useNavigation();
  const link = `${useConnection().serverUrl}/links/${path}`;
  return [
    {
      label: 'Send link to a conversation',
      icon: Send,
      onPress: () => navigation.navigate('ShareToConversation', { text: link }),
    },
    { label: 'Copy link', icon: Copy, onPress: () => void copyText(link, 'Link') },
  ];
}
