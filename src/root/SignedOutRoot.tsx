import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

import { createSignedOutQueryClient } from '../api/queryCache';
import { signedOutRoutes } from '../features/auth/signedOutRoutes';
import { NavigationRoot } from '../navigation/NavigationRoot';
import { StackNavigator } from '../navigation/StackNavigator';

const SIGNED_OUT_FEATURES = [signedOutRoutes];

export function SignedOutRoot() {
  const [queryClient] = useState(createSignedOutQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationRoot features={SIGNED_OUT_FEATURES} canOpenLinks>
        <StackNavigator features={SIGNED_OUT_FEATURES} />
      </NavigationRoot>
    </QueryClientProvider>
  );
}
