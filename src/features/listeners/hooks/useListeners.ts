import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getData, invalidatePaths, useApi, useApiClient, type Schemas } from '../../../api';
import { showErrorToast } from '../../../components/toast';
import type { Listener } from '../types';

/** The end of a pause and the active hours change a listener's state without an event. */
const STATE_REFRESH_INTERVAL_MS = 60_000;

function hasTimedState({ state, activeHours }: Listener): boolean {
  return state === 'paused' || (state !== 'off' && activeHours !== undefined);
}

export function useListeners() {
  return useApi().useQuery('get', '/listeners', undefined, {
    select: (list) => list.items,
    refetchInterval: ({ state }) => state.data?.items.some(hasTimedState) === true && STATE_REFRESH_INTERVAL_MS,
  });
}

/** The listeners that are on and not paused; none while they load. */
export function useActiveListeners(): Listener[] {
  return useListeners().data?.filter((listener) => listener.active) ?? [];
}

/** Returns a function whose promise, returned from `onSuccess`, keeps a mutation pending until the list is current. */
function useRefreshListeners(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidatePaths(queryClient, ['/listeners']);
}

/** Creates a listener when `listenerId` is undefined. */
export function useSaveListener(listenerId?: string) {
  const client = useApiClient();
  return useMutation({
    mutationFn: (body: Schemas['ListenerInput']) =>
      listenerId === undefined
        ? getData(client.POST('/listeners', { body }))
        : getData(client.PUT('/listeners/{id}', { params: { path: { id: listenerId } }, body })),
    onSuccess: useRefreshListeners(),
    onError: (error) => showErrorToast('Couldn’t save the listener', error),
  });
}

export function useDeleteListener(id: string, onDeleted: () => void) {
  const client = useApiClient();
  const refreshListeners = useRefreshListeners();
  return useMutation({
    mutationFn: () => client.DELETE('/listeners/{id}', { params: { path: { id } } }),
    onSuccess: () => {
      onDeleted();
      return refreshListeners();
    },
    onError: (error) => showErrorToast('Couldn’t delete the listener', error),
  });
}

export function useChangeSubscription({ id, name }: Listener) {
  const client = useApiClient();
  return useMutation({
    mutationFn: (body: Schemas['ListenerSubscriptionChange']) =>
      getData(client.PATCH('/listeners/{id}/subscription', { params: { path: { id } }, body })),
    // Quick presses on a switch reach the server in order.
    scope: { id },
    onSuccess: useRefreshListeners(),
    onError: (error) => showErrorToast(`Couldn’t change “${name}”`, error),
  });
}
