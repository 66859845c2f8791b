import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';

import { formatNumber } from './formatNumber';

// Zabbix counts a year as 365 days and a month as 30.
const SECONDS_IN_YEAR = 365 * secondsInDay;
const SECONDS_IN_MONTH = 30 * secondsInDay;
const DURATION_UNITS = [
  { suffix: 'y', seconds: SECONDS_IN_YEAR },
  { suffix: 'M', seconds: SECONDS_IN_MONTH },
  { suffix: 'd', seconds: secondsInDay },
  { suffix: 'h', seconds: secondsInHour },
  { suffix: 'm', seconds: secondsInMinute },
  { suffix: 's', seconds: 1 },
];
const DURATION_PART_COUNT = 3;

function splitDuration(totalSeconds: number): { suffix: string; count: number }[] {
  let remainder = totalSeconds;
  const parts = DURATION_UNITS.map(({ suffix, seconds }) => {
    const count = Math.floor(remainder / seconds);
    remainder %= seconds;
    return { suffix, count };
  });
  return [...parts, { suffix: 'ms', count: remainder * 1000 }];
}

/** Formats the unit `s`: the three largest units, such as `1h 5m 30s` or `42.5ms`. */
export function formatSeconds(value: number): string {
  if (value === 0) return '0';
  const sign = value < 0 ? '-' : '';
  const magnitude = Math.abs(value);
  if (magnitude > Number.MAX_SAFE_INTEGER) return `${sign}${formatNumber(Math.floor(magnitude / SECONDS_IN_YEAR), 2)}y`;

  // Twelve of Zabbix's months read as a whole year.
  const isNearlyWholeYears = magnitude % SECONDS_IN_YEAR >= 12 * SECONDS_IN_MONTH;
  const parts = splitDuration(
    isNearlyWholeYears ? Math.ceil(magnitude / SECONDS_IN_YEAR) * SECONDS_IN_YEAR : magnitude,
  );
  const firstIndex = parts.findIndex(({ count }) => count > 0);
  const labels = parts
    .slice(firstIndex, firstIndex + DURATION_PART_COUNT)
    .filter(({ count }) => count > 0)
    .map(({ count, suffix }) => formatNumber(count, 2) + suffix);
  return sign + labels.join(' ');
}

/** Formats the unit `uptime`, such as `14 days, 06:56:07`. */
export function formatUptime(value: number): string {
  const totalSeconds = Math.round(Math.abs(value));
  const sign = value < 0 && totalSeconds > 0 ? '-' : '';
  const dayCount = Math.floor(totalSeconds / secondsInDay);
  const days = `${formatNumber(dayCount, 2)} ${dayCount === 1 ? 'day' : 'days'}`;
  if (totalSeconds > Number.MAX_SAFE_INTEGER) return sign + days;

  const clock = new Date((totalSeconds % secondsInDay) * 1000).toISOString().slice(11, 19);
  return sign + (dayCount > 0 ? `${days}, ${clock}` : clock);
}
