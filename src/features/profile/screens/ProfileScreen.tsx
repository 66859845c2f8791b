import LogOut from 'lucide-react-native/icons/log-out';

import { ActionButton } from '../../../components/ActionButton';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { useSignOut } from '../../auth/hooks/useSignOut';

export function ProfileScreen() {
  const { requestSignOut, isSigningOut } = useSignOut();
  return (
    <ScreenLayout>
      <ScreenScrollView>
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
