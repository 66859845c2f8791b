import { scaleLinear } from 'd3-scale';
import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';

import type { Series } from '../types';
import { formatMeasurement, getUnitBase } from '../values/formatValue';

export interface ValueAxis {
  getY: (value: number) => number;
  includesValue: (value: number) => boolean;
  ticks: { value: number; label: string }[];
}

/** A threshold widens the axis only while the data keeps this share of the height. */
const MIN_DATA_HEIGHT_RATIO = 0.12;
const TICK_SPACING = 56;
const TICK_DECIMAL_COUNTS = [2, 4, 6];
/** Values above this are scaled down, since the difference of two could overflow. */
const OVERFLOW_LIMIT = 1e300;

function getDomain({ statistics, thresholds }: Series): [number, number] {
  const { min, max } = statistics ?? { min: 0, max: 0 };
  const maxDistance = max === min ? Infinity : (max - min) / MIN_DATA_HEIGHT_RATIO;
  const nearValues = thresholds
    .map(({ value }) => value)
    .filter((value) => Math.max(value - min, max - value) <= maxDistance);
  return [Math.min(min, ...nearValues), Math.max(max, ...nearValues)];
}

function isDuration(units: string): boolean {
  return units === 's' || units === 'uptime';
}

/** Returns the unit whose round multiples make round labels, such as 1 GB or 1 h. */
function getTickUnit(units: string, low: number, high: number): number {
  const magnitude = Math.max(Math.abs(low), Math.abs(high), 1);
  if (magnitude > OVERFLOW_LIMIT) return OVERFLOW_LIMIT;
  if (isDuration(units)) {
    return [secondsInDay, secondsInHour, secondsInMinute].find((seconds) => high - low >= 2 * seconds) ?? 1;
  }
  const base = getUnitBase(units);
  return base ** Math.floor(Math.log(magnitude) / Math.log(base));
}

function widenFlatDomain(low: number, high: number): [number, number] {
  if (high - low > Math.max(Math.abs(high), 1e-100) * 1e-9) return [low, high];
  const margin = Math.max(Math.abs(high) / 10, 1);
  return [low >= 0 ? Math.max(0, low - margin) : low - margin, high + margin];
}

/** Uses the fewest decimals that tell the ticks apart. */
function buildTicks(values: number[], units: string): ValueAxis['ticks'] {
  const axisUnits = units === 'uptime' ? 's' : units;
  const decimalCount = TICK_DECIMAL_COUNTS.find(
    (count) => new Set(values.map((value) => formatMeasurement(value, axisUnits, count))).size === values.length,
  );
  return values.map((value) => ({ value, label: formatMeasurement(value, axisUnits, decimalCount) }));
}

export function buildValueAxis(series: Series, units: string, top: number, bottom: number): ValueAxis {
  const [low, high] = getDomain(series);
  const unit = getTickUnit(units, low, high);
  const tickCount = Math.max(2, Math.round((bottom - top) / TICK_SPACING));
  const scale = scaleLinear(widenFlatDomain(low / unit, high / unit), [bottom, top]).nice(tickCount);
  // A duration such as "1m 30s" makes a wide label, so whole units are preferred.
  const wholeTicks = scale.ticks(tickCount).filter(Number.isInteger);
  const ticks = isDuration(units) && wholeTicks.length >= 3 ? wholeTicks : scale.ticks(tickCount);
  const tickValues = ticks.map((tick) => tick * unit);
  const getY = (value: number) => scale(value / unit);

  return {
    getY,
    includesValue: (value) => getY(value) >= top - 1 && getY(value) <= bottom + 1,
    ticks: buildTicks(tickValues.filter(Number.isFinite), units),
  };
}
