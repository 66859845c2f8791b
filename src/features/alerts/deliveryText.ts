import type { Schemas } from '../../api';
import type { Tone } from '../../theme';
import { formatQuantity } from '../../utils/formatCount';
import { formatTimestamp } from '../../utils/formatTime';

type Delivery = Schemas['Delivery'];

interface DeliveryResult {
  label: string;
  tone: Tone;
}

const KIND_LABELS: Partial<Record<Delivery['kind'], string>> = {
  reminder: 'Reminder',
  escalation: 'Escalation',
  mute_end: 'End of a mute',
  resolution: 'Resolution',
};

const RESULTS_WITHOUT_CHANNEL: Record<Delivery['status'], DeliveryResult> = {
  pending: { label: 'Sending', tone: 'accent' },
  sent: { label: 'Sent', tone: 'success' },
  bundled: { label: 'In a summary', tone: 'accent' },
  muted: { label: 'Muted', tone: 'neutral' },
  no_access: { label: 'No access', tone: 'warning' },
  obsolete: { label: 'Not needed', tone: 'neutral' },
  failed: { label: 'Not delivered', tone: 'danger' },
};

const PUSH_FAILURE_LABELS: Record<Schemas['PushFailure'], string> = {
  no_relay: 'No push: the server has no relay',
  no_device: 'No push: no phone is registered',
  relay_error: 'No push: the relay failed',
};

export function getDeliveryResult({ status, pushedAt, mailedAt, pushFailure }: Delivery): DeliveryResult {
  if (pushedAt) return { label: mailedAt ? 'E-mail, push' : 'Push', tone: 'success' };
  if (mailedAt) return { label: 'E-mail', tone: 'warning' };
  return status === 'pending' && pushFailure ? { label: 'Retrying', tone: 'warning' } : RESULTS_WITHOUT_CHANNEL[status];
}

/** "03:12 · Reminder · Production databases" */
export function describeDelivery({ kind, listenerName, createdAt, pushedAt, mailedAt }: Delivery): string {
  return `${formatTimestamp(mailedAt ?? pushedAt ?? createdAt)} · ${KIND_LABELS[kind] ?? 'Alert'} · ${listenerName}`;
}

export function describePushFailure({ pushFailure, pushedAt, status }: Delivery): string | undefined {
  if (pushFailure && pushedAt) {
    return status === 'pending'
      ? 'One of their phones failed; it is being retried'
      : 'One of their phones didn’t get it';
  }
  if (pushFailure === 'relay_error' && status === 'pending') return 'The relay failed; the push is being retried';
  return pushFailure && PUSH_FAILURE_LABELS[pushFailure];
}

export function describeNotAlerted({ cause, listenerName }: Schemas['NotAlertedReason']): string {
  const explanations: Record<typeof cause, string> = {
    no_listener: 'You have no listener on.',
    no_match: 'None of your listeners matches it.',
    listener_off: `“${listenerName}” matches, but is off.`,
    listener_paused: `“${listenerName}” matches, but is paused.`,
    outside_hours: `It came outside the hours of “${listenerName}”.`,
    muted: 'You had muted it.',
    suppressed: 'It is in maintenance or hidden in Zabbix.',
    not_evaluated: `It was already open when “${listenerName}” began to cover it.`,
  };
  return explanations[cause];
}

export function formatNotifiedCount(count: number): string {
  return count === 0 ? 'Nobody was alerted' : `${formatQuantity(count, 'person', 'people')} alerted`;
}

export function formatNextFollowUp(time: string): string {
  return `Next reminder or escalation at ${formatTimestamp(time)}`;
}
