import type { Schemas } from '../../api';

export type Incident = Schemas['Incident'];
export type IncidentFilter = Schemas['IncidentFilter'];
export type HistoryEntry = Schemas['HistoryEntry'];

export interface AcknowledgePayload {
  ids: string[];
  message: string;
  close: boolean;
  /** Set on a failure that a retry cannot fix. */
  isFinal?: boolean;
}

interface MessagePayload {
  incidentId: string;
  message: string;
}

declare module '../../api/outboxEntries' {
  interface OutboxActions {
    'incident.ack': AcknowledgePayload;
    'incident.message': MessagePayload;
  }
}

declare module '../../api/socketEvents' {
  interface SocketEvents {
    'incident.update': Schemas['IncidentUpdateEvent'];
    'incident.action_failed': Schemas['IncidentActionFailedEvent'];
  }
}
