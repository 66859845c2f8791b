import { differenceInCalendarDays, format, isSameYear } from 'date-fns';

/** A Date, an RFC 3339 string or milliseconds since the epoch. */
export type TimeValue = Date | string | number;

const DURATION_UNITS = [
  { symbol: 'd', milliseconds: 86_400_000 },
  { symbol: 'h', milliseconds: 3_600_000 },
  { symbol: 'min', milliseconds: 60_000 },
];
const JUST_NOW_MS = 10_000;

/** "03:12" */
export function formatClockTime(time: TimeValue): string {
  return format(time, 'HH:mm');
}

/** "Today", "Yesterday", "4 Jan" or "4 Jan 2025" */
export function formatDay(time: TimeValue, now: TimeValue = Date.now()): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(time, isSameYear(now, time) ? 'd MMM' : 'd MMM yyyy');
}

/** "Today, 02:58" */
export function formatDateTime(time: TimeValue, now: TimeValue = Date.now()): string {
  return `${formatDay(time, now)}, ${formatClockTime(time)}`;
}

/** "Today, 02:58:04" */
export function formatExactTime(time: TimeValue): string {
  return `${formatDay(time)}, ${format(time, 'HH:mm:ss')}`;
}

/** "02:58" for a time on the day of `now`, otherwise "Yesterday, 02:58". */
export function formatTimestamp(time: TimeValue, now: TimeValue = Date.now()): string {
  return differenceInCalendarDays(now, time) === 0 ? formatClockTime(time) : formatDateTime(time, now);
}

/** Rounds down to the largest unit: "12 s", "14 min", "3 h", "41 d". A negative duration is "0 s". */
export function formatDuration(durationMs: number): string {
  const unit = DURATION_UNITS.find(({ milliseconds }) => durationMs >= milliseconds);
  if (unit) return `${Math.floor(durationMs / unit.milliseconds)} ${unit.symbol}`;
  return `${Math.max(0, Math.floor(durationMs / 1000))} s`;
}

/** The duration from `start` to `end`: "14 min". */
export function formatAge(start: TimeValue, end: TimeValue): string {
  return formatDuration(getElapsedMs(start, end));
}

/** "just now" or "4 min ago" */
export function formatTimeAgo(time: TimeValue, now: TimeValue): string {
  return getElapsedMs(time, now) < JUST_NOW_MS ? 'just now' : `${formatAge(time, now)} ago`;
}

function getElapsedMs(start: TimeValue, end: TimeValue): number {
  return new Date(end).getTime() - new Date(start).getTime();
}
