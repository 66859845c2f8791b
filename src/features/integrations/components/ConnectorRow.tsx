import Cable from 'lucide-react-native/icons/cable';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import { View } from 'react-native';

import type { Schemas } from '../../../api';
import { ListRow } from '../../../components/ListRow';
import { StatusBadge } from '../../../components/StatusBadge';
import { StatusBanner } from '../../../components/StatusBanner';
import { formatTimeAgo, formatTimestamp } from '../../../utils/formatTime';
import { useNow } from '../../../utils/useNow';
import { BANNER_IN_CARD } from './LinkIssueBanner';

interface ConnectorRowProps {
  connector: Schemas['Connector'];
  serverName: string;
  onPress?: () => void;
}

export function ConnectorRow({ connector, serverName, onPress }: ConnectorRowProps) {
  const now = useNow();
  const { isSilent, lastHeartbeatAt } = connector;
  const heartbeatAge = formatTimeAgo(lastHeartbeatAt, now);
  const tone = isSilent ? 'warning' : 'success';
  const version = `Version ${connector.version} · ${serverName}`;
  return (
    <View>
      <ListRow
        icon={Cable}
        tone={tone}
        title={connector.name}
        subtitle={isSilent ? version : `Heartbeat ${heartbeatAge}\n${version}`}
        badge={<StatusBadge label={isSilent ? 'Silent' : 'OK'} tone={tone} icon={isSilent ? TriangleAlert : Check} />}
        hasChevron={false}
        onPress={onPress}
      />
      {isSilent && (
        <View style={BANNER_IN_CARD}>
          <StatusBanner
            tone="warning"
            icon={Unplug}
            title={`Last heartbeat ${heartbeatAge}`}
            detail={`Incidents since ${formatTimestamp(lastHeartbeatAt, now)} may be missing. Check that the connector runs and can reach Nocturn.`}
          />
        </View>
      )}
    </View>
  );
}
