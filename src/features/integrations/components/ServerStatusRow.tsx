import Server from 'lucide-react-native/icons/server';

import { ListRow } from '../../../components/ListRow';
import { StatusBadge } from '../../../components/StatusBadge';
import { useNow } from '../../../utils/useNow';
import { describeServer, getLinkStyle, type Link } from '../linkStatus';

interface ServerStatusRowProps {
  server: Link & { name: string };
  onPress?: () => void;
}

export function ServerStatusRow({ server, onPress }: ServerStatusRowProps) {
  const now = useNow();
  const style = getLinkStyle(server);
  return (
    <ListRow
      icon={Server}
      tone={style.tone}
      title={server.name}
      subtitle={describeServer(server, now)}
      badge={<StatusBadge {...style} />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
