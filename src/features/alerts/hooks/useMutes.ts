import { useQueryClient } from '@tanstack/react-query';

import { invalidatePaths, useApi } from '../../../api';
import { showErrorToast } from '../../../components/toast';
import { useNow } from '../../../utils/useNow';

/** The user's current mutes; with `incidentId`, those that cover that incident. */
export function useMutes(incidentId?: string) {
  const now = useNow();
  return useApi().useQuery(
    'get',
    '/mutes',
    { params: { query: { incidentId } } },
    { select: (list) => list.items.filter((mute) => Date.parse(mute.endsAt) > now) },
  );
}

function useMuteCallbacks(failureTitle: string) {
  const queryClient = useQueryClient();
  return {
    onSuccess: () => invalidatePaths(queryClient, ['/mutes']),
    onError: (error: unknown) => showErrorToast(failureTitle, error),
  };
}

export function useCreateMute() {
  return useApi().useMutation('post', '/mutes', useMuteCallbacks('Couldn’t mute'));
}

export function useEndMute() {
  return useApi().useMutation('delete', '/mutes/{id}', useMuteCallbacks('Couldn’t unmute'));
}
