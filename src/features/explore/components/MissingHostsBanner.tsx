import { useMutation, useQueryClient } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';

import { invalidatePaths, useApiClient } from '../../../api';
import { StatusBanner } from '../../../components/StatusBanner';
import { TextLink } from '../../../components/TextLink';
import { showErrorToast } from '../../../components/toast';

interface MissingHostsBannerProps {
  serverId: string;
  hostIds: string[];
}

/** Offers to unfollow the hosts that Zabbix no longer returns, which have no screen of their own. */
export function MissingHostsBanner({ serverId, hostIds }: MissingHostsBannerProps) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: async () => {
      for (const hostId of hostIds) {
        await client.DELETE('/servers/{id}/hosts/{hostId}/follow', { params: { path: { id: serverId, hostId } } });
      }
    },
    onError: (error) => showErrorToast('Couldn’t unfollow', error),
    onSettled: () => invalidatePaths(queryClient, ['/servers/{id}/overview']),
  });
  if (hostIds.length === 0) return null;

  return (
    <StatusBanner
      tone="neutral"
      icon={SearchX}
      title={hostIds.length === 1 ? '1 host you follow is gone' : `${hostIds.length} hosts you follow are gone`}
      detail="Deleted in Zabbix, or hidden from Nocturn."
      trailing={<TextLink label="Unfollow" onPress={() => mutate()} />}
    />
  );
}
