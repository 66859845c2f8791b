import { FieldGroup } from '../../../components/FieldGroup';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useAlertPermission } from '../hooks/usePushSetup';
import type { Urgency } from '../types';
import { URGENCIES, URGENCY_STYLES } from '../urgency';

const CRITICAL_EFFECT_WITHOUT_OVERRIDE = 'Time-sensitive. On this phone, Do Not Disturb can still silence it.';

interface UrgencyPickerProps {
  label?: string;
  value: Urgency;
  onChange: (urgency: Urgency) => void;
}

export function UrgencyPicker({ label, value, onChange }: UrgencyPickerProps) {
  const options = URGENCIES.map((urgency) => ({ value: urgency, label: URGENCY_STYLES[urgency].label }));
  const isOverrideUnsupported = useAlertPermission().data?.isOverrideUnsupported;
  const hint =
    value === 'critical' && isOverrideUnsupported ? CRITICAL_EFFECT_WITHOUT_OVERRIDE : URGENCY_STYLES[value].effect;
  return (
    <FieldGroup label={label} hint={hint}>
      <SegmentedControl label={label ?? 'Urgency'} options={options} value={value} onChange={onChange} />
    </FieldGroup>
  );
}
