import { useMutation, useQueryClient } from '@tanstack/react-query';

import { invalidatePaths, useApiClient } from '../../../api';
import { showErrorToast, showToast } from '../../../components/toast';
import { useServices } from '../../../services/ServicesContext';
import { requestCorporateStepUp } from '../stepUp';

/** Signs in at the company's provider, which links the user's identity and verifies the company's settings. */
export function useCorporateLink(successMessage: string) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { browserSignIn } = useServices();

  return useMutation({
    mutationFn: () => requestCorporateStepUp(client, browserSignIn),
    async onSuccess(stepUpToken) {
      if (stepUpToken === null) return;
      await invalidatePaths(queryClient, ['/me', '/company/sign-in']);
      showToast(successMessage);
    },
    onError: (error) => showErrorToast('Corporate sign-in failed', error),
  });
}
