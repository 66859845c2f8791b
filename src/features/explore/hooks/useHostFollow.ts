import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidatePaths, useApi, useApiClient } from '../../../api';
import { showErrorToast } from '../../../components/toast';
import { playHaptic } from '../../../utils/haptics';

const FOLLOWERS_PATH = '/servers/{id}/hosts/{hostId}/followers';
const OVERVIEW_PATH = '/servers/{id}/overview';

/** Returns a host's followers, undefined until they load, and the toggle of the user's own follow. */
export function useHostFollow(serverId: string, hostId: string) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const request = { params: { path: { id: serverId, hostId } } };
  const { data } = useApi().useQuery('get', FOLLOWERS_PATH, request);
  const isFollowing = data?.isFollowing ?? false;

  const { mutate, isPending } = useMutation({
    mutationFn: () => (isFollowing ? client.DELETE : client.PUT)('/servers/{id}/hosts/{hostId}/follow', request),
    onSuccess: () => {
      playHaptic('selection');
      void invalidatePaths(queryClient, [OVERVIEW_PATH]);
      return invalidatePaths(queryClient, [FOLLOWERS_PATH]);
    },
    onError: (error) =>
      showErrorToast(isFollowing ? 'Couldn’t unfollow this host' : 'Couldn’t follow this host', error),
  });

  return { followers: data?.items, isFollowing, isSaving: isPending, toggleFollow: () => mutate() };
}

export type HostFollow = ReturnType<typeof useHostFollow>;

/** Adds the host to the recent hosts. A failure only leaves that list unchanged, so it is not shown. */
export function useRecordHostVisit(serverId: string, hostId: string): void {
  const queryClient = useQueryClient();
  const { mutate } = useApi().useMutation('put', '/servers/{id}/hosts/{hostId}/visit', {
    onSuccess: () => invalidatePaths(queryClient, [OVERVIEW_PATH]),
  });
  useEffect(() => mutate({ params: { path: { id: serverId, hostId } } }), [mutate, serverId, hostId]);
}
