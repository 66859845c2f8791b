import { hashKey } from '@tanstack/react-query';

import { getSeverityAppearance } from '../../components/severity';
import { formatQuantity } from '../../utils/formatCount';
import { formatDay } from '../../utils/formatTime';
import type { IncidentFilter } from './types';

export const ACTIVE_FILTER: IncidentFilter = { status: 'problem' };
export const RESOLVED_FILTER: IncidentFilter = { status: 'resolved' };
export const UNACKNOWLEDGED_FILTER: IncidentFilter = { status: 'problem', acknowledged: false };
export const HIGH_SEVERITIES = [4, 5];
export const SEARCH_DELAY_MS = 250;

const HOUR_SECONDS = 3600;
export const PERIODS = [
  { label: '1 h', seconds: HOUR_SECONDS },
  { label: '24 h', seconds: 24 * HOUR_SECONDS },
  { label: '7 d', seconds: 7 * 24 * HOUR_SECONDS },
  { label: '30 d', seconds: 30 * 24 * HOUR_SECONDS },
];

/** Removes the fields that match anything and sorts the lists, so that equivalent filters share a query key. */
export function normalizeFilter(filter: IncidentFilter): IncidentFilter {
  const { status, text, tags, includeSuppressed } = filter;
  const entries = Object.entries({
    ...filter,
    status: status === 'any' ? undefined : status,
    text: text?.trim(),
    tags: tags?.trim(),
    includeSuppressed: includeSuppressed === true ? true : undefined,
  })
    .filter(([, value]) => value !== undefined && value !== '' && !(Array.isArray(value) && value.length === 0))
    .map(([key, value]) => [key, Array.isArray(value) ? [...value].sort() : value]);
  return Object.fromEntries(entries) as IncidentFilter;
}

export function getFilterKey(filter: IncidentFilter): string {
  return hashKey([normalizeFilter(filter)]);
}

export function areFiltersEqual(first: IncidentFilter, second: IncidentFilter): boolean {
  return getFilterKey(first) === getFilterKey(second);
}

/** Returns one phrase for each condition in which `filter` differs from ACTIVE_FILTER. */
export function listFilterConditions(rawFilter: IncidentFilter): string[] {
  const filter = normalizeFilter(rawFilter);
  const { status, acknowledged, severities, hostGroups, sourceIds, hosts, triggers, tags, text } = filter;
  const conditions = [
    status === 'resolved' && 'Resolved',
    status === undefined && 'Any status',
    severities && describeSeverities(severities),
    hostGroups && (hostGroups.length === 1 ? hostGroups[0] : formatQuantity(hostGroups.length, 'group')),
    sourceIds && formatQuantity(sourceIds.length, 'source'),
    hosts && formatQuantity(hosts.length, 'host'),
    triggers && formatQuantity(triggers.length, 'trigger'),
    acknowledged !== undefined && (acknowledged ? 'Acknowledged' : 'Unacknowledged'),
    describePeriod(filter),
    tags,
    text && `“${text}”`,
    filter.includeSuppressed && 'With maintenance',
  ];
  return conditions.filter((condition) => typeof condition === 'string');
}

/** "High and up · Databases" */
export function describeFilter(filter: IncidentFilter): string {
  return listFilterConditions(filter).join(' · ') || 'All active';
}

function describeSeverities(severities: number[]): string {
  const lowestSeverity = Math.min(...severities);
  const lowestLabel = getSeverityAppearance(lowestSeverity).label;
  if (severities.length === 1) return lowestLabel;
  return lowestSeverity + severities.length === 6 ? `${lowestLabel} and up` : `${severities.length} severities`;
}

function describePeriod({ periodSeconds, from, to }: IncidentFilter): string | undefined {
  if (from && to) return `${formatDay(from)} to ${formatDay(to)}`;
  const period = PERIODS.find(({ seconds }) => seconds === periodSeconds);
  return period && `Last ${period.label}`;
}
