import { useQuery } from '@tanstack/react-query';
import Server from 'lucide-react-native/icons/server';
import { useState, type ReactNode } from 'react';

import { QueryScreen } from '../../../components/QueryScreen';
import { useServices } from '../../../services/ServicesContext';
import { useSignedOutState } from '../hooks/useSignedOutState';
import { connectToServer, getServerHost, type ConnectedServer } from '../serverAddress';
import { NoticeScreen } from './NoticeScreen';

interface LinkServerGateProps {
  /** The server that the link proposes. */
  address: string | undefined;
  children: (server: ConnectedServer) => ReactNode;
}

/** Connects to the server of a link. A server other than the app's is contacted only after the user confirms it. */
export function LinkServerGate({ address, children }: LinkServerGateProps) {
  const services = useServices();
  const knownServerUrl = useSignedOutState().serverUrl;
  const serverAddress = address ?? knownServerUrl;
  const [confirmedAddress, setConfirmedAddress] = useState(knownServerUrl);
  const isConfirmed = serverAddress === confirmedAddress;
  const query = useQuery({
    queryKey: ['server', serverAddress],
    queryFn: () => connectToServer(serverAddress, services),
    enabled: isConfirmed,
  });

  if (!isConfirmed) {
    return (
      <NoticeScreen
        icon={Server}
        title={`Connect to ${getServerHost(serverAddress)}?`}
        message="This link leads to that Nocturn server. Continue only if it belongs to your company."
        action={{ label: 'Continue', variant: 'primary', onPress: () => setConfirmedAddress(serverAddress) }}
      />
    );
  }
  return (
    <QueryScreen query={query} subject="this link">
      {children}
    </QueryScreen>
  );
}
