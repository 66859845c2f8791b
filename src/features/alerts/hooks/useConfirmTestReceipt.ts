import { useQueryClient } from '@tanstack/react-query';

import { invalidatePaths, useApi } from '../../../api';
import type { Alert } from '../../../services/alerts';

/** Returns a function that tells the server that a test arrived by push. It ignores every other alert. */
export function useConfirmTestReceipt(): (alert: Alert) => void {
  const queryClient = useQueryClient();
  const { mutate } = useApi().useMutation('put', '/notifications/{id}/receipt', {
    onSuccess: () => invalidatePaths(queryClient, ['/alert-readiness']),
  });
  return ({ kind, notificationId }) => {
    if (kind === 'test') mutate({ params: { path: { id: notificationId } } });
  };
}
