import { useState } from 'react';

import { useApi, type Schemas } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { QueryStateView } from '../../../components/QueryStateView';
import { SectionHeader } from '../../../components/SectionHeader';
import { StatusBadge } from '../../../components/StatusBadge';
import { UserAvatar } from '../../../components/UserAvatar';
import { formatCount } from '../../../utils/formatCount';

/** An admin's list holds the whole company, which can be too long to mount at once. */
const ROW_COUNT_STEP = 25;

type Member = Schemas['MemberReadiness'];

function listFailureReasons({ hasPushDevice, hasActiveListener, canViewSources }: Member): string[] {
  return [
    ...(hasPushDevice ? [] : ['No phone']),
    ...(hasActiveListener ? [] : ['No listener']),
    ...(canViewSources ? [] : ['No source']),
  ];
}

function MemberRow({ member }: { member: Member }) {
  const failureReasons = listFailureReasons(member);
  const isReachable = failureReasons.length === 0;
  return (
    <ListRow
      leading={<UserAvatar name={member.displayName} />}
      title={member.displayName}
      subtitle={isReachable ? undefined : failureReasons.join(' · ')}
      badge={
        isReachable ? <StatusBadge label="Ready" tone="success" /> : <StatusBadge label="Unreachable" tone="danger" />
      }
    />
  );
}

/** Lists the lead's team members, the unreachable ones first. It requires `call_team`. */
export function TeamReadinessSection() {
  const query = useApi().useQuery('get', '/alert-readiness/team');
  const [rowCount, setRowCount] = useState(ROW_COUNT_STEP);
  const members = query.data?.items ?? [];
  if (query.data && members.length === 0) return null;
  const unreachable = members.filter((member) => listFailureReasons(member).length > 0);
  const reachable = members.filter((member) => listFailureReasons(member).length === 0);

  return (
    <>
      <SectionHeader
        title={unreachable.length > 0 ? `Your team · ${formatCount(unreachable.length)} unreachable` : 'Your team'}
      />
      <QueryStateView isCompact query={query} subject="your team">
        {() => (
          <ListCard>
            {[...unreachable, ...reachable].slice(0, rowCount).map((member) => (
              <MemberRow key={member.userId} member={member} />
            ))}
          </ListCard>
        )}
      </QueryStateView>
      {members.length > rowCount && (
        <ActionButton
          isCompact
          variant="tinted"
          label="Show more"
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </>
  );
}
