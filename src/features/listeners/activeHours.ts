import { z } from 'zod';

import type { ActiveHours } from './types';

/** In the order shown. The API counts from Sunday, 0. */
export const WEEKDAYS = [
  { value: 1, label: 'Mon' },
  { value: 2, label: 'Tue' },
  { value: 3, label: 'Wed' },
  { value: 4, label: 'Thu' },
  { value: 5, label: 'Fri' },
  { value: 6, label: 'Sat' },
  { value: 0, label: 'Sun' },
];

const MINUTES_PER_DAY = 24 * 60;
const TIME_PATTERN = /^(\d{1,2})[:.]?([0-5]\d)?\s*(am|pm)?$/i;

/** Reads "9", "0930", "9.30", "21:30", "24:00" or "9:30 pm" as minutes after midnight. */
export function parseMinuteOfDay(text: string): number | undefined {
  const [, hourText, minuteText = '0', meridiem] = TIME_PATTERN.exec(text.trim()) ?? [];
  if (hourText === undefined || (meridiem && Number(hourText) > 12)) return undefined;
  const hour = meridiem ? (Number(hourText) % 12) + (meridiem.toLowerCase() === 'pm' ? 12 : 0) : Number(hourText);
  const minuteOfDay = hour * 60 + Number(minuteText);
  return minuteOfDay <= MINUTES_PER_DAY ? minuteOfDay % MINUTES_PER_DAY : undefined;
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Returns the IANA spelling of `text`, whatever its case and with spaces for underscores. */
function parseTimeZone(text: string): string | undefined {
  // Intl also accepts a fixed offset, which would not follow daylight saving.
  if (!/^[a-z]/i.test(text.trim())) return undefined;
  try {
    return new Intl.DateTimeFormat('en', { timeZone: text.trim().replaceAll(' ', '_') }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function formatWeekdays(weekdays: number[]): string {
  const selected = WEEKDAYS.filter(({ value }) => weekdays.includes(value));
  const labels = selected.map(({ label }) => label);
  if (labels.length === WEEKDAYS.length) return 'Daily';
  const firstIndex = WEEKDAYS.findIndex((weekday) => weekday === selected[0]);
  const isRange = labels.length > 2 && selected.every((weekday, index) => weekday === WEEKDAYS[firstIndex + index]);
  return isRange ? `${labels[0]}–${labels.at(-1)}` : labels.join(', ');
}

/** "Mon–Fri 09:00–17:00" */
export function formatActiveHours({ weekdays, startMinute, endMinute }: ActiveHours): string {
  const times = `${formatMinuteOfDay(startMinute)}–${formatMinuteOfDay(endMinute)}`;
  return `${formatWeekdays(weekdays)} ${times}`;
}

const minuteOfDaySchema = z.string().transform(parseMinuteOfDay).pipe(z.number('Enter a time such as 09:00.'));

export const activeHoursSchema = z.object({
  weekdays: z.array(z.number()).min(1, 'Choose at least one day.'),
  startMinute: minuteOfDaySchema,
  endMinute: minuteOfDaySchema,
  timeZone: z.string().transform(parseTimeZone).pipe(z.string('Enter a time zone such as Europe/Oslo.')),
});
