import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Unplug from 'lucide-react-native/icons/unplug';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { AvatarGroup } from '../../../components/AvatarGroup';
import { getTitleVariant } from '../../../components/getTitleVariant';
import { IconTile } from '../../../components/IconTile';
import { PressableScale } from '../../../components/PressableScale';
import { Column, Row } from '../../../components/Stack';
import { StatusBadge } from '../../../components/StatusBadge';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { useIsNarrow } from '../../../components/useScaledWidth';
import { sizes, spacing } from '../../../theme';
import { formatQuantity } from '../../../utils/formatCount';
import { useHostFollow } from '../hooks/useHostFollow';
import { useMonitoringServers } from '../hooks/useMonitoringServers';
import type { Host } from '../types';
import { FollowersSheet } from './FollowersSheet';

interface HostSummaryCardProps {
  serverId: string;
  host: Host;
}

export function HostSummaryCard({ serverId, host }: HostSummaryCardProps) {
  const serverName = useMonitoringServers().data?.find(({ id }) => id === serverId)?.name;
  return (
    <SurfaceCard style={styles.card}>
      <Row gap="lg">
        <IconTile icon={HardDrive} tone="accent" size={48} />
        <Column fill>
          <AppText selectable role="heading" variant={getTitleVariant(host.name)}>
            {host.name}
          </AppText>
          <AppText selectable variant="label" color="textSecondary">
            {[host.address, serverName].filter(Boolean).join(' · ')}
          </AppText>
        </Column>
      </Row>
      <Row gap="sm" wrap>
        {!host.isMonitored && <StatusBadge tone="warning" label="Disabled in Zabbix" />}
        {host.isInMaintenance && <StatusBadge tone="warning" icon={Wrench} label="Maintenance" />}
        {host.availability === 'available' && <StatusBadge tone="success" icon={Check} label="Available" />}
        {host.availability === 'unavailable' && <StatusBadge tone="danger" icon={Unplug} label="Unavailable" />}
        {host.groups.map((group) => (
          <StatusBadge key={group} label={group} isMultiline />
        ))}
      </Row>
      <Divider />
      <FollowerRow serverId={serverId} host={host} />
    </SurfaceCard>
  );
}

function FollowerRow({ serverId, host }: HostSummaryCardProps) {
  const follow = useHostFollow(serverId, host.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isNarrow = useIsNarrow();
  const { followers, isFollowing } = follow;

  return (
    <Row>
      <PressableScale style={styles.followers} onPress={() => setIsSheetOpen(true)}>
        {!isNarrow && followers?.length ? (
          <AvatarGroup names={followers.map(({ displayName }) => displayName)} />
        ) : null}
        <AppText variant="label" color="textSecondary" style={styles.followerCount}>
          {followers ? formatQuantity(followers.length, 'follower') : 'Followers'}
        </AppText>
      </PressableScale>
      <ActionButton
        isCompact
        variant={isFollowing ? 'tinted' : 'outline'}
        icon={isFollowing ? BellRing : BellPlus}
        label={isFollowing ? 'Following' : 'Follow'}
        isBusy={follow.isSaving}
        onPress={follow.toggleFollow}
      />
      {isSheetOpen && <FollowersSheet hostName={host.name} follow={follow} onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingBottom: spacing.lg },
  followers: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  followerCount: { flexShrink: 1 },
});
