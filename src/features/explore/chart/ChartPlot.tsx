import { useId } from 'react';
import { ClipPath, Defs, G, Line, Rect } from 'react-native-svg';

import { useAppTheme } from '../../../theme';
import type { Series } from '../types';
import { ChartAnnotation, ChartAxes } from './ChartAxes';
import type { ChartLayout } from './chartLayout';
import { SeriesPaths } from './SeriesPaths';
import { ThresholdLines } from './ThresholdLines';
import { isUpperThreshold } from './thresholds';

interface IncidentPeriod {
  startedAt: string;
  resolvedAt?: string;
}

export interface ChartContent {
  series: Series;
  units: string;
  incidentPeriods?: IncidentPeriod[];
  /** Marks the start of one incident. */
  onsetAt?: string;
}

const MIN_PERIOD_WIDTH = 2;
const PERIOD_BAR_HEIGHT = 3;

function IncidentBand({ layout, period }: { layout: ChartLayout; period: IncidentPeriod }) {
  const { colors } = useAppTheme();
  const x = layout.getX(period.startedAt);
  const width = Math.max(MIN_PERIOD_WIDTH, (period.resolvedAt ? layout.getX(period.resolvedAt) : layout.right) - x);

  return (
    <G fill={colors.dangerText}>
      <Rect x={x} y={layout.top} width={width} height={layout.bottom - layout.top} fillOpacity={0.08} />
      <Rect x={x} y={layout.bottom} width={width} height={PERIOD_BAR_HEIGHT} />
    </G>
  );
}

function OnsetMarker({ layout, onsetAt }: { layout: ChartLayout; onsetAt: string }) {
  const { colors } = useAppTheme();
  const x = layout.getX(onsetAt);
  const labelPosition = x > layout.right / 2 ? ({ x: x - 4, textAnchor: 'end' } as const) : { x: x + 4 };

  return (
    <G>
      <Line x1={x} x2={x} y1={layout.top} y2={layout.bottom} stroke={colors.borderStrong} strokeDasharray="2 3" />
      <ChartAnnotation
        {...labelPosition}
        y={layout.bottom - 5}
        label="Started"
        color={colors.textSecondary}
        fontScale={layout.fontScale}
      />
    </G>
  );
}

/** Returns the vertical interval in which no threshold is breached. */
function getNormalInterval(layout: ChartLayout, { thresholds }: Series): { top: number; bottom: number } {
  const listYs = (isUpper: boolean) =>
    thresholds.filter((threshold) => isUpperThreshold(threshold) === isUpper).map(({ value }) => layout.getY(value));
  const height = layout.bottom + layout.top;
  const top = Math.min(height, Math.max(0, ...listYs(true)));
  return { top, bottom: Math.max(top, Math.min(height, ...listYs(false))) };
}

/** The content of a chart's Svg element. */
export function ChartPlot(props: ChartContent & { layout: ChartLayout }) {
  const { layout, series, units, incidentPeriods, onsetAt } = props;
  const { colors } = useAppTheme();
  const clipPrefix = useId();
  const normal = getNormalInterval(layout, series);
  const zones = [
    { id: `${clipPrefix}over`, top: 0, bottom: normal.top, color: colors.dangerText },
    { id: `${clipPrefix}normal`, ...normal, color: colors.chartLine },
    { id: `${clipPrefix}under`, top: normal.bottom, bottom: layout.bottom + layout.top, color: colors.dangerText },
  ].filter(({ top, bottom }) => bottom > top);

  return (
    <G>
      <ChartAxes layout={layout} />
      {incidentPeriods?.map((period, index) => (
        <IncidentBand key={index} layout={layout} period={period} />
      ))}
      {zones.map(({ id, top, bottom, color }) => (
        <G key={id}>
          <Defs>
            <ClipPath id={id}>
              <Rect x={0} y={top} width={layout.width} height={bottom - top} />
            </ClipPath>
          </Defs>
          <G clipPath={`url(#${id})`}>
            <SeriesPaths layout={layout} points={series.points} color={color} />
          </G>
        </G>
      ))}
      <ThresholdLines layout={layout} thresholds={series.thresholds} units={units} />
      {onsetAt && <OnsetMarker layout={layout} onsetAt={onsetAt} />}
    </G>
  );
}
