import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

interface IncidentTimes {
  startedAt: string;
  resolvedAt?: string;
}

const MAX_RANGE_MS = 90 * millisecondsInDay;

/** Grows in steps, so that the range stays the same between renders and for the whole team. */
function getMarginMs(durationMs: number): number {
  if (durationMs < 6 * millisecondsInHour) return millisecondsInHour;
  return durationMs < 3 * millisecondsInDay ? 6 * millisecondsInHour : 2 * millisecondsInDay;
}

/** Returns a chart range that shows the time before the onset and after the resolution. Without `to` it ends now. */
export function getIncidentRange({ startedAt, resolvedAt }: IncidentTimes, now: number): { from: string; to?: string } {
  const start = Date.parse(startedAt);
  const end = resolvedAt ? Date.parse(resolvedAt) : now;
  const marginMs = getMarginMs(end - start);
  const from = start - marginMs;
  // The margin also covers a device clock that lags the server's.
  const to = Math.min(end + marginMs / 2, from + MAX_RANGE_MS - marginMs);
  return { from: new Date(from).toISOString(), to: to < now ? new Date(to).toISOString() : undefined };
}
