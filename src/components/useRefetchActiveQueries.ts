import { useQueryClient } from '@tanstack/react-query';

/** Returns the `onRefresh` of a screen whose sections have their own queries. */
export function useRefetchActiveQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ type: 'active' });
}
