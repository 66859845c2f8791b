import Server from 'lucide-react-native/icons/server';
import Webhook from 'lucide-react-native/icons/webhook';
import { useState } from 'react';

import { ActionButton } from '../../../components/ActionButton';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ModalSheet } from '../../../components/ModalSheet';
import { QueryStateView } from '../../../components/QueryStateView';
import { SelectableRow } from '../../../components/SelectableRow';
import { ToggleSwitch } from '../../../components/ToggleSwitch';
import { useSheetCompletion } from '../../../components/useSheetCompletion';
import { toggleItem } from '../../../utils/toggleItem';
import { useSources } from '../../integrations/hooks/useSources';
import { describeSources, type Permission, type PermissionOption } from '../permissions';

interface SourceListProps {
  permission: Permission;
  onChange: (permission: Permission) => void;
}

function SourceList({ permission, onChange }: SourceListProps) {
  const sources = useSources();
  return (
    <QueryStateView query={sources} subject="sources" isCompact>
      {(items) =>
        items.length > 0 && (
          <ListCard inset="icon">
            {items.map(({ id, name, kind }) => (
              <SelectableRow
                key={id}
                role="checkbox"
                icon={kind === 'monitor' ? Server : Webhook}
                title={name}
                isSelected={permission.sourceIds.includes(id)}
                onPress={() => onChange({ ...permission, sourceIds: toggleItem(permission.sourceIds, id) })}
              />
            ))}
          </ListCard>
        )
      }
    </QueryStateView>
  );
}

export function SourcePermissionRow({ option, permission, onChange }: SourceListProps & { option: PermissionOption }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { sheetProps, closeSheet } = useSheetCompletion(() => setIsSheetOpen(false));

  return (
    <>
      <ListRow
        icon={option.icon}
        title={option.label}
        value={describeSources(permission)}
        isValueHighlighted
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ModalSheet
          title={option.label}
          {...sheetProps}
          footer={<ActionButton flex={1} label="Done" onPress={closeSheet} />}
        >
          <ListCard>
            <ListRow
              title="All sources"
              subtitle="Includes sources added later"
              trailing={
                <ToggleSwitch
                  label="All sources"
                  value={permission.allSources}
                  onChange={(allSources) => onChange({ ...permission, allSources })}
                />
              }
            />
          </ListCard>
          {!permission.allSources && <SourceList permission={permission} onChange={onChange} />}
        </ModalSheet>
      )}
    </>
  );
}
