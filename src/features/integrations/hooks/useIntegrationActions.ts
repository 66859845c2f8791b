import { useQueryClient } from '@tanstack/react-query';

import { invalidatePaths } from '../../../api';
import { showErrorToast } from '../../../components/toast';

export const INTEGRATION_PATHS = [
  '/sources',
  '/servers',
  '/servers/{id}',
  '/webhook-sources',
  '/webhook-sources/{id}',
  '/personal-tokens',
] as const;

/** Returns a function that refetches every source, after a change to one. */
export function useRefreshIntegrations(): () => void {
  const queryClient = useQueryClient();
  return () => void invalidatePaths(queryClient, INTEGRATION_PATHS);
}

/** Mutation options for a button: they refetch on success, and show `failureTitle` with the cause otherwise. */
export function useActionOptions(failureTitle: string) {
  return { onSuccess: useRefreshIntegrations(), onError: (error: unknown) => showErrorToast(failureTitle, error) };
}
