import Lock from 'lucide-react-native/icons/lock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useApi } from '../../../api';
import { AppText } from '../../../components/AppText';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SectionHeader } from '../../../components/SectionHeader';
import { Column, Row } from '../../../components/Stack';
import { StackHeader } from '../../../components/StackHeader';
import { SurfaceCard } from '../../../components/SurfaceCard';
import type { ScreenProps } from '../../../navigation/types';
import { BiometricUnlockRow } from '../components/BiometricUnlockRow';
import { SessionRow } from '../components/SessionRow';
import { TwoStepRow } from '../components/TwoStepRow';
import { useCurrentUser } from '../hooks/useCurrentUser';

function ProtectionCard({ isProtected }: { isProtected: boolean }) {
  return (
    <SurfaceCard>
      <Row gap="lg">
        <IconTile icon={isProtected ? ShieldCheck : ShieldAlert} tone={isProtected ? 'success' : 'warning'} size={48} />
        <Column fill>
          <AppText variant="heading">{isProtected ? 'Your account is protected' : 'Protect your account'}</AppText>
          <AppText variant="label" color="textSecondary">
            {isProtected ? 'Two-step sign-in is on' : 'Two-step sign-in is off'}
          </AppText>
        </Column>
      </Row>
    </SurfaceCard>
  );
}

export function SecurityScreen({ navigation }: ScreenProps<'Security'>) {
  const user = useCurrentUser();
  const sessions = useApi().useQuery('get', '/sessions', undefined, { refetchOnMount: 'always' });

  return (
    <ScreenLayout>
      <StackHeader title="Security" />
      <ScreenScrollView onRefresh={sessions.refetch}>
        <ConnectionBanner />
        <ProtectionCard isProtected={user.totpEnabled} />
        <SectionHeader title="Sign-in" />
        <ListCard>
          <TwoStepRow />
          <BiometricUnlockRow />
          {user.company.allowedSignIn !== 'corporate' && (
            <ListRow
              icon={Lock}
              tone="accent"
              title={user.hasPassword ? 'Change password' : 'Set a password'}
              onPress={() => navigation.navigate('ChangePassword')}
            />
          )}
        </ListCard>
        <SectionHeader
          title={sessions.data ? `Signed-in devices · ${sessions.data.items.length}` : 'Signed-in devices'}
        />
        <QueryStateView query={sessions} subject="your devices" isCompact>
          {({ items }) => (
            <>
              <ListCard>
                {items.map((session) => (
                  <SessionRow key={session.id} session={session} />
                ))}
              </ListCard>
              <AppText variant="label" color="textSecondary">
                Revoking asks for your biometrics or password. The device is signed out within a minute.
              </AppText>
            </>
          )}
        </QueryStateView>
      </ScreenScrollView>
    </ScreenLayout>
  );
}
