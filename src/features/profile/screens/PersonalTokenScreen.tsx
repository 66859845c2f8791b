import ServerOff from 'lucide-react-native/icons/server-off';

import { useApi } from '../../../api';
import { QueryScreen } from '../../../components/QueryScreen';
import type { ScreenProps } from '../../../navigation/types';
import { NoticeScreen } from '../../auth/components/NoticeScreen';
import { PersonalTokenForm } from '../components/PersonalTokenForm';

export function PersonalTokenScreen({ route: { params } }: ScreenProps<'PersonalToken'>) {
  const query = useApi().useQuery('get', '/personal-tokens');
  return (
    <QueryScreen title="Your Zabbix account" query={query} subject="your Zabbix account">
      {({ items }) => {
        const token = items.find(({ serverId }) => serverId === params.serverId);
        if (token) return <PersonalTokenForm token={token} />;
        return (
          <NoticeScreen
            icon={ServerOff}
            tone="neutral"
            title="No longer available"
            message="This server was removed, or you no longer have access to it."
          />
        );
      }}
    </QueryScreen>
  );
}
