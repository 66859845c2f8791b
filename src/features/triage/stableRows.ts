import type { Incident } from '../incidents/types';

type SortKey = Pick<Incident, 'severity' | 'startedAt'>;

export interface StableRows {
  rows: Incident[];
  /** The sort key that the last row had when it was added. Later incidents are appended. */
  boundary: SortKey | undefined;
  /** Incidents that belong above the boundary and have no row yet. */
  heldCount: number;
  /** Rows whose incident no longer matches the filter. */
  outdatedIds: ReadonlySet<string>;
  /** Rows that the latest update inserted. */
  insertedIds: ReadonlySet<string>;
}

/** The server's order: severity, then newest first. */
function compareIncidents(first: SortKey, second: SortKey): number {
  return second.severity - first.severity || Date.parse(second.startedAt) - Date.parse(first.startedAt);
}

/** `previousRows` are the rows of the same list that `incidents` replace. */
export function createStableRows(incidents: Incident[], previousRows = incidents): StableRows {
  const previousIds = new Set(previousRows.map(({ id }) => id));
  const insertedIds = new Set(incidents.map(({ id }) => id).filter((id) => !previousIds.has(id)));
  return { rows: incidents, boundary: incidents.at(-1), heldCount: 0, outdatedIds: new Set(), insertedIds };
}

/** Applies the latest `incidents` without moving, inserting or removing a row; rows are only updated or appended. */
export function mergeStableRows(previous: StableRows, incidents: Incident[], hasNextPage: boolean): StableRows {
  const { rows, boundary } = previous;
  const incidentsById = new Map(incidents.map((incident) => [incident.id, incident]));
  const rowIds = new Set(rows.map(({ id }) => id));
  const newIncidents = incidents.filter(({ id }) => !rowIds.has(id));
  const appendedRows = newIncidents.filter((incident) => !boundary || compareIncidents(incident, boundary) >= 0);

  // New incidents push others past the loaded pages; those are absent too, but may still match.
  const lastIncident = hasNextPage ? incidents.at(-1) : undefined;
  const isOutdated = (row: Incident) =>
    !incidentsById.has(row.id) && (!lastIncident || compareIncidents(row, lastIncident) < 0);

  return {
    rows: [...rows.map((row) => incidentsById.get(row.id) ?? row), ...appendedRows],
    boundary: appendedRows.at(-1) ?? boundary,
    heldCount: newIncidents.length - appendedRows.length,
    outdatedIds: new Set(rows.filter(isOutdated).map(({ id }) => id)),
    insertedIds: new Set(),
  };
}
