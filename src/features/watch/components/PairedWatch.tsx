import Check from 'lucide-react-native/icons/check';
import Watch from 'lucide-react-native/icons/watch';

import type { Schemas } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { StatusBadge } from '../../../components/StatusBadge';
import { formatTimeAgo } from '../../../utils/formatTime';
import { useNow } from '../../../utils/useNow';
import { useUnpairWatch } from '../hooks/useWatchActions';
import { WatchStep } from './WatchStep';

export function PairedWatch({ session }: { session: Schemas['Session'] }) {
  const now = useNow();
  const unpair = useUnpairWatch(session);

  return (
    <WatchStep
      tone="success"
      title="Your watch is paired"
      message="It can acknowledge and change listeners, and signs out together with this phone."
      actions={<ActionButton label="Unpair watch" variant="destructive" flex={1} {...unpair} />}
    >
      <ListCard>
        <ListRow
          icon={Watch}
          tone="teal"
          title={session.deviceName}
          subtitle={`Seen ${formatTimeAgo(session.lastSeenAt, now)}`}
          badge={<StatusBadge label="Paired" tone="success" icon={Check} />}
        />
      </ListCard>
    </WatchStep>
  );
}
