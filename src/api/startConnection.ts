import { focusManager, onlineManager } from '@tanstack/react-query';

import type { Services, Unsubscribe } from '../services/types';
import type { Connection } from './Connection';

function subscribeToSocket(connection: Connection): Unsubscribe[] {
  const { socket, queryClient, outbox } = connection;
  return [
    socket.subscribe('connected', () => {
      outbox.flush();
      void queryClient.invalidateQueries();
    }),
    socket.subscribe('access.changed', () => void queryClient.invalidateQueries()),
    socket.subscribe('session.revoked', ({ reason }) => connection.endSession(reason)),
  ];
}

function subscribeToConnectivity({ connectivity, socket, outbox }: Connection): Unsubscribe {
  // Replaces the library's default source, the browser's online event.
  onlineManager.setEventListener(() => undefined);
  onlineManager.setOnline(connectivity.store.getState().isOnline);
  return connectivity.store.subscribe(({ isOnline }, previous) => {
    if (isOnline === previous.isOnline) return;
    onlineManager.setOnline(isOnline);
    if (!isOnline) return;
    socket.connectIfWaiting();
    outbox.flush();
  });
}

function subscribeToNetwork({ connectivity, socket }: Connection, services: Services): Unsubscribe {
  return services.network.subscribe((isConnected) => {
    if (isConnected) void connectivity.checkNow();
    else connectivity.reportNoNetwork();
    socket.reconnect();
  });
}

function subscribeToAppState({ connectivity, socket }: Connection, services: Services): Unsubscribe {
  let wasInBackground = false;
  focusManager.setFocused(true);
  return services.appState.subscribe((state) => {
    if (state === 'inactive') return;
    focusManager.setFocused(state === 'active');
    if (state === 'active' && wasInBackground) {
      void connectivity.checkNow();
      socket.reconnect();
    }
    wasInBackground = state === 'background';
  });
}

/** Opens the socket, starts the outbox and ties both to the device's state. Returns the function that stops them. */
export function startConnection(connection: Connection, services: Services): Unsubscribe {
  const workers = [connection.connectivity, connection.socket, connection.outbox];
  workers.forEach((worker) => worker.start());
  const subscriptions = [
    ...subscribeToSocket(connection),
    subscribeToConnectivity(connection),
    subscribeToNetwork(connection, services),
    subscribeToAppState(connection, services),
  ];

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    workers.forEach((worker) => worker.stop());
  };
}
