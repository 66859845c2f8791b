import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { IconTile } from '../../../../components/IconTile';
import { SeverityIcon } from '../../../../components/SeverityIcon';
import { Column } from '../../../../components/Stack';
import { spacing } from '../../../../theme';
import { formatChartRange } from '../../../explore/chart/describeSeries';
import { SeriesView } from '../../../explore/chart/SeriesView';
import { HostProblemBadge } from '../../../explore/components/HostProblemBadge';
import { TriggerSheet } from '../../../explore/components/TriggerSheet';
import { TriggerStateBadge } from '../../../explore/components/TriggerStateBadge';
import { useHost, useItem, useTrigger } from '../../../explore/hooks/useInventory';
import { useItemSeries } from '../../../explore/hooks/useItemHistory';
import { formatItemValue } from '../../../explore/values/formatValue';
import type { CardRef } from '../../types';
import { PressBoundary } from '../PressBoundary';
import { CardAccessGuard, CardStateView } from './CardStateView';
import { EntitySummary, SeverityAndHost } from './EntitySummary';
import { IncidentCard } from './IncidentCard';

const CHART_HEIGHT = 160;

interface CardProps {
  card: CardRef;
  onLongPress?: () => void;
}

/** Fetches the current state of a shared target, with the viewer's own permissions. */
export function LiveEntityCard(props: CardProps) {
  const { card, onLongPress } = props;
  return (
    <Column gap="md" style={styles.card}>
      <CardAccessGuard sourceId={card.sourceId}>
        {card.type === 'incident' && <IncidentCard incidentId={card.targetId} onLongPress={onLongPress} />}
        {card.type === 'host' && <HostCard {...props} />}
        {card.type === 'trigger' && <TriggerCard {...props} />}
        {card.type === 'chart' && <ChartCard {...props} />}
      </CardAccessGuard>
    </Column>
  );
}

function HostCard({ card: { sourceId: serverId, targetId: hostId }, onLongPress }: CardProps) {
  const navigation = useNavigation();
  const query = useHost(serverId, hostId);
  return (
    <CardStateView query={query}>
      {(host) => (
        <EntitySummary
          leading={<IconTile icon={HardDrive} tone="accent" />}
          title={host.name}
          metadata={host.address || host.groups[0]}
          badges={<HostProblemBadge host={host} />}
          isLive={!query.isError}
          onPress={() => navigation.navigate('HostDetail', { serverId, hostId })}
          onLongPress={onLongPress}
        />
      )}
    </CardStateView>
  );
}

function TriggerCard({ card: { sourceId, targetId }, onLongPress }: CardProps) {
  const query = useTrigger(sourceId, targetId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <CardStateView query={query}>
      {(trigger) => (
        <>
          <EntitySummary
            leading={<SeverityIcon severity={trigger.severity} isTinted={trigger.state !== 'problem'} />}
            title={trigger.name}
            metadata={<SeverityAndHost {...trigger} />}
            badges={<TriggerStateBadge trigger={trigger} />}
            isLive={!query.isError}
            onPress={() => setIsSheetOpen(true)}
            onLongPress={onLongPress}
          />
          {isSheetOpen && (
            <TriggerSheet serverId={sourceId} trigger={trigger} hasHostLink onClose={() => setIsSheetOpen(false)} />
          )}
        </>
      )}
    </CardStateView>
  );
}

/** The chart keeps the shared range; the value beside the host is the current one. */
function ChartCard({ card: { sourceId: serverId, targetId: itemId, from = '', to = '' }, onLongPress }: CardProps) {
  const navigation = useNavigation();
  const query = useItem(serverId, itemId);
  const seriesQuery = useItemSeries(serverId, itemId, { from, to });
  return (
    <CardStateView query={query}>
      {(item) => (
        <>
          <EntitySummary
            leading={<IconTile icon={ChartLine} tone="accent" />}
            title={item.name}
            metadata={`${item.hostName} · ${item.lastValue === null ? 'No data' : `now ${formatItemValue(item.lastValue, item)}`}`}
            isLive={!query.isError}
            onPress={() => navigation.navigate('ItemChart', { serverId, itemId, from, to })}
            onLongPress={onLongPress}
          />
          <PressBoundary>
            <SeriesView query={seriesQuery} name={item.name} units={item.units} height={CHART_HEIGHT} hasTooltip />
          </PressBoundary>
          <AppText variant="caption" color="textSecondary">
            {formatChartRange({ from, to })}
          </AppText>
        </>
      )}
    </CardStateView>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
