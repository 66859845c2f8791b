import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HardDrive from 'lucide-react-native/icons/hard-drive';

import type { Schemas } from '../../../api';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Stack';
import { sizes } from '../../../theme';

const openHostLabel = (
  <Row gap="xxs">
    <AppText variant="labelStrong" color="accentText">
      Open host
    </AppText>
    <AppIcon icon={ChevronRight} size={sizes.iconSmall} color="accentText" />
  </Row>
);

/** One row for each host of the incident. The host of a webhook incident has no screen to open. */
export function IncidentHostCard({ incident }: { incident: Schemas['Incident'] }) {
  const navigation = useNavigation();
  const { serverId, hosts, hostGroups, sourceName } = incident;
  if (hosts.length === 0) return null;

  return (
    <ListCard>
      {hosts.map((host) => (
        <ListRow
          key={host.id}
          icon={HardDrive}
          tone="accent"
          title={host.name}
          subtitle={[hostGroups[0], sourceName].filter(Boolean).join(' · ')}
          hasChevron={false}
          {...(serverId && {
            trailing: openHostLabel,
            onPress: () => navigation.navigate('HostDetail', { serverId, hostId: host.id }),
          })}
        />
      ))}
    </ListCard>
  );
}
