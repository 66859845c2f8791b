import { FieldGroup } from '../../../components/FieldGroup';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { Urgency } from '../types';
import { URGENCIES, URGENCY_STYLES } from '../urgency';

interface UrgencyPickerProps {
  label?: string;
  value: Urgency;
  onChange: (urgency: Urgency) => void;
}

export function UrgencyPicker({ label, value, onChange }: UrgencyPickerProps) {
  const options = URGENCIES.map((urgency) => ({ value: urgency, label: URGENCY_STYLES[urgency].label }));
  return (
    <FieldGroup label={label} hint={URGENCY_STYLES[value].effect}>
      <SegmentedControl label={label ?? 'Urgency'} options={options} value={value} onChange={onChange} />
    </FieldGroup>
  );
}
