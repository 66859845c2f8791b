import { scaleTime } from 'd3-scale';
import { differenceInHours, format, startOfDay } from 'date-fns';

import type { Series, SeriesPoint } from '../types';
import { buildValueAxis, type ValueAxis } from './valueAxis';

/** Positions are in points from the chart's top left corner. The plot spans 0 to `right`. */
export interface ChartLayout extends ValueAxis {
  /** The factor of all label sizes. */
  fontScale: number;
  width: number;
  top: number;
  right: number;
  bottom: number;
  getX: (time: string | Date) => number;
  timeTicks: { x: number; label: string }[];
}

const TOP_INSET = 10;
const TIME_AXIS_HEIGHT = 24;
const AXIS_CHARACTER_WIDTH = 6.8;
const VALUE_AXIS_MARGIN = 12;
const TIME_TICK_SPACING = 72;
const TIME_LABEL_HALF_WIDTH = 18;
const PEAK_SNAP_DISTANCE = 4;

function formatTimeTick(tick: Date, rangeHours: number): string {
  const isMidnight = tick.getTime() === startOfDay(tick).getTime();
  if (rangeHours > 12 && isMidnight) return format(tick, 'd MMM');
  return format(tick, tick.getSeconds() === 0 ? 'HH:mm' : 'HH:mm:ss');
}

export function buildChartLayout(
  series: Series,
  units: string,
  width: number,
  height: number,
  fontScale = 1,
): ChartLayout {
  const bottom = height - TIME_AXIS_HEIGHT * fontScale;
  const valueAxis = buildValueAxis(series, units, TOP_INSET, bottom);
  const labelLength = Math.max(...valueAxis.ticks.map(({ label }) => label.length), 3);
  const right = width - VALUE_AXIS_MARGIN - labelLength * AXIS_CHARACTER_WIDTH * fontScale;
  const timeScale = scaleTime([new Date(series.from), new Date(series.to)], [0, right]).clamp(true);
  const rangeHours = differenceInHours(series.to, series.from);
  const timeTicks = timeScale
    .ticks(right / (TIME_TICK_SPACING * fontScale))
    .map((tick) => ({ x: timeScale(tick), label: formatTimeTick(tick, rangeHours) }))
    .filter(({ x }) => x >= TIME_LABEL_HALF_WIDTH * fontScale);

  return {
    ...valueAxis,
    fontScale,
    width,
    top: TOP_INSET,
    right,
    bottom,
    getX: (time) => timeScale(new Date(time)),
    timeTicks,
  };
}

/** Splits `points` into runs that are drawn as connected lines. */
export function splitAtGaps(points: SeriesPoint[]): SeriesPoint[][] {
  const runs: SeriesPoint[][] = [];
  for (const point of points) {
    const lastRun = runs.at(-1);
    if (lastRun && !point.isAfterGap) lastRun.push(point);
    else runs.push([point]);
  }
  return runs;
}

/** Returns the point nearest to `x`, or the chart's maximum beside it: a spike is too narrow for a finger to hit. */
export function findTouchedPoint(points: SeriesPoint[], layout: ChartLayout, x: number): SeriesPoint | undefined {
  const distances = points.map((point) => Math.abs(layout.getX(point.at) - x));
  const nearestPoint = points[distances.indexOf(Math.min(...distances))];
  const maximum = Math.max(...points.map(({ max }) => max));
  const peakIndex = points.findIndex(({ max }) => max === maximum);
  return (distances[peakIndex] ?? Infinity) <= PEAK_SNAP_DISTANCE ? points[peakIndex] : nearestPoint;
}
