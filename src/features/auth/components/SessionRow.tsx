import { useQueryClient } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import Watch from 'lucide-react-native/icons/watch';
import { ActivityIndicator } from 'react-native-paper';

import { invalidatePaths, useApiClient, type Schemas } from '../../../api';
import { ListRow } from '../../../components/ListRow';
import { StatusBadge } from '../../../components/StatusBadge';
import { TextLink } from '../../../components/TextLink';
import { showToast } from '../../../components/toast';
import { sizes } from '../../../theme';
import { formatTimeAgo } from '../../../utils/formatTime';
import { useNow } from '../../../utils/useNow';
import { useConfirmedAction } from '../hooks/useConfirmedAction';

const PLATFORMS = new Map<string, { label: string; icon: LucideIcon }>([
  ['ios', { label: 'iOS', icon: Smartphone }],
  ['ipados', { label: 'iPadOS', icon: Tablet }],
  ['android', { label: 'Android', icon: Smartphone }],
  ['watchos', { label: 'watchOS', icon: Watch }],
]);

function RevokeButton({ session: { id, deviceName } }: { session: Schemas['Session'] }) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const revocation = useConfirmedAction({
    reason: `Sign out ${deviceName}`,
    failureTitle: `Couldn’t sign out ${deviceName}`,
    async runAction(header) {
      await client.DELETE('/sessions/{id}', { params: { path: { id }, header } });
      showToast(`${deviceName} was signed out`);
      await invalidatePaths(queryClient, ['/sessions']);
    },
  });

  if (revocation.isPending) return <ActivityIndicator size={sizes.icon} />;
  return (
    <TextLink
      label="Revoke"
      accessibilityLabel={`Revoke ${deviceName}`}
      color="dangerText"
      onPress={() => revocation.mutate()}
    />
  );
}

export function SessionRow({ session }: { session: Schemas['Session'] }) {
  const now = useNow();
  const { label, icon } = PLATFORMS.get(session.platform) ?? { label: session.platform, icon: Smartphone };
  const activity = session.isCurrent ? 'active now' : `seen ${formatTimeAgo(session.lastSeenAt, now)}`;

  return (
    <ListRow
      icon={icon}
      tone={session.isCurrent ? 'accent' : 'neutral'}
      title={session.deviceName}
      subtitle={`${label} · ${activity}`}
      badge={session.isCurrent && <StatusBadge label="This device" tone="accent" />}
      trailing={!session.isCurrent && <RevokeButton session={session} />}
    />
  );
}
