import { useApi } from '../../../api';
import { ListCard } from '../../../components/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { PersonalTokenRow } from './PersonalTokenRow';

/** The user's own link to each monitoring server. */
export function PersonalLinkSection() {
  const tokens = useApi().useQuery('get', '/personal-tokens').data?.items ?? [];
  if (tokens.length === 0) return null;
  return (
    <>
      <SectionHeader title="Your Zabbix accounts" />
      <ListCard>
        {tokens.map((token) => (
          <PersonalTokenRow key={token.serverId} token={token} />
        ))}
      </ListCard>
    </>
  );
}
