import { useApi } from '../../../api';

export function useIncidentContext(incidentId: string) {
  return useApi().useQuery('get', '/incidents/{id}/context', { params: { path: { id: incidentId } } });
}
