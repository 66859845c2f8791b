import type { Alert } from '../../services/alerts';
import { exceedsUrgency } from '../listeners/urgency';

const ANSWERABLE_KINDS: Alert['kind'][] = ['incident', 'reminder', 'escalation', 'mute_end'];

/** The deep link that a tap on `alert` opens. */
export function getAlertLink({ kind, incidentId, conversationId }: Alert): string {
  if (incidentId) return `nocturn://incidents/${incidentId}`;
  if (conversationId) return `nocturn://conversations/${conversationId}`;
  if (kind === 'gap_start' || kind === 'gap_end') return 'nocturn://connection-status';
  return kind === 'test' ? 'nocturn://readiness' : 'nocturn://incidents';
}

/** The incident whose acknowledgment or resolution makes `alert` obsolete, if there is one. */
export function getAwaitedIncidentId({ kind, incidentId }: Alert): string | undefined {
  return ANSWERABLE_KINDS.includes(kind) ? incidentId : undefined;
}

function getSubjectId({ incidentId, gapSourceId, notificationId }: Alert): string {
  return incidentId ?? gapSourceId ?? notificationId;
}

/**
 * Adds `alert` in place of an earlier one about the same subject, unless it only repeats that one at a lower urgency.
 * The most urgent comes first, then the newest.
 */
export function insertAlert(alerts: Alert[], alert: Alert): Alert[] {
  const isMoreUrgent = (other: Alert) => exceedsUrgency(other.urgency, alert.urgency);
  const earlier = alerts.find((other) => getSubjectId(other) === getSubjectId(alert));
  if (earlier && isMoreUrgent(earlier) && getAwaitedIncidentId(alert)) return alerts;

  const others = alerts.filter((other) => other !== earlier);
  return [...others.filter(isMoreUrgent), alert, ...others.filter((other) => !isMoreUrgent(other))];
}
