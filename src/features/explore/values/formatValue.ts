import { format, fromUnixTime, isValid } from 'date-fns';

import type { Item } from '../types';
import { formatNumber } from './formatNumber';
import { formatSeconds, formatUptime } from './formatSeconds';
import { findValueLabel } from './valueMappings';

/** `amount + suffix` is the whole text. Rows set the suffix in a smaller type. */
interface ValueParts {
  amount: string;
  suffix: string;
}

export type ValueFormat = Pick<Item, 'units' | 'valueType' | 'valueMappings'>;

const UNIT_PREFIXES = ['', 'K', 'M', 'G', 'T', 'P', 'E', 'Z', 'Y'];
const UNPREFIXED_UNITS = ['', '%', 'ms', 'rpm', 'RPM'];
const PREFIXED_DECIMAL_COUNT = 2;
const UNPREFIXED_DECIMAL_COUNT = 4;
const ALIGNABLE_AMOUNT = /^-?\d+(\.\d{1,4})?$/;

export function isNumericItem({ valueType }: Pick<Item, 'valueType'>): boolean {
  return valueType === 'float' || valueType === 'unsigned';
}

export function getUnitBase(units: string): number {
  return units === 'B' || units === 'Bps' ? 1024 : 1000;
}

function formatSuffix(units: string): string {
  return units === '' || units === '%' ? units : ` ${units}`;
}

function formatUnixTime(value: number): string {
  if (value === 0) return 'Never';
  const date = fromUnixTime(value);
  return isValid(date) ? format(date, 'yyyy-MM-dd HH:mm:ss') : formatNumber(value, UNPREFIXED_DECIMAL_COUNT);
}

function formatWithPrefix(value: number, units: string, decimalCount?: number, power = 0): ValueParts {
  const base = getUnitBase(units);
  const defaultDecimalCount = power === 0 ? UNPREFIXED_DECIMAL_COUNT : PREFIXED_DECIMAL_COUNT;
  const amount = formatNumber(value / base ** power, decimalCount ?? defaultDecimalCount);
  // The rounded amount decides, so that 1023.999 KB reads as 1 MB and not as 1024 KB.
  if (Math.abs(Number(amount)) >= base && power < UNIT_PREFIXES.length - 1) {
    return formatWithPrefix(value, units, decimalCount, power + 1);
  }
  return { amount, suffix: formatSuffix(`${UNIT_PREFIXES[power] ?? ''}${units}`) };
}

function splitMeasurement(value: number, units: string, decimalCount?: number): ValueParts {
  if (units === 'unixtime') return { amount: formatUnixTime(value), suffix: '' };
  if (units === 'uptime') return { amount: formatUptime(value), suffix: '' };
  if (units === 's') return { amount: formatSeconds(value), suffix: '' };
  // In Zabbix a leading "!" turns prefixes off.
  if (UNPREFIXED_UNITS.includes(units) || units.startsWith('!')) {
    const amount = formatNumber(value, decimalCount ?? UNPREFIXED_DECIMAL_COUNT);
    return { amount, suffix: formatSuffix(units.replace(/^!/, '')) };
  }
  return formatWithPrefix(value, units, decimalCount);
}

function joinParts({ amount, suffix }: ValueParts): string {
  return amount + suffix;
}

/** Formats a computed number, such as an average or an axis tick, to which no value map applies. */
export function formatMeasurement(value: number, units: string, decimalCount = PREFIXED_DECIMAL_COUNT): string {
  return joinParts(splitMeasurement(value, units, decimalCount));
}

/** Drops the fractions of a millisecond from one second up: an average reads "2s 427ms", not "2s 426.67ms". */
function roundDuration(seconds: number): number {
  return Math.abs(seconds) < 1 ? seconds : Number(seconds.toFixed(3));
}

/**
 * Formats numbers that are read side by side with one number of decimals, the largest that any of them needs.
 * Times, durations from one second and numbers with over four decimals keep the format of `formatMeasurement`.
 */
export function formatAlignedMeasurements(values: number[], units: string): string[] {
  if (units === 's' && values.every((value) => Math.abs(value) < 1)) {
    const milliseconds = values.map((value) => value * 1000);
    return formatAlignedMeasurements(milliseconds, 'ms').map((text) => text.replace(' ', ''));
  }
  const amounts = values.map((value) => splitMeasurement(value, units, PREFIXED_DECIMAL_COUNT).amount);
  if (!amounts.every((amount) => ALIGNABLE_AMOUNT.test(amount))) {
    return values.map((value) => formatMeasurement(units === 's' ? roundDuration(value) : value, units));
  }
  const decimalCount = Math.max(...amounts.map((amount) => amount.split('.')[1]?.length ?? 0));
  return values.map((value) => {
    const { amount, suffix } = splitMeasurement(value, units, Math.max(decimalCount, PREFIXED_DECIMAL_COUNT));
    return Number(amount).toFixed(decimalCount) + suffix;
  });
}

/** Formats a stored value as Zabbix does, with its unit and its value map. */
export function splitItemValue(storedValue: number | string, item: ValueFormat): ValueParts {
  const value = isNumericItem(item) ? Number(storedValue) : String(storedValue);
  const parts = typeof value === 'number' ? splitMeasurement(value, item.units) : { amount: value, suffix: '' };
  const label = findValueLabel(value, item.valueMappings);
  return label === undefined ? parts : { amount: label, suffix: ` (${joinParts(parts)})` };
}

export function formatItemValue(storedValue: number | string, item: ValueFormat): string {
  return joinParts(splitItemValue(storedValue, item));
}
