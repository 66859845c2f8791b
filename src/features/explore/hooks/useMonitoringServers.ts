import { useSources } from '../../integrations/hooks/useSources';

/** The sources that can be explored: webhook sources have no hosts or items. */
export function useMonitoringServers() {
  const { data, error, isPaused, refetch } = useSources();
  return { data: data?.filter(({ kind }) => kind === 'monitor'), error, isPaused, refetch };
}
