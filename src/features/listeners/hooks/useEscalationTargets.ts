import { useApi } from '../../../api';
import { useCurrentUser, useHasPermission } from '../../auth/hooks/useCurrentUser';
import type { EscalationStep } from '../types';

export interface EscalationTarget extends Pick<EscalationStep, 'userId' | 'teamId'> {
  name: string;
}

export function isTargetOfStep(target: EscalationTarget, step: EscalationStep): boolean {
  return target.userId === step.userId && target.teamId === step.teamId;
}

/** The teams, then the people, that a step can name. Without `call_team` that is only the user. */
export function useEscalationTargets() {
  const api = useApi();
  const teams = api.useQuery('get', '/teams');
  const colleagues = api.useQuery('get', '/colleagues');
  const currentUserId = useCurrentUser().id;
  const canCallTeam = useHasPermission('call_team');

  const allTargets: EscalationTarget[] | undefined = teams.data &&
    colleagues.data && [
      ...teams.data.items.map(({ id, name }) => ({ teamId: id, name })),
      ...colleagues.data.items.map(({ id, displayName }) => ({ userId: id, name: displayName })),
    ];
  return {
    data: allTargets?.filter((target) => canCallTeam || target.userId === currentUserId),
    error: teams.error ?? colleagues.error,
    isPaused: teams.isPaused || colleagues.isPaused,
    refetch: () => Promise.all([teams.refetch(), colleagues.refetch()]),
    getTargetName: (step: EscalationStep) =>
      allTargets ? (allTargets.find((target) => isTargetOfStep(target, step))?.name ?? 'No longer available') : '…',
  };
}
