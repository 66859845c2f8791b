import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Send from 'lucide-react-native/icons/send';

import { AppText } from '../../../components/AppText';
import { CodeBlock } from '../../../components/CodeBlock';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ModalSheet } from '../../../components/ModalSheet';
import { SeverityBadge } from '../../../components/SeverityBadge';
import { Row } from '../../../components/Stack';
import { formatTimestamp } from '../../../utils/formatTime';
import type { Trigger } from '../types';
import { TriggerStateBadge } from './TriggerStateBadge';

interface TriggerSheetProps {
  serverId: string;
  trigger: Trigger;
  hasHostLink: boolean;
  onClose: () => void;
}

export function TriggerSheet({ serverId, trigger, hasHostLink, onClose }: TriggerSheetProps) {
  const navigation = useNavigation();
  const { id, name, hostId, hostName, metricItemId, changedAt } = trigger;

  const openChart = (itemId: string) => {
    onClose();
    navigation.navigate('ItemChart', { serverId, itemId });
  };
  const openHost = () => {
    onClose();
    navigation.navigate('HostDetail', { serverId, hostId });
  };
  const shareCard = () => {
    onClose();
    const card = { type: 'trigger', sourceId: serverId, targetId: id } as const;
    navigation.navigate('ShareToConversation', { card, label: `${name}, ${hostName}` });
  };

  return (
    <ModalSheet title="Trigger" onClose={onClose}>
      <AppText selectable variant="heading">
        {name}
      </AppText>
      <Row gap="sm" wrap>
        <SeverityBadge severity={trigger.severity} />
        <TriggerStateBadge trigger={trigger} />
        <AppText variant="label" color="textSecondary">
          {changedAt ? `Last change: ${formatTimestamp(changedAt)}` : 'Has never fired'}
        </AppText>
      </Row>
      <CodeBlock label="Expression" code={trigger.expression} />
      <ListCard>
        {metricItemId !== null && (
          <ListRow icon={ChartLine} tone="accent" title="Open chart" onPress={() => openChart(metricItemId)} />
        )}
        {hasHostLink && (
          <ListRow icon={HardDrive} tone="accent" title="Open host" subtitle={hostName} onPress={openHost} />
        )}
        <ListRow icon={Send} tone="accent" title="Share as a live card" onPress={shareCard} />
      </ListCard>
    </ModalSheet>
  );
}
