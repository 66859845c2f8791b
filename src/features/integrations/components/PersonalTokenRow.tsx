import { useNavigation } from '@react-navigation/native';
import Server from 'lucide-react-native/icons/server';

import type { Schemas } from '../../../api';
import { ListRow } from '../../../components/ListRow';
import { AccountLinkBadge } from './AccountLinkBadge';

export function PersonalTokenRow({ token }: { token: Schemas['PersonalToken'] }) {
  const navigation = useNavigation();
  const { serverId, serverName, status, username } = token;
  return (
    <ListRow
      icon={Server}
      tone="neutral"
      title={serverName}
      subtitle={status === 'not_linked' ? 'Using the company’s token' : username || 'Your own token'}
      badge={<AccountLinkBadge status={status} />}
      hasChevron={false}
      onPress={() => navigation.navigate('PersonalToken', { serverId })}
    />
  );
}
