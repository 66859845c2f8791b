import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { ActionButton } from '../../../components/ActionButton';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SectionHeader } from '../../../components/SectionHeader';
import { useRefetchActiveQueries } from '../../../components/useRefetchActiveQueries';
import type { TabProps } from '../../../navigation/types';
import { MutesProfileRow, ReadinessProfileRow } from '../../alerts/components/ProfileRows';
import { useCurrentUser, useHasPermission } from '../../auth/hooks/useCurrentUser';
import { useSignOut } from '../../auth/hooks/useSignOut';
import { HandoverRow } from '../../handover/components/HandoverRow';
import { ConnectionStatusProfileRow, IntegrationsProfileRow } from '../../integrations/components/ProfileRows';
import { ListenersProfileRow } from '../../listeners/components/ListenersProfileRow';
import { MembersProfileRow } from '../../members/components/MembersProfileRow';
import { SavedViewsProfileRow } from '../../views/components/SavedViewsProfileRow';
import { WatchProfileRow } from '../../watch/components/WatchProfileRow';
import { AppSection } from '../components/AppSection';
import { ConnectedAccounts } from '../components/ConnectedAccounts';
import { CurrentUserCard } from '../components/CurrentUserCard';

export function ProfileScreen({ navigation }: TabProps<'Profile'>) {
  const refetchQueries = useRefetchActiveQueries();
  const { totpEnabled } = useCurrentUser();
  const canManageIntegrations = useHasPermission('admin_integrations');
  const canManageMembers = useHasPermission('admin_members');
  const { requestSignOut, isSigningOut } = useSignOut();

  return (
    <ScreenLayout>
      <ScreenScrollView onRefresh={refetchQueries}>
        <ConnectionBanner />
        <CurrentUserCard />
        <ConnectedAccounts />
        <SectionHeader title="Personal" />
        <ListCard>
          <ListenersProfileRow />
          <ReadinessProfileRow />
          <MutesProfileRow />
          <SavedViewsProfileRow />
          <ListRow
            icon={ShieldCheck}
            tone="success"
            title="Security"
            value={totpEnabled ? 'Two-step on' : 'Two-step off'}
            onPress={() => navigation.navigate('Security')}
          />
          <WatchProfileRow />
        </ListCard>
        <SectionHeader title="Company" />
        <ListCard>
          <HandoverRow />
          {canManageIntegrations ? <IntegrationsProfileRow /> : <ConnectionStatusProfileRow />}
          {canManageMembers && <MembersProfileRow />}
        </ListCard>
        <AppSection />
        <ActionButton
          label="Sign out"
          icon={LogOut}
          variant="destructive"
          isCompact
          isBusy={isSigningOut}
          onPress={requestSignOut}
        />
      </ScreenScrollView>
    </ScreenLayout>
  );
}
