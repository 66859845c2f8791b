import { buildIncident } from '../../../test/buildIncident';
import { buildHandoverSummary } from '../../../test/buildHandoverSummary';
import { formatSummary } from './formatSummary';

const NOW = Date.parse('2026-03-09T08:00:00Z');

test('lists an open incident with its severity, host, age and acknowledgment', () => {
  const incident = buildIncident({
    name: 'Disk is full',
    hostName: 'db-01',
    severity: 5,
    startedAt: '2026-03-09T07:46:00Z',
  });

  const text = formatSummary(
    buildHandoverSummary({ openCount: 1, unacknowledgedCount: 1, openIncidents: [incident] }),
    NOW,
  );

  expect(text).toContain('Still open: 1 (1 unacknowledged)\n• Disaster · db-01: Disk is full (14 min, unacknowledged)');
});

test('counts the open incidents that are not listed', () => {
  expect(formatSummary(buildHandoverSummary({ openCount: 1201, openIncidents: [buildIncident()] }), NOW)).toContain(
    '• and 1,200 more',
  );
});

test('writes a missing median as a dash, not as zero', () => {
  const text = formatSummary(buildHandoverSummary({ medianSecondsToResolve: 0 }), NOW);

  expect(text).toContain('Median time to acknowledge: –\nMedian time to resolve: 0 s');
});

test('names the sources with a collection gap', () => {
  expect(formatSummary(buildHandoverSummary(), NOW, ['Oslo', 'Bergen'])).toContain('gap in data from Oslo, Bergen');
});

test('fits the longest summary into one message', () => {
  const incident = buildIncident({
    name: '🔥'.repeat(1000),
    hostName: 'a',
    severity: 0,
    startedAt: '2026-03-08T08:01:00Z',
  });
  const summary = buildHandoverSummary({
    openCount: 1_000_000,
    resolvedCount: 1_000_000,
    openIncidents: Array.from({ length: 10 }, () => incident),
    resolvedIncidents: Array.from({ length: 5 }, () => incident),
    noisyTriggers: Array.from({ length: 5 }, () => ({
      ...incident,
      latestIncidentId: incident.id,
      incidentCount: 100_000,
    })),
  });

  const text = formatSummary(summary, NOW, ['x'.repeat(1000)]);

  expect(text.length).toBeLessThanOrEqual(4000);
  expect(text).not.toMatch(/\p{Surrogate}/u);
});
