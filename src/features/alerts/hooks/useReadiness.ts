import { useNow } from '../../../utils/useNow';
import { useSources } from '../../integrations/hooks/useSources';
import { useListeners } from '../../listeners/hooks/useListeners';
import { useAlertPermission, usePushRegistration, useServerReadiness } from '../../listeners/hooks/usePushSetup';
import { listReadinessChecks } from '../readinessChecks';

/** Combines the phone's state and the server's into one query state, whose data is the list of checks. */
export function useReadiness() {
  const now = useNow();
  const permission = useAlertPermission();
  const server = useServerReadiness();
  const listeners = useListeners();
  const sources = useSources();
  const queries = [permission, server, listeners, sources];
  // Until the first registration has ended, an unregistered phone is not a failure.
  const isRegistering = usePushRegistration().isLoading && server.data?.isDeviceRegistered === false;

  const input = permission.data &&
    server.data &&
    listeners.data &&
    sources.data && {
      permission: permission.data,
      server: server.data,
      listeners: listeners.data,
      sources: sources.data,
      now,
    };
  return {
    data: input && !isRegistering ? listReadinessChecks(input) : undefined,
    error: queries.find((query) => query.error)?.error ?? null,
    isPaused: queries.some((query) => query.isPaused),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
