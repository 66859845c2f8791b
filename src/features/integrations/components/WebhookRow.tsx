import Webhook from 'lucide-react-native/icons/webhook';

import { ListRow } from '../../../components/ListRow';
import { StatusBadge } from '../../../components/StatusBadge';
import { useNow } from '../../../utils/useNow';
import type { Source } from '../hooks/useSources';
import { describeLastEvent, getLinkStyle, needsAttention } from '../linkStatus';

export function WebhookRow({ source, onPress }: { source: Source; onPress?: () => void }) {
  const now = useNow();
  return (
    <ListRow
      icon={Webhook}
      tone="violet"
      title={source.name}
      subtitle={describeLastEvent(source.lastEventAt, now)}
      badge={needsAttention(source) && <StatusBadge {...getLinkStyle(source)} />}
      onPress={onPress}
    />
  );
}
