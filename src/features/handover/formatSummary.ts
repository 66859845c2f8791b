import type { Schemas } from '../../api';
import { getSeverityAppearance } from '../../components/severity';
import { formatCount } from '../../utils/formatCount';
import { formatPreciseDuration } from '../../utils/formatPreciseDuration';
import { formatZonedRange } from '../explore/chart/describeSeries';

type Summary = Schemas['HandoverSummary'];

/** With at most 20 listed incidents, this keeps the text within the 4,000 characters of a message. */
const MAX_TITLE_LENGTH = 120;

export function formatMedian(seconds: number | undefined): string {
  return seconds === undefined ? '–' : formatPreciseDuration(seconds * 1000);
}

function shortenTitle(text: string): string {
  const title = text.replace(/\s+/g, ' ');
  if (title.length <= MAX_TITLE_LENGTH) return title;
  // The cut must not leave half of a surrogate pair.
  return `${title.slice(0, MAX_TITLE_LENGTH).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

function formatTitle({ name, hostName }: { name: string; hostName: string }): string {
  return shortenTitle(hostName ? `${hostName}: ${name}` : name);
}

function formatIncident(incident: Schemas['Incident'], now: number): string {
  const { startedAt, resolvedAt, acknowledged } = incident;
  const duration = formatPreciseDuration((resolvedAt ? Date.parse(resolvedAt) : now) - Date.parse(startedAt));
  const detail = resolvedAt ? `lasted ${duration}` : `${duration}, ${acknowledged ? 'acknowledged' : 'unacknowledged'}`;
  return `${getSeverityAppearance(incident.severity).label} · ${formatTitle(incident)} (${detail})`;
}

function formatSection(heading: string, lines: string[], totalCount = lines.length): string {
  const omittedCount = totalCount - lines.length;
  const bullets = omittedCount > 0 ? [...lines, `and ${formatCount(omittedCount)} more`] : lines;
  return [heading, ...bullets.map((line) => `• ${line}`)].join('\n');
}

/**
 * Returns the summary as a chat message. Its times carry their offset, since readers can be in other time zones.
 * `gapSourceNames` are the sources with a collection gap, whose incidents can be missing.
 */
export function formatSummary(summary: Summary, now: number, gapSourceNames: string[] = []): string {
  const { openCount, unacknowledgedCount, resolvedCount, noisyTriggers } = summary;
  const openLines = summary.openIncidents.map((incident) => formatIncident(incident, now));
  const resolvedLines = summary.resolvedIncidents.map((incident) => formatIncident(incident, now));
  const noisyLines = noisyTriggers.map(
    (trigger) => `${formatTitle(trigger)} (${formatCount(trigger.incidentCount)} times)`,
  );

  return [
    `Handover, ${formatZonedRange(summary)}`,
    gapSourceNames.length > 0 && `Possible gap in data from ${shortenTitle(gapSourceNames.join(', '))}`,
    formatSection(
      `Still open: ${formatCount(openCount)} (${formatCount(unacknowledgedCount)} unacknowledged)`,
      openLines,
      openCount,
    ),
    formatSection(`Resolved: ${formatCount(resolvedCount)}`, resolvedLines, resolvedCount),
    noisyLines.length > 0 && formatSection('Noisiest triggers', noisyLines),
    [
      `New incidents: ${formatCount(summary.startedCount)}`,
      `Median time to acknowledge: ${formatMedian(summary.medianSecondsToAcknowledge)}`,
      `Median time to resolve: ${formatMedian(summary.medianSecondsToResolve)}`,
    ].join('\n'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
