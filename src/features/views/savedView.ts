import type { Schemas } from '../../api';
import type { IncidentFilter } from '../incidents/types';

export type SavedView = Schemas['SavedView'];

/** Returns the filter whose list has exactly `view.activeCount` incidents. */
export function getActiveFilter(view: Pick<SavedView, 'filter'>): IncidentFilter {
  return { ...view.filter, status: 'problem' };
}
