import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import type { Schemas } from '../../../api';
import { AvatarGroup } from '../../../components/AvatarGroup';
import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { formatQuantity } from '../../../utils/formatCount';
import { getFirstName } from '../../../utils/getFirstName';
import { useHostFollow } from '../hooks/useHostFollow';
import { FollowersSheet } from './FollowersSheet';

export function IncidentFollowersCard({ incident }: { incident: Schemas['Incident'] }) {
  const { serverId, hostId, hostName } = incident;
  return serverId && hostId ? <FollowersCard serverId={serverId} hostId={hostId} hostName={hostName} /> : null;
}

function FollowersCard({ serverId, hostId, hostName }: { serverId: string; hostId: string; hostName: string }) {
  const follow = useHostFollow(serverId, hostId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!follow.followers) return null;

  const names = follow.followers.map(({ displayName }) => displayName);
  const firstNames = names.map((name, index) => (follow.isFollowing && index === 0 ? 'You' : getFirstName(name)));
  const summary =
    names.length > 0
      ? {
          leading: <AvatarGroup names={names} />,
          title: `${formatQuantity(names.length, 'follows', 'follow')} this host`,
          subtitle: firstNames.join(', '),
        }
      : {
          leading: <IconTile icon={Users} tone="neutral" />,
          title: 'Nobody follows this host',
          subtitle: 'Followers join its war rooms',
        };

  return (
    <>
      <ListCard>
        <ListRow {...summary} onPress={() => setIsSheetOpen(true)} />
      </ListCard>
      {isSheetOpen && <FollowersSheet hostName={hostName} follow={follow} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
