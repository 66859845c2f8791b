import Mail from 'lucide-react-native/icons/mail';

import { useApi, useApiClient, type Schemas } from '../../../api';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { QueryStateView } from '../../../components/QueryStateView';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextLink } from '../../../components/TextLink';
import { formatEmail } from '../../../utils/formatEmail';
import { formatDay } from '../../../utils/formatTime';
import { useNow } from '../../../utils/useNow';
import { ROLE_LABELS } from '../../auth/roles';
import { useDestructiveAction } from '../hooks/useDestructiveAction';

function InvitationRow({ invitation: { id, email, role, expiresAt } }: { invitation: Schemas['Invitation'] }) {
  const client = useApiClient();
  const now = useNow();
  const isExpired = Date.parse(expiresAt) <= now;
  const { startAction } = useDestructiveAction({
    confirmation: {
      title: 'Revoke this invitation?',
      message: `The link for ${email} will stop working.`,
      confirmLabel: 'Revoke',
    },
    sendRequest: () => client.DELETE('/invitations/{id}', { params: { path: { id } } }),
    successMessage: 'Invitation revoked',
    failureTitle: 'Couldn’t revoke the invitation',
  });

  return (
    <ListRow
      icon={Mail}
      tone={isExpired ? 'neutral' : 'warning'}
      title={formatEmail(email)}
      subtitle={`${ROLE_LABELS[role]} · ${isExpired ? 'expired' : `expires ${formatDay(expiresAt, now)}`}`}
      trailing={
        <TextLink
          label="Revoke"
          accessibilityLabel={`Revoke invitation for ${email}`}
          color="dangerText"
          onPress={startAction}
        />
      }
    />
  );
}

export function PendingInvitations() {
  const query = useApi().useQuery('get', '/invitations');
  return (
    <QueryStateView query={query} subject="invitations" isCompact skeleton={<></>}>
      {({ items }) =>
        items.length > 0 && (
          <>
            <SectionHeader title={`Invited · ${items.length}`} />
            <ListCard>
              {items.map((invitation) => (
                <InvitationRow key={invitation.id} invitation={invitation} />
              ))}
            </ListCard>
          </>
        )
      }
    </QueryStateView>
  );
}
