import Server from 'lucide-react-native/icons/server';

import type { Schemas } from '../../../api';
import { ListCard } from '../../../components/ListCard';
import { ModalSheet } from '../../../components/ModalSheet';
import { SelectableRow } from '../../../components/SelectableRow';
import { useSheetCompletion } from '../../../components/useSheetCompletion';

interface ServerPickerSheetProps {
  servers: Schemas['Source'][];
  selectedId: string;
  onSelect: (serverId: string) => void;
  onClose: () => void;
}

export function ServerPickerSheet({ servers, selectedId, onSelect, onClose }: ServerPickerSheetProps) {
  const { sheetProps, closeSheet } = useSheetCompletion(onClose);
  return (
    <ModalSheet title="Server" {...sheetProps}>
      <ListCard>
        {servers.map(({ id, name, linkIssue }) => (
          <SelectableRow
            key={id}
            role="radio"
            icon={Server}
            tone={linkIssue ? 'warning' : 'accent'}
            title={name}
            subtitle={linkIssue?.summary}
            isSelected={id === selectedId}
            onPress={() => {
              onSelect(id);
              closeSheet();
            }}
          />
        ))}
      </ListCard>
    </ModalSheet>
  );
}
