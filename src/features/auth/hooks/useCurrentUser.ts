import { createContext } from 'react';

import type { Schemas } from '../../../api';
import { useRequiredContext } from '../../../utils/useRequiredContext';

export const CurrentUserContext = createContext<Schemas['Me'] | null>(null);

export function useCurrentUser(): Schemas['Me'] {
  return useRequiredContext(CurrentUserContext, 'CurrentUserContext');
}

/** Whether the user has `key` for `sourceId` or, without `sourceId`, for anything. */
export function useHasPermission(key: Schemas['PermissionKey'], sourceId?: string): boolean {
  const permission = useCurrentUser().permissions.find((candidate) => candidate.key === key);
  if (!permission) return false;
  if (permission.allSources || (key !== 'view' && key !== 'ack')) return true;
  return sourceId === undefined ? permission.sourceIds.length > 0 : permission.sourceIds.includes(sourceId);
}
