import { useNavigation } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';

import { ListRow } from '../../../components/ListRow';
import type { Host } from '../types';
import { HighlightedText } from './HighlightedText';
import { HostProblemBadge } from './HostProblemBadge';

interface HostRowProps {
  serverId: string;
  host: Host;
  searchText?: string;
}

export function HostRow({ serverId, host, searchText = '' }: HostRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={HardDrive}
      tone={host.problemCount > 0 ? 'accent' : 'neutral'}
      title={<HighlightedText text={host.name} searchText={searchText} />}
      subtitle={[host.address, host.groups[0]].filter(Boolean).join(' · ')}
      badge={<HostProblemBadge host={host} />}
      hasChevron={false}
      onPress={() => navigation.navigate('HostDetail', { serverId, hostId: host.id })}
    />
  );
}
