import { useEffect } from 'react';

import { ActionButton } from '../../../components/ActionButton';
import { ListCard } from '../../../components/ListCard';
import { ModalSheet } from '../../../components/ModalSheet';
import { SelectableRow } from '../../../components/SelectableRow';
import { useSheetCompletion } from '../../../components/useSheetCompletion';
import type { AlertTone } from '../../../services/alerts';
import { useServices } from '../../../services/ServicesContext';
import { TONE_NAMES, TONES } from '../../../services/tones';

interface TonePickerProps {
  value: AlertTone;
  onChange: (tone: AlertTone) => void;
  onClose: () => void;
}

/** Plays each tone as it is chosen. */
export function TonePicker({ value, onChange, onClose }: TonePickerProps) {
  const { alerts } = useServices();
  const { sheetProps, closeSheet } = useSheetCompletion(onClose);
  useEffect(() => () => alerts.stopTone(), [alerts]);

  return (
    <ModalSheet title="Tone" {...sheetProps} footer={<ActionButton flex={1} label="Done" onPress={closeSheet} />}>
      <ListCard inset="text">
        {TONE_NAMES.map((tone) => (
          <SelectableRow
            key={tone}
            role="radio"
            title={TONES[tone].label}
            subtitle={TONES[tone].description}
            isSelected={tone === value}
            onPress={() => {
              onChange(tone);
              void alerts.playTone(tone);
            }}
          />
        ))}
      </ListCard>
    </ModalSheet>
  );
}
