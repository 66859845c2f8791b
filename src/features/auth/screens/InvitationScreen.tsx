import { useQuery } from '@tanstack/react-query';
import Link2Off from 'lucide-react-native/icons/link-2-off';

import { getData, hasErrorCode } from '../../../api';
import type { ScreenProps } from '../../../navigation/types';
import { QueryScreen } from '../../../components/QueryScreen';
import { InvitationForm } from '../components/InvitationForm';
import { LinkServerGate } from '../components/LinkServerGate';
import { NoticeScreen } from '../components/NoticeScreen';
import type { ConnectedServer } from '../serverAddress';

function InvitationLoader({ server, token }: { server: ConnectedServer; token: string }) {
  const query = useQuery({
    queryKey: ['invitation', server.serverUrl, token],
    queryFn: () => getData(server.client.POST('/invitations/preview', { body: { token } })),
  });

  if (hasErrorCode(query.error, 'link_expired')) {
    return (
      <NoticeScreen
        icon={Link2Off}
        tone="warning"
        title="This invitation has expired"
        message="An invitation works once, for 7 days. If you haven’t joined yet, ask your admin for a new one."
      />
    );
  }
  return (
    <QueryScreen query={query} subject="the invitation">
      {(invitation) => <InvitationForm server={server} token={token} invitation={invitation} />}
    </QueryScreen>
  );
}

export function InvitationScreen({ route: { params } }: ScreenProps<'Invitation'>) {
  return (
    <LinkServerGate address={params.server}>
      {(server) => <InvitationLoader server={server} token={params.token} />}
    </LinkServerGate>
  );
}
