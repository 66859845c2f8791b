import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import Plug from 'lucide-react-native/icons/plug';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { ListRow } from '../../../components/ListRow';
import { StatusBadge } from '../../../components/StatusBadge';
import { useSources } from '../hooks/useSources';
import { needsAttention } from '../linkStatus';

function useAttentionBadge() {
  const sourceCount = useSources().data?.filter(needsAttention).length ?? 0;
  if (sourceCount === 0) return null;
  const label = `${sourceCount} ${sourceCount === 1 ? 'needs' : 'need'} attention`;
  return <StatusBadge label={label} tone="warning" icon={TriangleAlert} />;
}

export function IntegrationsProfileRow() {
  const navigation = useNavigation();
  const attentionBadge = useAttentionBadge();
  return (
    <ListRow
      icon={Plug}
      tone="accent"
      title="Integrations"
      badge={attentionBadge}
      onPress={() => navigation.navigate('Integrations')}
    />
  );
}

export function ConnectionStatusProfileRow() {
  const navigation = useNavigation();
  const attentionBadge = useAttentionBadge();
  return (
    <ListRow
      icon={Activity}
      tone="teal"
      title="Connections"
      badge={attentionBadge}
      onPress={() => navigation.navigate('ConnectionStatus')}
    />
  );
}
