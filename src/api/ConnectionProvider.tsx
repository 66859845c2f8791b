import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { useServices } from '../services/ServicesContext';
import { Connection } from './Connection';
import { ConnectionContext, useSessionManager } from './contexts';
import { createPersistOptions } from './queryCache';
import type { Session } from './SessionManager';
import { startConnection } from './startConnection';

/** Dates the restored data, so that an offline launch can say how old it is. */
function restoreLastContactTime({ connectivity, queryClient }: Connection): void {
  const queries = queryClient.getQueryCache().getAll();
  const updatedAt = Math.max(0, ...queries.map(({ state }) => state.dataUpdatedAt));
  connectivity.store.setState(({ lastContactAt }) => ({ lastContactAt: lastContactAt ?? (updatedAt || null) }));
}

/** Provides the connection of `session`. Give it a new key for each session. */
export function ConnectionProvider({ session, children }: PropsWithChildren<{ session: Session }>) {
  const services = useServices();
  const sessionManager = useSessionManager();
  const [connection] = useState(() => new Connection(services, sessionManager, session));
  const [persistOptions] = useState(() => createPersistOptions(connection.storage, services.deviceInfo.appVersion));

  useEffect(() => startConnection(connection, services), [connection, services]);

  return (
    <ConnectionContext value={connection}>
      <PersistQueryClientProvider
        client={connection.queryClient}
        persistOptions={persistOptions}
        onSuccess={() => restoreLastContactTime(connection)}
      >
        {children}
      </PersistQueryClientProvider>
    </ConnectionContext>
  );
}
