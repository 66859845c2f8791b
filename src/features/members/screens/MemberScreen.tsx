import { useApi } from '../../../api';
import { QueryScreen } from '../../../components/QueryScreen';
import type { ScreenProps } from '../../../navigation/types';
import { MemberEditor } from '../components/MemberEditor';

export function MemberScreen({ route }: ScreenProps<'Member'>) {
  const api = useApi();
  const memberQuery = api.useQuery('get', '/members/{id}', { params: { path: { id: route.params.memberId } } });
  const presetsQuery = api.useQuery('get', '/roles');

  return (
    <QueryScreen title="Member" query={memberQuery} subject="this member">
      {(member) => (
        <QueryScreen title="Member" query={presetsQuery} subject="the roles">
          {({ items }) => <MemberEditor member={member} presets={items} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
