import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';

import { ListRow } from '../../../components/ListRow';
import { useIsNarrow } from '../../../components/useScaledWidth';

/** A longer value goes below the title, which it would otherwise squeeze on a small phone. */
const MAX_INLINE_VALUE_LENGTHS = { regular: 16, narrow: 10 };

interface SettingRowProps {
  icon: LucideIcon;
  title: string;
  value: string;
  /** Highlights a value that differs from the default. */
  isSet: boolean;
  renderSheet: (onClose: () => void) => ReactNode;
}

/** A row of the editor that shows a value and opens the sheet that changes it. */
export function SettingRow({ icon, title, value, isSet, renderSheet }: SettingRowProps) {
  const maxInlineLength = MAX_INLINE_VALUE_LENGTHS[useIsNarrow() ? 'narrow' : 'regular'];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        {...(value.length > maxInlineLength ? { subtitle: value } : { value })}
        isValueHighlighted={isSet}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && renderSheet(() => setIsSheetOpen(false))}
    </>
  );
}
