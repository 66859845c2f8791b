import Building2 from 'lucide-react-native/icons/building-2';

import { useApi } from '../../../api';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { QueryStateView } from '../../../components/QueryStateView';
import { SectionHeader } from '../../../components/SectionHeader';
import { useCorporateLink } from '../../auth/hooks/useCorporateLink';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { AccountLinkBadge } from '../../integrations/components/AccountLinkBadge';
import { PersonalTokenRow } from '../../integrations/components/PersonalTokenRow';

function CorporateAccountRow() {
  const { email, corporateLinked } = useCurrentUser();
  const link = useCorporateLink('Corporate account linked');
  return (
    <ListRow
      icon={Building2}
      tone="neutral"
      title="Corporate account"
      subtitle={corporateLinked ? email : link.isPending ? 'Linking…' : 'Tap to link it'}
      badge={<AccountLinkBadge status={corporateLinked ? 'linked' : 'not_linked'} />}
      hasChevron={false}
      onPress={corporateLinked || link.isPending ? undefined : () => link.mutate()}
    />
  );
}

/** Renders nothing when the company has neither corporate sign-in nor a monitoring server that the user may view. */
export function ConnectedAccounts() {
  const hasCorporateSignIn = useCurrentUser().company.allowedSignIn !== 'local';
  const query = useApi().useQuery('get', '/personal-tokens');
  const tokens = query.data?.items ?? [];
  const hasRows = hasCorporateSignIn || tokens.length > 0;
  if (query.data && !hasRows) return null;

  return (
    <>
      <SectionHeader title="Connected accounts" />
      {hasRows && (
        <ListCard>
          {hasCorporateSignIn && <CorporateAccountRow />}
          {tokens.map((token) => (
            <PersonalTokenRow key={token.serverId} token={token} />
          ))}
        </ListCard>
      )}
      <QueryStateView query={query} subject="your Zabbix accounts" isCompact skeleton={<ListSkeleton rowCount={1} />} />
    </>
  );
}
