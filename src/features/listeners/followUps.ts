import type { EscalationStep, Reminders } from './types';

const MINUTE_CHOICES = [2, 5, 10, 15, 30, 60];

/** The usual delays, with `currentMinutes` among them when another client set an unusual one. */
export function listMinuteChoices(currentMinutes: number | undefined): number[] {
  return [...new Set([...MINUTE_CHOICES, ...(currentMinutes ? [currentMinutes] : [])])].sort((a, b) => a - b);
}

/** "Every 5 min, 3 times" */
export function formatReminders(reminders: Reminders | null | undefined): string {
  if (!reminders) return 'Off';
  const { intervalMinutes, count } = reminders;
  return count === 1 ? `Once, after ${intervalMinutes} min` : `Every ${intervalMinutes} min, ${count} times`;
}

/** The minutes from the first notification until the step at `stepIndex`. */
export function getMinutesUntilStep(reminders: Reminders | null, steps: EscalationStep[], stepIndex: number): number {
  const reminderMinutes = reminders ? reminders.intervalMinutes * reminders.count : 0;
  return steps.slice(0, stepIndex + 1).reduce((total, step) => total + step.delayMinutes, reminderMinutes);
}
