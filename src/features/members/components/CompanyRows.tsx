import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';

import { useApi } from '../../../api';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { SIGN_IN_METHODS } from '../signInMethods';

export function CompanyRows() {
  const navigation = useNavigation();
  const { allowedSignIn } = useCurrentUser().company;
  const teamCount = useApi().useQuery('get', '/teams').data?.items.length;

  return (
    <ListCard>
      <ListRow
        icon={Users}
        tone="violet"
        title="Teams"
        value={teamCount?.toString()}
        onPress={() => navigation.navigate('Teams')}
      />
      <ListRow
        icon={Building2}
        tone="teal"
        title="Company sign-in"
        value={SIGN_IN_METHODS.find(({ value }) => value === allowedSignIn)?.label}
        onPress={() => navigation.navigate('SignInSettings')}
      />
      <ListRow icon={ScrollText} tone="neutral" title="Audit log" onPress={() => navigation.navigate('AuditLog')} />
    </ListCard>
  );
}
