import { useNavigation } from '@react-navigation/native';
import Plug from 'lucide-react-native/icons/plug';
import Plus from 'lucide-react-native/icons/plus';

import { EmptyStateView } from '../../../components/EmptyStateView';
import { useHasPermission } from '../../auth/hooks/useCurrentUser';

export function NoSourcesView() {
  const navigation = useNavigation();
  if (!useHasPermission('admin_integrations')) {
    return (
      <EmptyStateView
        icon={Plug}
        title="No server linked"
        message="Ask your admin to connect a server, or to give you access to one."
      />
    );
  }
  return (
    <EmptyStateView
      icon={Plug}
      title="No server linked"
      message="Connect Zabbix or a webhook, and its incidents appear here."
      action={{
        label: 'Connect a server',
        icon: Plus,
        variant: 'primary',
        onPress: () => navigation.navigate('Integrations'),
      }}
    />
  );
}
