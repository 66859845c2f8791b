import type { Schemas } from '../src/api';

export const SOURCE_ID = '00000000-0000-4000-8000-0000000000a1';

export function buildIncident(overrides: Partial<Schemas['Incident']> = {}): Schemas['Incident'] {
  return {
    id: crypto.randomUUID(),
    source: 'webhook',
    sourceId: SOURCE_ID,
    sourceName: 'Alertmanager',
    externalEventId: '1001',
    name: 'Disk is full',
    description: '',
    severity: 4,
    initialSeverity: 4,
    hostName: 'db-01',
    hosts: [{ id: 'db-01', name: 'db-01' }],
    hostGroups: [],
    tags: [],
    links: [],
    details: [],
    status: 'problem',
    acknowledged: false,
    suppressed: false,
    isStale: false,
    startedAt: '2026-01-05T03:00:00Z',
    canAcknowledge: true,
    canClose: false,
    ...overrides,
  };
}
