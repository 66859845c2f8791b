import Building from 'lucide-react-native/icons/building';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';

import { FieldGroup } from './FieldGroup';
import { FilterChip } from './FilterChip';
import { SegmentedControl } from './SegmentedControl';
import { Row } from './Stack';

export const SCOPE_STYLES = {
  private: { label: 'Private', icon: Lock, tone: 'teal' },
  team: { label: 'Team', icon: Users, tone: 'violet' },
  company: { label: 'Company', icon: Building, tone: 'accent' },
} as const;

type Scope = keyof typeof SCOPE_STYLES;

interface ScopePickerProps {
  value: { scope: Scope; teamId?: string | null };
  onChange: (value: { scope: Scope; teamId?: string }) => void;
  teams: readonly { id: string; name: string }[];
}

/** Selects who sees a view or a listener. Render it only for a user with the `share_company` permission. */
export function ScopePicker({ value, onChange, teams }: ScopePickerProps) {
  const scopes: Scope[] = teams.length > 0 ? ['private', 'team', 'company'] : ['private', 'company'];
  const selectScope = (scope: Scope) =>
    onChange({ scope, teamId: scope === 'team' ? (value.teamId ?? teams[0]?.id) : undefined });

  return (
    <FieldGroup label="Shared with">
      <SegmentedControl
        label="Shared with"
        options={scopes.map((scope) => ({ value: scope, ...SCOPE_STYLES[scope] }))}
        value={value.scope}
        onChange={selectScope}
      />
      {value.scope === 'team' && (
        <Row wrap role="radiogroup" aria-label="Team">
          {teams.map((team) => (
            <FilterChip
              key={team.id}
              role="radio"
              label={team.name}
              isSelected={team.id === value.teamId}
              onPress={() => onChange({ scope: 'team', teamId: team.id })}
            />
          ))}
        </Row>
      )}
    </FieldGroup>
  );
}
