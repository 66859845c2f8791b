import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../utils/useRequiredContext';
import type { Connection } from './Connection';
import type { SessionManager, SessionState } from './SessionManager';
import type { ApiClient, QueryApi } from './types';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const ConnectionContext = createContext<Connection | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useSessionState(): SessionState {
  return useStore(useSessionManager().store);
}

export function useConnection(): Connection {
  return useRequiredContext(ConnectionContext, 'ConnectionContext');
}

/** Returns the typed query and mutation hooks. Query keys are `[method, path, init]`. */
export function useApi(): QueryApi {
  return useConnection().api;
}

export function useApiClient(): ApiClient {
  return useConnection().client;
}

export function useIsOnline(): boolean {
  return useStore(useConnection().connectivity.store, (state) => state.isOnline);
}
