import type { Schemas } from '../src/api';

export const CURRENT_USER_ID = '00000000-0000-4000-8000-000000000001';

const ALL_PERMISSION_KEYS: Schemas['PermissionKey'][] = [
  'view',
  'ack',
  'share_company',
  'call_team',
  'admin_integrations',
  'admin_members',
];

export function buildPermissions(keys: Schemas['PermissionKey'][]): Schemas['Permission'][] {
  return keys.map((key) => ({ key, allSources: true, sourceIds: [] }));
}

export function buildCurrentUser(overrides: Partial<Schemas['Me']> = {}): Schemas['Me'] {
  return {
    id: CURRENT_USER_ID,
    sessionId: '00000000-0000-4000-8000-000000000002',
    email: 'ada@acme.test',
    displayName: 'Ada Novak',
    role: 'admin',
    company: {
      id: '00000000-0000-4000-8000-000000000003',
      name: 'Acme',
      allowedSignIn: 'local',
      emailDomain: 'acme.test',
    },
    permissions: buildPermissions(ALL_PERMISSION_KEYS),
    teamIds: [],
    totpEnabled: false,
    hasPassword: true,
    corporateLinked: false,
    ...overrides,
  };
}
