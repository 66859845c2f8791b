import { zodResolver } from '@hookform/resolvers/zod';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { ControlledField } from '../../../components/ControlledField';
import { FieldGroup } from '../../../components/FieldGroup';
import { FilterChip } from '../../../components/FilterChip';
import { ModalSheet } from '../../../components/ModalSheet';
import { Column, Row } from '../../../components/Stack';
import { useSheetCompletion } from '../../../components/useSheetCompletion';
import { toggleItem } from '../../../utils/toggleItem';
import { activeHoursSchema, formatMinuteOfDay, getDeviceTimeZone, WEEKDAYS } from '../activeHours';
import type { ActiveHours } from '../types';

const OFFICE_HOURS = { weekdays: [1, 2, 3, 4, 5], startMinute: 9 * 60, endMinute: 17 * 60 };

function getFormValues({ startMinute, endMinute, ...fields }: ActiveHours) {
  return { ...fields, startMinute: formatMinuteOfDay(startMinute), endMinute: formatMinuteOfDay(endMinute) };
}

interface ActiveHoursSheetProps {
  value: ActiveHours | null;
  onChange: (hours: ActiveHours | null) => void;
  onClose: () => void;
}

export function ActiveHoursSheet({ value, onChange, onClose }: ActiveHoursSheetProps) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(activeHoursSchema),
    defaultValues: getFormValues(value ?? { ...OFFICE_HOURS, timeZone: getDeviceTimeZone() }),
  });
  const { value: weekdays, onChange: setWeekdays } = useController({ control, name: 'weekdays' }).field;
  // The buttons stay as they are while the sheet slides out.
  const [hadValue] = useState(value !== null);
  const { sheetProps, closeSheet } = useSheetCompletion(onClose);

  const applyAndClose = (hours: ActiveHours | null) => {
    onChange(hours);
    closeSheet();
  };

  return (
    <ModalSheet
      title="Active hours"
      hasUnsavedChanges={formState.isDirty}
      {...sheetProps}
      footer={
        <>
          {hadValue && <ActionButton variant="secondary" label="Always" onPress={() => applyAndClose(null)} />}
          <ActionButton flex={1} label="Set hours" onPress={() => void handleSubmit(applyAndClose)()} />
        </>
      }
    >
      <FieldGroup label="Days" error={formState.errors.weekdays?.message}>
        <Row wrap>
          {WEEKDAYS.map((weekday) => (
            <FilterChip
              key={weekday.value}
              role="checkbox"
              label={weekday.label}
              isSelected={weekdays.includes(weekday.value)}
              onPress={() => setWeekdays(toggleItem(weekdays, weekday.value))}
              style={styles.weekday}
            />
          ))}
        </Row>
      </FieldGroup>
      <Row gap="lg" style={styles.times}>
        <Column fill>
          <ControlledField control={control} name="startMinute" label="From" keyboardType="numbers-and-punctuation" />
        </Column>
        <Column fill>
          <ControlledField control={control} name="endMinute" label="To" keyboardType="numbers-and-punctuation" />
        </Column>
      </Row>
      <ControlledField control={control} name="timeZone" label="Time zone" icon={Globe} autoCorrect={false} />
      <AppText variant="label" color="textSecondary">
        An end before the start runs into the next day. An incident outside these hours alerts you when they begin, if
        it is still unanswered.
      </AppText>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  weekday: { width: '23%', paddingHorizontal: 0, justifyContent: 'center' },
  times: { alignItems: 'flex-start' },
});
