import { useServices } from '../services/ServicesContext';
import { FieldGroup } from './FieldGroup';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';

export interface DateRange {
  from: Date;
  to: Date;
}

interface DateRangeFieldProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
  error?: string;
}

export function DateRangeField({ value, onChange, error }: DateRangeFieldProps) {
  const { DateTimePicker } = useServices();
  return (
    <FieldGroup error={error}>
      <ListCard inset="text">
        <ListRow
          title="From"
          trailing={
            <DateTimePicker
              accessibilityLabel="From"
              value={value.from}
              onChange={(from) => onChange({ ...value, from })}
            />
          }
        />
        <ListRow
          title="To"
          trailing={
            <DateTimePicker accessibilityLabel="To" value={value.to} onChange={(to) => onChange({ ...value, to })} />
          }
        />
      </ListCard>
    </FieldGroup>
  );
}
