import type { Schemas } from '../src/api';

export function buildHandoverSummary(overrides: Partial<Schemas['HandoverSummary']> = {}): Schemas['HandoverSummary'] {
  return {
    from: '2026-03-08T20:00:00Z',
    to: '2026-03-09T08:00:00Z',
    openCount: 0,
    unacknowledgedCount: 0,
    startedCount: 0,
    resolvedCount: 0,
    openIncidents: [],
    resolvedIncidents: [],
    noisyTriggers: [],
    ...overrides,
  };
}
