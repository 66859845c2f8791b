import type { LucideIcon } from 'lucide-react-native';

import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { ModalSheet } from './ModalSheet';
import { useSheetCompletion } from './useSheetCompletion';

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
  isHidden?: boolean;
}

interface ActionMenuSheetProps {
  title: string;
  actions: MenuAction[];
  onClose: () => void;
}

/** Calls `onClose` before the selected action, so the action can open another sheet. */
export function ActionMenuSheet({ title, actions, onClose }: ActionMenuSheetProps) {
  const visibleActions = actions.filter((action) => !action.isHidden);
  const { sheetProps, closeSheetBefore } = useSheetCompletion(onClose);
  return (
    <ModalSheet title={title} {...sheetProps}>
      <ListCard>
        {visibleActions.map(({ label, icon, description, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            icon={icon}
            tone={isDestructive ? 'danger' : 'accent'}
            titleColor={isDestructive ? 'dangerText' : 'textPrimary'}
            hasChevron={false}
            onPress={() => closeSheetBefore(onPress)}
          />
        ))}
      </ListCard>
    </ModalSheet>
  );
}
