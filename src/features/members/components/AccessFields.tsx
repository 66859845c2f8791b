import Users from 'lucide-react-native/icons/users';

import { useApi, type Schemas } from '../../../api';
import { FieldGroup } from '../../../components/FieldGroup';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { QueryStateView } from '../../../components/QueryStateView';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SelectableRow } from '../../../components/SelectableRow';
import { ToggleSwitch } from '../../../components/ToggleSwitch';
import { toggleItem } from '../../../utils/toggleItem';
import { ROLE_LABELS } from '../../auth/roles';
import {
  COMPANY_PERMISSIONS,
  getPermission,
  getRolePermissions,
  setPermission,
  SOURCE_PERMISSIONS,
  type MemberAccess,
  type Permission,
} from '../permissions';
import { SourcePermissionRow } from './SourcePermissionRow';

interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

function PermissionsField({ value, onChange }: FieldProps<Permission[]>) {
  const changePermission = (permission: Permission) => onChange(setPermission(value, permission));
  return (
    <FieldGroup label="Permissions">
      <ListCard inset="icon">
        {SOURCE_PERMISSIONS.map((option) => (
          <SourcePermissionRow
            key={option.key}
            option={option}
            permission={getPermission(value, option.key)}
            onChange={changePermission}
          />
        ))}
        {COMPANY_PERMISSIONS.map(({ key, label, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={label}
            trailing={
              <ToggleSwitch
                label={label}
                value={value.some((permission) => permission.key === key)}
                onChange={(isGranted) => changePermission({ key, allSources: isGranted, sourceIds: [] })}
              />
            }
          />
        ))}
      </ListCard>
    </FieldGroup>
  );
}

function TeamsField({ value, onChange }: FieldProps<string[]>) {
  const teams = useApi().useQuery('get', '/teams');
  if (teams.data?.items.length === 0) return null;
  return (
    <FieldGroup label="Teams">
      <QueryStateView query={teams} subject="teams" isCompact>
        {({ items }) => (
          <ListCard inset="icon">
            {items.map(({ id, name }) => (
              <SelectableRow
                key={id}
                role="checkbox"
                icon={Users}
                title={name}
                isSelected={value.includes(id)}
                onPress={() => onChange(toggleItem(value, id))}
              />
            ))}
          </ListCard>
        )}
      </QueryStateView>
    </FieldGroup>
  );
}

export function AccessFields({
  presets,
  value,
  onChange,
}: FieldProps<MemberAccess> & { presets: Schemas['RolePreset'][] }) {
  function changeRole(role: Schemas['Role']) {
    if (role !== value.role) onChange({ ...value, role, permissions: getRolePermissions(presets, role) });
  }

  return (
    <>
      <FieldGroup label="Role" hint="Sets the permissions below, which you can adjust.">
        <SegmentedControl
          label="Role"
          options={presets.map(({ role }) => ({ value: role, label: ROLE_LABELS[role] }))}
          value={value.role}
          onChange={changeRole}
        />
      </FieldGroup>
      <PermissionsField value={value.permissions} onChange={(permissions) => onChange({ ...value, permissions })} />
      <TeamsField value={value.teamIds} onChange={(teamIds) => onChange({ ...value, teamIds })} />
    </>
  );
}
