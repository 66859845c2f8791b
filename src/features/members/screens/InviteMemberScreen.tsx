import { useState } from 'react';

import { useApi, type Schemas } from '../../../api';
import { QueryScreen } from '../../../components/QueryScreen';
import { InvitationResult } from '../components/InvitationResult';
import { InviteForm } from '../components/InviteForm';

export function InviteMemberScreen() {
  const presetsQuery = useApi().useQuery('get', '/roles');
  const [result, setResult] = useState<Schemas['CreatedInvitation']>();

  if (!result) {
    return (
      <QueryScreen title="Invite a member" query={presetsQuery} subject="the roles">
        {({ items }) => <InviteForm presets={items} onCreated={setResult} />}
      </QueryScreen>
    );
  }

  return <InvitationResult {...result} />;
}
