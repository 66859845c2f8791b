import UserRound from 'lucide-react-native/icons/user-round';

import { useApi, type Schemas } from '../../../../api';
import { EmptyStateView } from '../../../../components/EmptyStateView';
import { ListCard } from '../../../../components/ListCard';
import { ListRow } from '../../../../components/ListRow';
import { ModalSheet } from '../../../../components/ModalSheet';
import { QueryStateView } from '../../../../components/QueryStateView';
import { SectionHeader } from '../../../../components/SectionHeader';
import { Column } from '../../../../components/Stack';
import { UserAvatar } from '../../../../components/UserAvatar';
import { formatTimestamp } from '../../../../utils/formatTime';
import { listRecipients } from '../../model/receipts';
import type { ConversationMember, Message } from '../../types';

const SECTIONS = [
  { state: 'acknowledged', title: 'Acknowledged' },
  { state: 'read', title: 'Viewed' },
  { state: 'delivered', title: 'Delivered' },
  { state: undefined, title: 'Not delivered yet' },
] as const;

interface ReceiptsSheetProps {
  message: Message;
  members: ConversationMember[];
  onClose: () => void;
}

export function ReceiptsSheet({ message, members, onClose }: ReceiptsSheetProps) {
  const params = { path: { id: message.id } };
  const query = useApi().useQuery('get', '/messages/{id}/receipts', { params }, { staleTime: 0 });
  const recipients = listRecipients(message, members);

  return (
    <ModalSheet title="Receipts" onClose={onClose}>
      {recipients.length === 0 ? (
        <EmptyStateView
          icon={UserRound}
          title="No recipients"
          message="Nobody else was here when this was sent."
          isCompact
        />
      ) : (
        <QueryStateView query={query} subject="receipts" isCompact>
          {({ items }) => <ReceiptSections recipients={recipients} receipts={items} />}
        </QueryStateView>
      )}
    </ModalSheet>
  );
}

function ReceiptSections({
  recipients,
  receipts,
}: {
  recipients: ConversationMember[];
  receipts: Schemas['Receipt'][];
}) {
  const entries = recipients.map((member) => ({
    member,
    receipt: receipts.find(({ userId }) => userId === member.userId),
  }));

  return SECTIONS.map(({ state, title }) => {
    const sectionEntries = entries.filter(({ receipt }) => receipt?.state === state);
    if (sectionEntries.length === 0) return null;
    return (
      <Column key={title} role="group" aria-label={title} gap="lg">
        <SectionHeader title={`${title} · ${sectionEntries.length}`} />
        <ListCard>
          {sectionEntries.map(({ member, receipt }) => (
            <ListRow
              key={member.userId}
              leading={<UserAvatar name={member.displayName} />}
              title={member.displayName}
              value={receipt && formatTimestamp(receipt.at)}
            />
          ))}
        </ListCard>
      </Column>
    );
  });
}
