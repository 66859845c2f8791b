import { addMinutes, startOfMinute, subDays } from 'date-fns';
import { StyleSheet, View } from 'react-native';

import { DateRangeField } from '../../../components/DateRangeField';
import { FieldGroup } from '../../../components/FieldGroup';
import { FilterChip } from '../../../components/FilterChip';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { getSeverityAppearance, SEVERITIES_DESCENDING } from '../../../components/severity';
import { SeverityIcon } from '../../../components/SeverityIcon';
import { useScaledWidth } from '../../../components/useScaledWidth';
import { spacing } from '../../../theme';
import { toggleItem } from '../../../utils/toggleItem';
import { PERIODS } from '../filter';
import type { IncidentFilter } from '../types';

const STATUS_OPTIONS = [
  { value: 'problem', label: 'Problem' },
  { value: 'resolved', label: 'Resolved' },
  { value: 'any', label: 'Any' },
] as const;

const ACKNOWLEDGMENT_OPTIONS = [
  { value: false, label: 'Unacknowledged' },
  { value: true, label: 'Acknowledged' },
  { value: undefined, label: 'Any' },
];

// Below this width the three longest severity names do not fit on one line.
const MIN_THREE_COLUMN_WIDTH = 385;

type Period = number | 'custom' | undefined;

const PERIOD_OPTIONS: { value: Period; label: string }[] = [
  { value: undefined, label: 'Any' },
  ...PERIODS.map(({ seconds, label }) => ({ value: seconds, label })),
  { value: 'custom', label: 'Custom' },
];

interface FilterFieldProps {
  filter: IncidentFilter;
  onChange: (filter: IncidentFilter) => void;
}

export function StatusField({ filter, onChange }: FilterFieldProps) {
  return (
    <FieldGroup label="Status">
      <SegmentedControl
        label="Status"
        options={STATUS_OPTIONS}
        value={filter.status ?? 'any'}
        onChange={(status) => onChange({ ...filter, status })}
      />
    </FieldGroup>
  );
}

export function AcknowledgmentField({ filter, onChange }: FilterFieldProps) {
  return (
    <FieldGroup label="Acknowledgment">
      <SegmentedControl
        label="Acknowledgment"
        options={ACKNOWLEDGMENT_OPTIONS}
        value={filter.acknowledged}
        onChange={(acknowledged) => onChange({ ...filter, acknowledged })}
      />
    </FieldGroup>
  );
}

export function SeverityField({ filter, onChange }: FilterFieldProps) {
  const { severities = [] } = filter;
  const columnStyle = useScaledWidth() < MIN_THREE_COLUMN_WIDTH ? styles.twoColumns : styles.threeColumns;
  return (
    <FieldGroup label="Severity">
      <View style={styles.chips}>
        {SEVERITIES_DESCENDING.map((severity) => (
          <FilterChip
            key={severity}
            role="checkbox"
            label={getSeverityAppearance(severity).label}
            leading={<SeverityIcon isRound severity={severity} size={22} />}
            isSelected={severities.includes(severity)}
            onPress={() => onChange({ ...filter, severities: toggleItem(severities, severity) })}
            style={[styles.chip, columnStyle]}
          />
        ))}
      </View>
    </FieldGroup>
  );
}

export function getRangeError({ from, to }: IncidentFilter): string | undefined {
  return from && to && new Date(from) >= new Date(to) ? 'The end must be after the start.' : undefined;
}

export function PeriodField({ filter, onChange }: FilterFieldProps) {
  const range = filter.from && filter.to ? { from: new Date(filter.from), to: new Date(filter.to) } : undefined;
  const setRange = ({ from, to }: { from: Date; to: Date }) =>
    onChange({ ...filter, periodSeconds: undefined, from: from.toISOString(), to: to.toISOString() });

  const selectPeriod = (period: Period) => {
    const nextMinute = addMinutes(startOfMinute(new Date()), 1);
    if (period === 'custom') setRange(range ?? { from: subDays(nextMinute, 1), to: nextMinute });
    else onChange({ ...filter, periodSeconds: period, from: undefined, to: undefined });
  };

  return (
    <FieldGroup label="Period">
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={range ? 'custom' : filter.periodSeconds}
        onChange={selectPeriod}
      />
      {range && <DateRangeField value={range} onChange={setRange} error={getRangeError(filter)} />}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  chip: { flexGrow: 1, maxWidth: '100%', paddingLeft: spacing.sm, paddingRight: spacing.md },
  twoColumns: { flexBasis: '45%' },
  threeColumns: { minWidth: '27%' },
});
