import { useApi } from '../../../api';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';

/** Returns the teams that the user can share with; empty while they load. */
export function useOwnTeams() {
  const { teamIds } = useCurrentUser();
  const { data } = useApi().useQuery('get', '/teams');
  return data?.items.filter((team) => teamIds.includes(team.id)) ?? [];
}
