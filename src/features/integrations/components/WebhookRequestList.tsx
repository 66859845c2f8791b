import Check from 'lucide-react-native/icons/check';
import Inbox from 'lucide-react-native/icons/inbox';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';

import type { Schemas } from '../../../api';
import { EmptyStateView } from '../../../components/EmptyStateView';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { formatTimestamp } from '../../../utils/formatTime';

const OUTCOME_STYLES = {
  accepted: { title: 'Accepted', icon: Check, tone: 'success' },
  partial: { title: 'Partly accepted', icon: TriangleAlert, tone: 'warning' },
  rejected: { title: 'Refused', icon: X, tone: 'danger' },
} as const;

export function WebhookRequestList({ requests }: { requests: Schemas['WebhookRequest'][] }) {
  return (
    <ListCard>
      {requests.length === 0 && (
        <EmptyStateView
          icon={Inbox}
          title="No requests yet"
          message="Send a test from the sender, and it shows up here."
          isCompact
        />
      )}
      {requests.map(({ at, outcome, detail }, index) => (
        <ListRow key={index} {...OUTCOME_STYLES[outcome]} subtitle={detail} value={formatTimestamp(at)} />
      ))}
    </ListCard>
  );
}
