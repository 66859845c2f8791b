import { startOfMinute, subDays } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState } from 'react';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { DateRangeField, type DateRange } from '../../../components/DateRangeField';
import { ModalSheet } from '../../../components/ModalSheet';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useIsNarrow } from '../../../components/useScaledWidth';
import { useSheetCompletion } from '../../../components/useSheetCompletion';
import { formatChartRange } from '../chart/describeSeries';
import type { TimeRange } from '../types';

const MAX_RANGE_DAYS = 90;

interface PeriodSelectorProps<Period> {
  presets: readonly { value: Period; label: string }[];
  value: TimeRange<Period>;
  /** The range on screen, from which a custom range starts. */
  shownRange?: { from: string; to: string };
  onChange: (range: TimeRange<Period>) => void;
}

export function PeriodSelector<Period>({ presets, value, shownRange, onChange }: PeriodSelectorProps<Period>) {
  const isNarrow = useIsNarrow();
  const [draft, setDraft] = useState<DateRange>();

  const { sheetProps, closeSheet } = useSheetCompletion(() => setDraft(undefined));

  const openSheet = () => {
    const to = shownRange ? new Date(shownRange.to) : new Date();
    const from = shownRange ? new Date(shownRange.from) : subDays(to, 1);
    // The pickers show no seconds, and hidden ones would push a range of exactly 90 days over the limit.
    setDraft({ from: startOfMinute(from), to: startOfMinute(to) });
  };
  const applyRange = ({ from, to }: DateRange) => {
    closeSheet();
    onChange({ from: from.toISOString(), to: to.toISOString() });
  };
  const error = draft && getRangeError(draft);

  return (
    <>
      <SegmentedControl<Period | null>
        variant="tabs"
        label="Period"
        options={[...presets, { value: null, label: 'Custom', icon: isNarrow ? undefined : CalendarRange }]}
        value={'period' in value ? value.period : null}
        onChange={(period) => (period === null ? openSheet() : onChange({ period }))}
      />
      {shownRange && !('period' in value) && (
        <AppText variant="label" color="textSecondary" isCentered>
          {formatChartRange(shownRange)}
        </AppText>
      )}
      {draft && (
        <ModalSheet
          title="Custom range"
          {...sheetProps}
          footer={
            <ActionButton
              flex={1}
              label="Show this range"
              disabled={error !== undefined}
              onPress={() => applyRange(draft)}
            />
          }
        >
          <DateRangeField value={draft} onChange={setDraft} error={error} />
        </ModalSheet>
      )}
    </>
  );
}

function getRangeError({ from, to }: DateRange): string | undefined {
  const durationMs = to.getTime() - from.getTime();
  if (durationMs <= 0) return 'The end must be after the start';
  if (durationMs > MAX_RANGE_DAYS * millisecondsInDay) return `Maximum ${MAX_RANGE_DAYS} days`;
  return undefined;
}
