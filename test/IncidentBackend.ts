import type { Schemas } from '../src/api';
import { SOURCE_ID } from './buildIncident';
import { http } from './InMemoryServer';

type Incident = Schemas['Incident'];

export function buildSource(overrides: Partial<Schemas['Source']> = {}): Schemas['Source'] {
  return {
    id: SOURCE_ID,
    kind: 'webhook',
    name: 'Alertmanager',
    linkStatus: 'ok',
    lastPollAt: null,
    lastEventAt: null,
    ...overrides,
  };
}

export function buildSavedView(overrides: Partial<Schemas['SavedView']> = {}): Schemas['SavedView'] {
  return {
    id: crypto.randomUUID(),
    ownerId: crypto.randomUUID(),
    ownerName: 'Ada Novak',
    isOwner: true,
    name: 'Databases',
    filter: { hostGroups: ['Databases'] },
    scope: 'private',
    activeCount: 0,
    ...overrides,
  };
}

/** The incident routes over mutable lists. It ignores filters: tests assert on the requests instead. */
export class IncidentBackend {
  sources = [buildSource()];
  views: Schemas['SavedView'][] = [];

  constructor(public incidents: Incident[] = []) {}

  readonly handlers = [
    http.get('/sources', ({ response }) => response(200).json({ items: this.sources, nextCursor: null })),
    http.get('/views', ({ response }) => response(200).json({ items: this.views, nextCursor: null })),
    http.get('/dashboard', ({ response }) =>
      response(200).json({
        ...this.countIncidents(),
        worstIncident: this.incidents[0],
        hostGroups: [],
        activity: [],
        views: this.views,
      }),
    ),
    http.get('/incidents', ({ response }) => response(200).json({ items: this.incidents, nextCursor: null })),
    http.get('/incidents/count', ({ response }) => response(200).json(this.countIncidents())),
    http.get('/incidents/ids', ({ response }) =>
      response(200).json({ ids: this.incidents.map(({ id }) => id), isTruncated: false }),
    ),
    http.get('/incidents/{id}', ({ params, response }) => {
      const incident = this.incidents.find(({ id }) => id === params.id);
      return incident && response(200).json(incident);
    }),
    http.get('/incidents/{id}/history', ({ response }) => response(200).json({ items: [], nextCursor: null })),
    http.post('/incidents/ack', async ({ request, response }) => {
      const { ids } = await request.json();
      return response(200).json({ results: ids.map((id) => this.acknowledge(id)) });
    }),
  ];

  /** Changes incident `id` and returns the socket event that reports it. */
  updateIncident(id: string, changes: Partial<Incident>): Schemas['IncidentUpdateEvent'] {
    this.incidents = this.incidents.map((incident) => (incident.id === id ? { ...incident, ...changes } : incident));
    const states = this.incidents
      .filter((incident) => incident.id === id)
      .map((incident) => ({ ...incident, isNew: false }));
    return { sourceId: SOURCE_ID, incidents: states, isTruncated: false };
  }

  private acknowledge(id: string): Schemas['AcknowledgeResult'] {
    if (this.incidents.find((incident) => incident.id === id)?.status === 'resolved') {
      return { id, ok: false, code: 'already_resolved', reason: 'Already resolved' };
    }
    this.updateIncident(id, { acknowledged: true });
    return { id, ok: true, reason: null };
  }

  private countIncidents(): Schemas['IncidentCounts'] {
    return {
      totalCount: this.incidents.length,
      unacknowledgedCount: this.incidents.filter((incident) => !incident.acknowledged).length,
      severityCounts: [0, 1, 2, 3, 4, 5].map(
        (level) => this.incidents.filter(({ severity }) => severity === level).length,
      ),
    };
  }
}
