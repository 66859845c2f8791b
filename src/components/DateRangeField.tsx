import { StyleSheet } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { FieldGroup } from './FieldGroup';
import { ListCard } from './ListCard';
import { Row } from './Stack';

export interface DateRange {
  from: Date;
  to: Date;
}

interface DateRangeFieldProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
  error?: string;
}

/** The picker cannot shrink, so it wraps under its label on a narrow screen or with large text. */
function DateRow({ label, value, onChange }: { label: string; value: Date; onChange: (date: Date) => void }) {
  const { DateTimePicker } = useServices();
  return (
    <Row wrap gap="xs" style={styles.row}>
      <AppText variant="bodyStrong">{label}</AppText>
      <DateTimePicker accessibilityLabel={label} value={value} onChange={onChange} />
    </Row>
  );
}

export function DateRangeField({ value, onChange, error }: DateRangeFieldProps) {
  return (
    <FieldGroup error={error}>
      <ListCard inset="text">
        <DateRow label="From" value={value.from} onChange={(from) => onChange({ ...value, from })} />
        <DateRow label="To" value={value.to} onChange={(to) => onChange({ ...value, to })} />
      </ListCard>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
});
