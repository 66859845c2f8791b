import { useApi, type Schemas } from '../../../api';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { QueryStateView } from '../../../components/QueryStateView';
import { SectionHeader } from '../../../components/SectionHeader';
import { StatusBadge } from '../../../components/StatusBadge';
import { UserAvatar } from '../../../components/UserAvatar';

type Member = Schemas['MemberReadiness'];

function listObstacles({ hasPushDevice, hasActiveListener, canViewSources }: Member): string[] {
  return [
    ...(hasPushDevice ? [] : ['No phone']),
    ...(hasActiveListener ? [] : ['No listener']),
    ...(canViewSources ? [] : ['No source']),
  ];
}

function MemberRow({ member }: { member: Member }) {
  const obstacles = listObstacles(member);
  const isReachable = obstacles.length === 0;
  return (
    <ListRow
      leading={<UserAvatar name={member.displayName} />}
      title={member.displayName}
      subtitle={isReachable ? undefined : obstacles.join(' · ')}
      trailing={
        isReachable ? <StatusBadge label="Ready" tone="success" /> : <StatusBadge label="Unreachable" tone="danger" />
      }
    />
  );
}

/** Lists the lead's team members, the unreachable ones first. It requires `call_team`. */
export function TeamReadinessSection() {
  const query = useApi().useQuery('get', '/alert-readiness/team');
  const members = query.data?.items ?? [];
  if (query.data && members.length === 0) return null;
  const unreachable = members.filter((member) => listObstacles(member).length > 0);
  const reachable = members.filter((member) => !unreachable.includes(member));

  return (
    <>
      <SectionHeader title={unreachable.length > 0 ? `Your team · ${unreachable.length} unreachable` : 'Your team'} />
      <QueryStateView isCompact query={query} subject="your team">
        {() => (
          <ListCard>
            {[...unreachable, ...reachable].map((member) => (
              <MemberRow key={member.userId} member={member} />
            ))}
          </ListCard>
        )}
      </QueryStateView>
    </>
  );
}
