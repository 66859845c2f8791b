import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../../api';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { PressableScale } from '../../../components/PressableScale';
import { Column, Row } from '../../../components/Stack';
import { StatusBadge } from '../../../components/StatusBadge';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { TextLink } from '../../../components/TextLink';
import { sizes, spacing } from '../../../theme';
import { formatTimeAgo, formatTimestamp } from '../../../utils/formatTime';
import { useNow } from '../../../utils/useNow';
import { getIncidentRange } from '../chart/incidentRange';
import { ChartSkeleton, SeriesView } from '../chart/SeriesView';
import { useItem, useTrigger } from '../hooks/useInventory';
import { useItemSeries } from '../hooks/useItemHistory';
import type { Item, Series } from '../types';
import { formatItemValue, formatMeasurement } from '../values/formatValue';
import { getLookupData } from './LookupStateView';

const CHART_HEIGHT = 136;
const HEADER_HEIGHT = 58;

interface MetricProps {
  serverId: string;
  incident: Schemas['Incident'];
}

/** The item behind the incident's trigger, around the onset. Renders nothing when there is no numeric item. */
export function IncidentMetricCard({ incident }: { incident: Schemas['Incident'] }) {
  const { serverId, triggerId } = incident;
  return serverId && triggerId ? <TriggerMetric serverId={serverId} incident={incident} triggerId={triggerId} /> : null;
}

function TriggerMetric({ triggerId, ...props }: MetricProps & { triggerId: string }) {
  const query = useTrigger(props.serverId, triggerId);
  const trigger = getLookupData(query);
  if (!trigger) return <MetricPlaceholder query={query} />;
  return trigger.metricItemId === null ? null : <ItemMetric {...props} itemId={trigger.metricItemId} />;
}

function ItemMetric({ serverId, incident, itemId }: MetricProps & { itemId: string }) {
  const navigation = useNavigation();
  const now = useNow();
  const range = getIncidentRange(incident, now);
  const itemQuery = useItem(serverId, itemId);
  const seriesQuery = useItemSeries(serverId, itemId, range);
  const item = getLookupData(itemQuery);
  if (!item) return <MetricPlaceholder query={itemQuery} />;

  return (
    <SurfaceCard style={styles.card}>
      <PressableScale onPress={() => navigation.navigate('ItemChart', { serverId, itemId, ...range })}>
        <Row>
          <Column fill>
            <AppText variant="label" color="textSecondary" numberOfLines={2}>
              {item.name}
            </AppText>
          </Column>
          {item.lastValueAt !== null && (
            <AppText variant="caption" color="textSecondary">
              {formatTimeAgo(item.lastValueAt, now)}
            </AppText>
          )}
          <AppIcon icon={Maximize2} size={sizes.iconSmall} />
        </Row>
        <Row wrap>
          <AppText variant="titleLarge">
            {item.lastValue === null ? 'No data' : formatItemValue(item.lastValue, item)}
          </AppText>
          {incident.status === 'problem' && <ChangeBadge item={item} series={seriesQuery.data} />}
        </Row>
      </PressableScale>
      <SeriesView
        query={seriesQuery}
        name={item.name}
        units={item.units}
        onsetAt={incident.startedAt}
        height={CHART_HEIGHT}
        hasTooltip
      />
    </SurfaceCard>
  );
}

function ChangeBadge({ item, series }: { item: Item; series: Series | undefined }) {
  const firstPoint = series?.points[0];
  if (!firstPoint || item.lastValue === null || Number(item.lastValue) === firstPoint.avg) return null;
  return (
    <StatusBadge
      tone={item.hasProblem ? 'danger' : 'neutral'}
      icon={Number(item.lastValue) > firstPoint.avg ? TrendingUp : TrendingDown}
      label={`From ${formatMeasurement(firstPoint.avg, item.units)} at ${formatTimestamp(firstPoint.at)}`}
    />
  );
}

/** Stays one row high on a failure, so that the history and the actions keep the screen. */
function MetricPlaceholder({ query }: { query: ReturnType<typeof useTrigger | typeof useItem> }) {
  if (query.error?.status === 404) return null;
  if (!query.error && !query.isPaused) {
    return (
      <SurfaceCard>
        <ChartSkeleton height={HEADER_HEIGHT + CHART_HEIGHT} />
      </SurfaceCard>
    );
  }
  return (
    <ListCard>
      <ListRow
        icon={ChartLine}
        tone="neutral"
        title="Couldn’t load the chart"
        subtitle={query.isPaused ? 'You’re offline.' : query.error?.detail}
        trailing={!query.isPaused && <TextLink label="Try again" onPress={() => void query.refetch()} />}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.lg, paddingBottom: spacing.md },
});
