import type { ComponentProps } from 'react';

import { playHaptic } from '../utils/haptics';
import { ListRow } from './ListRow';
import { SelectionCheckbox } from './SelectionCheckbox';

interface SelectableRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'title' | 'subtitle' | 'icon' | 'tone' | 'leading' | 'value'
> {
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

export function SelectableRow({ isSelected, onPress, ...rowProps }: SelectableRowProps) {
  return (
    <ListRow
      {...rowProps}
      aria-checked={isSelected}
      hasChevron={false}
      trailing={<SelectionCheckbox isChecked={isSelected} />}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
    />
  );
}
