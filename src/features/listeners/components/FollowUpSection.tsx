import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { FieldGroup } from '../../../components/FieldGroup';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useHasPermission } from '../../auth/hooks/useCurrentUser';
import { formatReminders, getMinutesUntilStep } from '../followUps';
import { useEscalationTargets } from '../hooks/useEscalationTargets';
import type { ListenerFieldProps } from '../listenerForm';
import type { EscalationStep } from '../types';
import { EscalationStepSheet } from './EscalationStepSheet';
import { RemindersSheet } from './RemindersSheet';
import { SettingRow } from './SettingRow';

const MAX_STEP_COUNT = 3;

export function FollowUpSection({ control }: ListenerFieldProps) {
  const { value: reminders, onChange: setReminders } = useController({ control, name: 'reminders' }).field;
  const { value: steps, onChange: setSteps } = useController({ control, name: 'escalationSteps' }).field;
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { getTargetName } = useEscalationTargets();
  const canAddStep = useHasPermission('call_team') && steps.length < MAX_STEP_COUNT;

  const replaceStep = (index: number, step: EscalationStep | undefined) =>
    setSteps([...steps.slice(0, index), ...(step ? [step] : []), ...steps.slice(index + 1)]);

  return (
    <>
      <SectionHeader title="If nobody answers" />
      <FieldGroup hint={steps.length > 0 ? 'Counted from the first alert, until someone answers.' : undefined}>
        <ListCard inset="icon">
          <SettingRow
            icon={Repeat}
            title="Reminders"
            value={formatReminders(reminders)}
            isSet={reminders !== null}
            renderSheet={(onClose) => <RemindersSheet value={reminders} onChange={setReminders} onClose={onClose} />}
          />
          {steps.map((step, index) => (
            <ListRow
              key={index}
              icon={TrendingUp}
              title={`After ${getMinutesUntilStep(reminders, steps, index)} min`}
              value={getTargetName(step)}
              isValueHighlighted
              onPress={() => setEditedIndex(index)}
            />
          ))}
          {canAddStep && (
            <ListRow
              icon={Plus}
              title="Add escalation step"
              titleColor="accentText"
              hasChevron={false}
              onPress={() => setEditedIndex(steps.length)}
            />
          )}
        </ListCard>
      </FieldGroup>
      {editedIndex !== null && (
        <EscalationStepSheet
          stepIndex={editedIndex}
          value={steps[editedIndex]}
          onChange={(step) => replaceStep(editedIndex, step)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
