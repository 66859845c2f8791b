import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plug from 'lucide-react-native/icons/plug';
import Share2 from 'lucide-react-native/icons/share-2';
import Users from 'lucide-react-native/icons/users';

import type { Schemas } from '../../api';
import { formatQuantity } from '../../utils/formatCount';

export type Permission = Schemas['Permission'];
export type PermissionKey = Schemas['PermissionKey'];

/** What an admin sets for a member or an invitation. */
export type MemberAccess = Pick<Schemas['Member'], 'role' | 'permissions' | 'teamIds'>;

export interface PermissionOption {
  key: PermissionKey;
  label: string;
  icon: LucideIcon;
}

export const SOURCE_PERMISSIONS: PermissionOption[] = [
  { key: 'view', label: 'View incidents', icon: Eye },
  { key: 'ack', label: 'Acknowledge', icon: Check },
];

export const COMPANY_PERMISSIONS: PermissionOption[] = [
  { key: 'share_company', label: 'Share views and listeners', icon: Share2 },
  { key: 'call_team', label: 'Call out the team', icon: Megaphone },
  { key: 'admin_integrations', label: 'Manage integrations', icon: Plug },
  { key: 'admin_members', label: 'Manage members', icon: Users },
];

/** Returns the permission for `key`. A key that is not granted has no sources. */
export function getPermission(permissions: Permission[], key: PermissionKey): Permission {
  return permissions.find((permission) => permission.key === key) ?? { key, allSources: false, sourceIds: [] };
}

/** Replaces the permission with the same key. A permission without sources is removed. */
export function setPermission(permissions: Permission[], permission: Permission): Permission[] {
  const otherPermissions = permissions.filter(({ key }) => key !== permission.key);
  if (permission.allSources) return [...otherPermissions, { ...permission, sourceIds: [] }];
  return permission.sourceIds.length > 0 ? [...otherPermissions, permission] : otherPermissions;
}

export function describeSources({ allSources, sourceIds }: Permission): string {
  if (allSources) return 'All sources';
  return sourceIds.length === 0 ? 'None' : formatQuantity(sourceIds.length, 'source');
}

export function getRolePermissions(presets: Schemas['RolePreset'][], role: Schemas['Role']): Permission[] {
  return presets.find((preset) => preset.role === role)?.permissions ?? [];
}
