import { useState } from 'react';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { ModalSheet } from '../../../components/ModalSheet';
import { useSheetCompletion } from '../../../components/useSheetCompletion';
import { formatQuantity } from '../../../utils/formatCount';
import { listMinuteChoices } from '../followUps';
import type { Reminders } from '../types';
import { ChoiceChips } from './ChoiceChips';

const COUNT_CHOICES = [1, 2, 3, 4, 5, 10];
const DEFAULT_REMINDERS: Reminders = { intervalMinutes: 5, count: 3 };

interface RemindersSheetProps {
  value: Reminders | null;
  onChange: (reminders: Reminders | null) => void;
  onClose: () => void;
}

export function RemindersSheet({ value, onChange, onClose }: RemindersSheetProps) {
  const [draft, setDraft] = useState(value ?? DEFAULT_REMINDERS);
  // The buttons stay as they are while the sheet slides out.
  const [hadValue] = useState(value !== null);
  const { sheetProps, closeSheet } = useSheetCompletion(onClose);

  const applyAndClose = (reminders: Reminders | null) => {
    onChange(reminders);
    closeSheet();
  };

  return (
    <ModalSheet
      title="Reminders"
      {...sheetProps}
      footer={
        <>
          {hadValue && <ActionButton variant="secondary" label="Turn off" onPress={() => applyAndClose(null)} />}
          <ActionButton flex={1} label="Set reminders" onPress={() => applyAndClose(draft)} />
        </>
      }
    >
      <AppText color="textSecondary">The alert rings again until someone acknowledges it or it resolves.</AppText>
      <ChoiceChips
        label="Every"
        choices={listMinuteChoices(draft.intervalMinutes)}
        value={draft.intervalMinutes}
        formatChoice={(minutes) => `${minutes} min`}
        onChange={(intervalMinutes) => setDraft({ ...draft, intervalMinutes })}
      />
      <ChoiceChips
        label="At most"
        choices={COUNT_CHOICES}
        value={draft.count}
        formatChoice={(count) => formatQuantity(count, 'time')}
        onChange={(count) => setDraft({ ...draft, count })}
      />
    </ModalSheet>
  );
}
