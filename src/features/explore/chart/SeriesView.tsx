import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { EmptyStateView } from '../../../components/EmptyStateView';
import { QueryStateView } from '../../../components/QueryStateView';
import { SkeletonBlock } from '../../../components/SkeletonBlock';
import { radii } from '../../../theme';
import type { useItemSeries } from '../hooks/useItemHistory';
import { TimeSeriesChart } from './TimeSeriesChart';

interface SeriesViewProps extends Omit<ComponentProps<typeof TimeSeriesChart>, 'series'> {
  query: ReturnType<typeof useItemSeries>;
}

export function ChartSkeleton({ height }: { height: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading chart">
      <SkeletonBlock height={height} radius={radii.input} />
    </View>
  );
}

/** The chart of `query`, or its loading, empty, error or offline state at the same height. */
export function SeriesView({ query, ...chartProps }: SeriesViewProps) {
  return (
    <View style={{ minHeight: chartProps.height }}>
      <QueryStateView
        query={query}
        subject="the chart"
        isCompact
        skeleton={<ChartSkeleton height={chartProps.height} />}
      >
        {(series) =>
          series.points.length > 0 ? (
            <TimeSeriesChart {...chartProps} series={series} />
          ) : (
            <EmptyStateView
              isCompact
              icon={ChartLine}
              tone="neutral"
              title="No data"
              message="Zabbix has no values for this period."
            />
          )
        }
      </QueryStateView>
    </View>
  );
}
