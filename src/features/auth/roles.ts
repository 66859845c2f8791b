import type { Schemas } from '../../api';

export const ROLE_LABELS: Record<Schemas['Role'], string> = {
  operator: 'Operator',
  lead: 'Team lead',
  admin: 'Admin',
};
