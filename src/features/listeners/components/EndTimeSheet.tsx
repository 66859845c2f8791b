import { addDays, addHours, set } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { FieldGroup } from '../../../components/FieldGroup';
import { FilterChip } from '../../../components/FilterChip';
import { ModalSheet } from '../../../components/ModalSheet';
import { Row } from '../../../components/Stack';
import { useServices } from '../../../services/ServicesContext';
import { formatTimestamp } from '../../../utils/formatTime';

const MAX_DAY_COUNT = 30;
const MORNING_HOUR = 8;

function getNextMorning(now: Date): Date {
  const morning = set(now, { hours: MORNING_HOUR, minutes: 0, seconds: 0, milliseconds: 0 });
  return morning > now ? morning : addDays(morning, 1);
}

function listPresets(now: Date) {
  return [
    { label: '1 hour', endsAt: addHours(now, 1) },
    { label: '4 hours', endsAt: addHours(now, 4) },
    { label: 'Until morning', endsAt: getNextMorning(now) },
    { label: '1 week', endsAt: addDays(now, 7) },
  ];
}

function validateEndTime(endsAt: Date, now: Date): string | undefined {
  if (endsAt <= now) return 'Choose a time in the future.';
  return endsAt > addDays(now, MAX_DAY_COUNT) ? `Choose a time within the next ${MAX_DAY_COUNT} days.` : undefined;
}

interface EndTimeSheetProps {
  title: string;
  /** Starts the button's label: "Mute until 04:12". */
  verb: string;
  isBusy: boolean;
  isCompleted: boolean;
  onConfirm: (endsAt: string) => void;
  onClose: () => void;
  /** Shown above the time. */
  children?: ReactNode;
}

/** Asks when a pause or a mute ends. */
export function EndTimeSheet({ title, verb, isBusy, isCompleted, onConfirm, onClose, children }: EndTimeSheetProps) {
  const { DateTimePicker } = useServices();
  const [now] = useState(() => new Date());
  const [endsAt, setEndsAt] = useState(() => addHours(now, 1));
  const error = validateEndTime(endsAt, now);

  return (
    <ModalSheet
      title={title}
      isCompleted={isCompleted}
      onClose={onClose}
      footer={
        <ActionButton
          flex={1}
          label={`${verb} until ${formatTimestamp(endsAt)}`}
          disabled={error !== undefined}
          isBusy={isBusy}
          onPress={() => onConfirm(endsAt.toISOString())}
        />
      }
    >
      {children}
      <FieldGroup label="For how long">
        <Row wrap role="radiogroup" aria-label="For how long">
          {listPresets(now).map((preset) => (
            <FilterChip
              key={preset.label}
              role="radio"
              label={preset.label}
              isSelected={preset.endsAt.getTime() === endsAt.getTime()}
              onPress={() => setEndsAt(preset.endsAt)}
              style={styles.preset}
            />
          ))}
        </Row>
      </FieldGroup>
      <FieldGroup label="Until" error={error} hint="What is still open and unacknowledged alerts you then.">
        <Row>
          <DateTimePicker accessibilityLabel="Until" value={endsAt} minimumDate={now} onChange={setEndsAt} />
        </Row>
      </FieldGroup>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  preset: { flexGrow: 1, flexBasis: '40%', justifyContent: 'center' },
});
