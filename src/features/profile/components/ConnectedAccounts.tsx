import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import Server from 'lucide-react-native/icons/server';

import { useApi, type Schemas } from '../../../api';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { QueryStateView } from '../../../components/QueryStateView';
import { SectionHeader } from '../../../components/SectionHeader';
import { useCorporateLink } from '../../auth/hooks/useCorporateLink';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { AccountLinkBadge } from './AccountLinkBadge';

function CorporateAccountRow() {
  const { email, corporateLinked } = useCurrentUser();
  const link = useCorporateLink('Corporate account linked');
  return (
    <ListRow
      icon={Building2}
      tone="neutral"
      title="Corporate account"
      subtitle={corporateLinked ? email : link.isPending ? 'Linking…' : 'Tap to link it'}
      trailing={<AccountLinkBadge status={corporateLinked ? 'linked' : 'not_linked'} />}
      hasChevron={false}
      onPress={corporateLinked || link.isPending ? undefined : () => link.mutate()}
    />
  );
}

function ZabbixAccountRow({ token: { serverId, serverName, status, username } }: { token: Schemas['PersonalToken'] }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Server}
      tone="neutral"
      title={serverName}
      subtitle={status === 'not_linked' ? 'Using the company’s token' : username || 'Your own token'}
      trailing={<AccountLinkBadge status={status} />}
      hasChevron={false}
      onPress={() => navigation.navigate('PersonalToken', { serverId })}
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
            <ZabbixAccountRow key={token.serverId} token={token} />
          ))}
        </ListCard>
      )}
      <QueryStateView query={query} subject="your Zabbix accounts" isCompact skeleton={<ListSkeleton rowCount={1} />} />
    </>
  );
}
