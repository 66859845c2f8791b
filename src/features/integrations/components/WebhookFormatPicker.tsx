import type { Schemas } from '../../../api';
import { FieldGroup } from '../../../components/FieldGroup';
import { ListCard } from '../../../components/ListCard';
import { SelectableRow } from '../../../components/SelectableRow';
import { WEBHOOK_FORMAT_NAMES, WEBHOOK_FORMATS } from '../webhookFormats';

interface WebhookFormatPickerProps {
  value: Schemas['WebhookFormat'];
  onChange: (format: Schemas['WebhookFormat']) => void;
}

export function WebhookFormatPicker({ value, onChange }: WebhookFormatPickerProps) {
  return (
    <FieldGroup label="Sender">
      <ListCard inset="text">
        {WEBHOOK_FORMAT_NAMES.map((format) => (
          <SelectableRow
            key={format}
            role="radio"
            title={WEBHOOK_FORMATS[format].label}
            subtitle={WEBHOOK_FORMATS[format].description}
            isSelected={format === value}
            onPress={() => onChange(format)}
          />
        ))}
      </ListCard>
    </FieldGroup>
  );
}
