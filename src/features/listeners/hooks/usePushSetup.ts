import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { invalidatePaths, useApi, useApiClient, type Schemas } from '../../../api';
import { showErrorToast } from '../../../components/toast';
import { useServices } from '../../../services/ServicesContext';

const PUSH_SETUP_KEY = 'pushSetup';
const DEVICE_QUERY_OPTIONS = { staleTime: 0, refetchOnMount: false, meta: { persist: false } } as const;

/** Read again on each return to the foreground, which follows a visit to the system settings. */
export function useAlertPermission() {
  const { alerts } = useServices();
  return useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: [PUSH_SETUP_KEY, 'permission'],
    queryFn: () => alerts.getPermission(),
    networkMode: 'always',
  });
}

// Without the permission the token is removed, so that the server falls back to e-mail.
function useRegistrationOptions() {
  const { alerts, deviceInfo } = useServices();
  const client = useApiClient();
  return queryOptions({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: [PUSH_SETUP_KEY, 'registration'],
    queryFn: async ({ client: queryClient }) => {
      const { status, canOverrideDoNotDisturb: allowsCriticalAlerts } = await alerts.getPermission();
      const isGranted = status === 'granted';
      if (isGranted) {
        await client.PUT('/push-device', {
          body: { platform: deviceInfo.platform, token: await alerts.getPushToken(), allowsCriticalAlerts },
        });
      } else {
        await client.DELETE('/push-device');
      }
      // An invalidation alone would join a first request that started before the registration.
      await queryClient.cancelQueries({ queryKey: ['get', '/alert-readiness'] });
      await invalidatePaths(queryClient, ['/alert-readiness']);
      return isGranted;
    },
  });
}

/** Registers this phone. It is a query, so it runs again on each reconnect and return to the foreground. */
export function usePushRegistration() {
  return useQuery(useRegistrationOptions());
}

/** Shows the system's prompt unless the user has answered it, and then registers this phone. */
function usePromptAndRegister(): () => Promise<void> {
  const { alerts } = useServices();
  const queryClient = useQueryClient();
  return async () => {
    if ((await alerts.getPermission()).status === 'undetermined') await alerts.requestPermission();
    await queryClient.cancelQueries({ queryKey: [PUSH_SETUP_KEY] });
    await queryClient.refetchQueries({ queryKey: [PUSH_SETUP_KEY] });
  };
}

export function useRequestAlertPermission() {
  return useMutation({ mutationFn: usePromptAndRegister() });
}

export function useServerReadiness() {
  return useApi().useQuery('get', '/alert-readiness');
}

/** Plays the tone at once, then sends a test through the server's queue and push gateway. */
export function useSendTest() {
  const { alerts } = useServices();
  const client = useApiClient();
  const queryClient = useQueryClient();
  const promptAndRegister = usePromptAndRegister();
  return useMutation({
    mutationFn: async (body: Schemas['TestNotificationInput']) => {
      await alerts.playTone(body.tone);
      await promptAndRegister();
      await client.POST('/notifications/test', { body });
    },
    onSuccess: () => invalidatePaths(queryClient, ['/alert-readiness']),
    onError: (error) => showErrorToast('Couldn’t send the test', error),
  });
}
