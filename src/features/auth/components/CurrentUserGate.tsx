import type { PropsWithChildren } from 'react';

import { useApi } from '../../../api';
import { BottomActionBar } from '../../../components/BottomActionBar';
import { ActionButton } from '../../../components/ActionButton';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { CurrentUserContext } from '../hooks/useCurrentUser';
import { useSignOut } from '../hooks/useSignOut';
import { BrandCover } from './BrandCover';

/** Renders `children` once the signed-in user is known, from the cache or from the server. */
export function CurrentUserGate({ children }: PropsWithChildren) {
  const query = useApi().useQuery('get', '/me');
  const { requestSignOut, isSigningOut } = useSignOut();

  if (query.data) return <CurrentUserContext value={query.data}>{children}</CurrentUserContext>;
  if (!query.isPaused && !query.error) return <BrandCover />;
  return (
    <ScreenLayout>
      <QueryStateView query={query} subject="your account" />
      <BottomActionBar>
        <ActionButton flex={1} label="Sign out" variant="secondary" isBusy={isSigningOut} onPress={requestSignOut} />
      </BottomActionBar>
      <ConfirmDialog />
    </ScreenLayout>
  );
}
