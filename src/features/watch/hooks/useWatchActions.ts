import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getData, invalidatePaths, useApiClient, useConnection, type Schemas } from '../../../api';
import { showErrorToast, showToast } from '../../../components/toast';
import { useServices } from '../../../services/ServicesContext';
import { playHaptic } from '../../../utils/haptics';
import { useStepUp } from '../../auth/hooks/useStepUp';

/** The action stays pending until the status is current, so a button cannot be pressed twice. */
function useWatchAction(failureTitle: string, perform: () => Promise<unknown>) {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: perform,
    onError: (error) => showErrorToast(failureTitle, error),
    onSettled: () => invalidatePaths(queryClient, ['/watch', '/sessions']),
  });
  return { onPress: () => mutation.mutate(), isBusy: mutation.isPending };
}

export function useStartPairing() {
  const client = useApiClient();
  const { serverUrl } = useConnection();
  const { watchLink } = useServices();

  return useWatchAction('Couldn’t start pairing', async () => {
    const { id, secret } = await getData(client.POST('/watch/pairings'));
    try {
      await watchLink.sendOffer(serverUrl, secret);
    } catch {
      showToast('Couldn’t reach your watch', { kind: 'error', detail: 'Keep it unlocked and nearby, then try again.' });
      await client.DELETE('/watch/pairings/{id}', { params: { path: { id } } });
    }
  });
}

export function useRejectPairing({ id }: Schemas['WatchPairing']) {
  const client = useApiClient();
  return useWatchAction('Couldn’t cancel pairing', () =>
    client.DELETE('/watch/pairings/{id}', { params: { path: { id } } }),
  );
}

export function useConfirmPairing({ id, deviceName }: Schemas['WatchPairing']) {
  const client = useApiClient();
  const confirmIdentity = useStepUp();

  return useWatchAction('Couldn’t pair the watch', async () => {
    const header = await confirmIdentity(`Pair ${deviceName}`);
    if (!header) return;
    await client.POST('/watch/pairings/{id}/confirm', { params: { path: { id }, header } });
    playHaptic('success');
  });
}

export function useUnpairWatch({ id, deviceName }: Schemas['Session']) {
  const client = useApiClient();
  const confirmIdentity = useStepUp();

  return useWatchAction('Couldn’t unpair the watch', async () => {
    const header = await confirmIdentity(`Unpair ${deviceName}`);
    if (!header) return;
    await client.DELETE('/sessions/{id}', { params: { path: { id }, header } });
    showToast(`${deviceName} was unpaired`);
  });
}
