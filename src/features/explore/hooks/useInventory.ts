import { useIsFocused } from '@react-navigation/native';

import { useApi } from '../../../api';

export const REFRESH_INTERVAL_MS = 30_000;

/** Zabbix pushes no changes, so its data is polled, and only while the screen is visible. */
export function usePollingOptions() {
  return { refetchInterval: REFRESH_INTERVAL_MS, subscribed: useIsFocused() };
}

export function useServerOverview(serverId: string) {
  return useApi().useQuery(
    'get',
    '/servers/{id}/overview',
    { params: { path: { id: serverId } } },
    usePollingOptions(),
  );
}

export function useHost(serverId: string, hostId: string) {
  const params = { path: { id: serverId, hostId } };
  return useApi().useQuery('get', '/servers/{id}/hosts/{hostId}', { params }, usePollingOptions());
}

export function useTrigger(serverId: string, triggerId: string) {
  const params = { path: { id: serverId, triggerId } };
  return useApi().useQuery('get', '/servers/{id}/triggers/{triggerId}', { params }, usePollingOptions());
}

export function useItem(serverId: string, itemId: string) {
  const params = { path: { id: serverId, itemId } };
  return useApi().useQuery('get', '/servers/{id}/items/{itemId}', { params }, usePollingOptions());
}
