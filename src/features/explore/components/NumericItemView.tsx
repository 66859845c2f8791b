import Scissors from 'lucide-react-native/icons/scissors';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SectionHeader } from '../../../components/SectionHeader';
import { StaleDataBanner } from '../../../components/StaleDataBanner';
import { StatusBanner } from '../../../components/StatusBanner';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { spacing } from '../../../theme';
import { IncidentListItem } from '../../incidents/components/IncidentListItem';
import { CHART_PERIODS } from '../chart/periods';
import { SeriesView } from '../chart/SeriesView';
import { useItemIncidents, useItemSeries } from '../hooks/useItemHistory';
import type { ChartRange, Item } from '../types';
import { ItemShareBar } from './ItemShareBar';
import { LatestValueHeader } from './LatestValueHeader';
import { PeriodSelector } from './PeriodSelector';
import { SeriesStatisticsRow } from './SeriesStatisticsRow';

const CHART_HEIGHT = 236;
/** The header is padded by this height, so that the tooltip does not cover it. */
const TOOLTIP_TEXT_HEIGHT = 34;
/** The part of the tooltip that fits in the card's gap and the chart's top inset. */
const TOOLTIP_OVERLAP = 10;
const MAX_LISTED_INCIDENT_COUNT = 10;

export interface ItemViewProps {
  serverId: string;
  item: Item;
  range: ChartRange;
  onChangeRange: (range: ChartRange) => void;
  refetchItem: () => Promise<unknown>;
}

export function NumericItemView({ serverId, item, range, onChangeRange, refetchItem }: ItemViewProps) {
  const { fontScale } = useWindowDimensions();
  const seriesQuery = useItemSeries(serverId, item.id, range);
  const incidentsQuery = useItemIncidents(serverId, item.id, range);
  const series = seriesQuery.data;
  const incidents = incidentsQuery.data?.items ?? [];
  const chartProps = { units: item.units, incidentPeriods: incidents };
  const isListShortened = incidents.length > MAX_LISTED_INCIDENT_COUNT;

  return (
    <>
      <ScreenScrollView onRefresh={() => Promise.all([refetchItem(), seriesQuery.refetch(), incidentsQuery.refetch()])}>
        <StaleDataBanner query={seriesQuery} />
        <SurfaceCard style={styles.card}>
          <View style={{ paddingBottom: TOOLTIP_TEXT_HEIGHT * fontScale - TOOLTIP_OVERLAP }}>
            <LatestValueHeader item={item} thresholds={series?.thresholds} />
          </View>
          <SeriesView
            {...chartProps}
            key={JSON.stringify(range)}
            query={seriesQuery}
            name={item.name}
            height={CHART_HEIGHT}
            hasTooltip
          />
          <SeriesStatisticsRow series={series} units={item.units} />
        </SurfaceCard>
        <PeriodSelector presets={CHART_PERIODS} value={range} shownRange={series} onChange={onChangeRange} />
        {series?.isTruncated && (
          <StatusBanner
            tone="warning"
            icon={Scissors}
            title="Only the newest values are shown"
            detail="This item keeps no trends. Choose a shorter range to see older values."
          />
        )}
        {incidents.length > 0 && (
          <SectionHeader title={isListShortened ? 'Latest incidents in this period' : 'Incidents in this period'} />
        )}
        {incidents.slice(0, MAX_LISTED_INCIDENT_COUNT).map((incident) => (
          <IncidentListItem key={incident.id} incident={incident} />
        ))}
      </ScreenScrollView>
      <ItemShareBar
        serverId={serverId}
        item={item}
        shownRange={series}
        content={series?.statistics ? { ...chartProps, series } : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.lg },
});
