import { useQueryClient } from '@tanstack/react-query';

import { invalidatePaths } from '../../../api';

/** Returns a function that refetches everything that a change to a member, an invitation or a team affects. */
export function useRefreshMembers(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    invalidatePaths(queryClient, [
      '/members',
      '/members/{id}',
      '/colleagues',
      '/invitations',
      '/teams',
      '/audit-log',
      '/me',
    ]);
}
