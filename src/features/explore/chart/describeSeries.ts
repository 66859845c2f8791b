import { format, isSameDay } from 'date-fns';

import { formatQuantity } from '../../../utils/formatCount';
import { formatClockTime } from '../../../utils/formatTime';
import type { Series } from '../types';
import { formatMeasurement } from '../values/formatValue';
import { findBreachedThreshold } from './thresholds';

function formatChartTime(time: string): string {
  return format(time, 'd MMM, HH:mm');
}

export function formatChartRange({ from, to }: { from: string; to: string }): string {
  return `${formatChartTime(from)} to ${isSameDay(from, to) ? formatClockTime(to) : formatChartTime(to)}`;
}

/** Adds the UTC offset, for a range that leaves this device. A range across a clock change has two. */
export function formatZonedRange(range: { from: string; to: string }): string {
  const offsets = new Set([range.from, range.to].map((time) => `UTC${format(time, 'xxx')}`));
  return `${formatChartRange(range)} (${[...offsets].join(' to ')})`;
}

/** Returns the summary that a screen reader speaks in place of the chart. */
export function describeSeries(series: Series, name: string, units: string): string {
  const { points, statistics, thresholds } = series;
  const title = `Chart of ${name}, ${formatChartRange(series)}.`;
  const peak = points.find(({ max }) => max === statistics?.max);
  const lastPoint = points.at(-1);
  if (!statistics || !peak || !lastPoint) return `${title} No values.`;

  const formatValue = (value: number) => formatMeasurement(value, units);
  const gapCount = points.filter(({ isAfterGap }) => isAfterGap).length;
  const breachedThreshold = findBreachedThreshold(thresholds, lastPoint.avg);
  return [
    title,
    `Minimum ${formatValue(statistics.min)}, average ${formatValue(statistics.avg)},`,
    `maximum ${formatValue(statistics.max)} on ${formatChartTime(peak.at)}.`,
    `Ends at ${formatValue(lastPoint.avg)}.`,
    breachedThreshold && `That is past the threshold of ${formatValue(breachedThreshold.value)}.`,
    gapCount > 0 && `${formatQuantity(gapCount, 'gap')} in the data.`,
  ]
    .filter(Boolean)
    .join(' ');
}
