import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../../services/ServicesContext';
import type { BiometricAvailability } from '../../../services/types';

/** Reads again when the app returns to the foreground, such as from the system settings. */
export function useBiometricAvailability(): BiometricAvailability | undefined {
  const { biometrics } = useServices();
  return useQuery({
    queryKey: ['biometricAvailability'],
    queryFn: () => biometrics.getAvailability(),
    networkMode: 'always',
    staleTime: 0,
    meta: { persist: false },
  }).data;
}
