import { useApi } from '../../../api';

export function useSources() {
  return useApi().useQuery('get', '/sources');
}
