import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { formatDuration } from './formatTime';

/** Adds a second unit from one hour on, for durations that are compared: "14 min", "1 h 55 min", "2 d 3 h". */
export function formatPreciseDuration(durationMs: number): string {
  const [unitMs, secondUnitMs] =
    durationMs >= millisecondsInDay
      ? [millisecondsInDay, millisecondsInHour]
      : [millisecondsInHour, millisecondsInMinute];
  const remainderMs = durationMs % unitMs;
  const hasSecondUnit = durationMs >= unitMs && remainderMs >= secondUnitMs;
  return (hasSecondUnit ? [durationMs, remainderMs] : [durationMs]).map(formatDuration).join(' ');
}
